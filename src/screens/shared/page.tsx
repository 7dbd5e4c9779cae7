import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useBackButton } from '../../state/hooks';
import { Icon } from '../../ui/icon';
import { TapGuard } from '../../ui/tap-guard';
import { Text, Title } from '../../ui/text';
import { space, targets, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

export interface WayBack {
  label: string;
  onPress: () => void;
}

export function useBackToSettings(): WayBack {
  const { t } = useTranslation();
  return { label: t('settings.title'), onPress: router.back };
}

export interface PageHeaderProps {
  title: string;
  advice?: string;
  back: WayBack;
  /** A few words opposite the way back. */
  corner?: string;
}

export function PageHeader({ title, advice, back, corner }: PageHeaderProps): ReactElement {
  const { inks } = useTheme();
  useBackButton(back.onPress);
  return (
    <View style={styles.header}>
      <View style={styles.topBar}>
        <Touchable {...back} style={styles.back}>
          <Icon name="caretLeft" color={inks.action} size={20} />
          <Text bold ink="action">
            {back.label}
          </Text>
        </Touchable>
        {corner !== undefined && <Text ink="secondary">{corner}</Text>}
      </View>
      <Title>{title}</Title>
      {advice !== undefined && <Text ink="secondary">{advice}</Text>}
    </View>
  );
}

interface PageFrameProps {
  /** Stays in view below the scrolling part. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Holds a page that brings its own scrolling list. */
export function PageFrame({ footer, children }: PageFrameProps): ReactElement {
  return (
    <TapGuard showing="page" style={styles.frame}>
      {children}
      {footer && <View style={styles.footer}>{footer}</View>}
    </TapGuard>
  );
}

export function ScrollingPage({ footer, children }: PageFrameProps): ReactElement {
  return (
    <PageFrame footer={footer}>
      <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
        {children}
      </ScrollView>
    </PageFrame>
  );
}

/** The usual caretaker's screen: a way back, a title and content that scrolls. */
export function Page({
  footer,
  children,
  ...header
}: PageFrameProps & PageHeaderProps): ReactElement {
  return (
    <ScrollingPage footer={footer}>
      <PageHeader {...header} />
      {children}
    </ScrollingPage>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: 640, alignSelf: 'center' },
  content: {
    flexGrow: 1,
    gap: space.medium,
    paddingHorizontal: space.large,
    paddingBottom: space.small,
  },
  header: { gap: 4 },
  topBar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  back: {
    minHeight: targets.caretaker,
    minWidth: targets.sos,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  footer: { gap: space.small, paddingHorizontal: space.large, paddingTop: space.small },
});
