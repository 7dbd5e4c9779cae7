import { useSelector } from '@xstate/react';
import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TILE_GAP } from '../../rules/grid';
import { noticeFor } from '../../rules/notice';
import type { Box } from '../../rules/text-fit';
import { HOLD_MS } from '../../rules/touch';
import { useApp, usePhoneFacts } from '../../state/hooks';
import { useAnnouncement } from '../../ui/feedback';
import { FitText } from '../../ui/fit-text';
import { Icon } from '../../ui/icon';
import { useCallerWidth } from '../../ui/safe-frame';
import { Text } from '../../ui/text';
import { radii, space, targets, textSizes, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { NoticeBanner } from '../shared/notice-banner';
import { Clock } from './clock';

const GEAR_WIDTH = targets.caller;
const HOLD_HINT_MS = 4000;

export function HomeHeader({ height }: { height: number }): ReactElement {
  const { t } = useTranslation();
  const { inks } = useTheme();
  const box = { width: useCallerWidth() - GEAR_WIDTH, height: height - TILE_GAP };
  const [isExplainingHold, setIsExplainingHold] = useState(false);

  useEffect(() => {
    if (!isExplainingHold) return;
    const timer = setTimeout(() => setIsExplainingHold(false), HOLD_HINT_MS);
    return () => clearTimeout(timer);
  }, [isExplainingHold]);

  return (
    <View style={[styles.header, { height }]}>
      <View style={box}>
        <Headline box={box} isExplainingHold={isExplainingHold} />
      </View>
      <Touchable
        label={t('home.setup')}
        style={styles.gear}
        onPress={() => setIsExplainingHold(true)}
        hold={{
          label: t('home.openSetup'),
          milliseconds: HOLD_MS,
          onHold: () => router.navigate('/unlock'),
        }}
      >
        <Icon name="gear" color={inks.secondary} size={28} />
        <Text ink="secondary" size={16} maxScale={1} numberOfLines={1}>
          {t('home.setup')}
        </Text>
      </Touchable>
    </View>
  );
}

interface HeadlineProps {
  box: Box;
  isExplainingHold: boolean;
}

function Headline({ box, isExplainingHold }: HeadlineProps): ReactElement {
  const wasSosCancelled = useSelector(useApp().sos, (sos) =>
    sos.matches({ idle: 'justCancelled' }),
  );
  const phoneNotice = usePhoneFacts(({ status, power }) => noticeFor(status, power));
  const notice = wasSosCancelled ? 'sos_cancelled' : phoneNotice;
  const isAboutCall = notice === 'sos_cancelled' || notice === 'in_call';
  if (isExplainingHold && !isAboutCall) return <HoldHint box={box} />;
  return notice ? <NoticeBanner notice={notice} box={box} /> : <Clock box={box} />;
}

function HoldHint({ box }: { box: Box }): ReactElement {
  const { t } = useTranslation();
  const { background, text } = useTheme().surfaces.soft;
  useAnnouncement(t('home.holdHint'));
  return (
    <View style={[styles.hint, { backgroundColor: background }]}>
      <FitText
        bold
        color={text}
        box={{ ...box, width: box.width - 2 * space.small }}
        size={textSizes.heading}
      >
        {t('home.holdHint')}
      </FitText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row' },
  gear: { width: GEAR_WIDTH, alignItems: 'center', justifyContent: 'center', paddingBottom: 4 },
  hint: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: space.small,
    borderRadius: radii.medium,
  },
});
