import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layOutHome } from '../../rules/home-layout';
import { useApp, useSetup } from '../../state/hooks';
import { FitText } from '../../ui/fit-text';
import { Icon } from '../../ui/icon';
import { useCallerWidth, useFrame } from '../../ui/safe-frame';
import { space, textSizes, useTheme } from '../../ui/theme';
import { useHeightAboveSos } from '../sos/sos-bar';
import { HomeHeader } from './home-header';
import { Pages } from './pages';

export function HomeScreen(): ReactElement {
  const { lock } = useApp();
  const setup = useSetup();
  const width = useCallerWidth();
  const height = useHeightAboveSos();
  const { fontScale } = useFrame();
  useFocusEffect(useCallback(() => lock.send({ type: 'LOCK' }), [lock]));

  const { headerHeight, messageHeight, screenfuls } = useMemo(
    () => layOutHome(setup, { width, height }, fontScale),
    [setup, width, height, fontScale],
  );

  return (
    <View style={styles.screen}>
      <HomeHeader height={headerHeight} />
      {messageHeight > 0 && (
        <NoContactsYet height={messageHeight} isAlone={screenfuls.length === 0} />
      )}
      {screenfuls.length > 0 && <Pages screenfuls={screenfuls} />}
    </View>
  );
}

function NoContactsYet({ height, isAlone }: { height: number; isAlone: boolean }): ReactElement {
  const { t } = useTranslation();
  const { outline } = useTheme();
  const box = { width: useCallerWidth(), height: isAlone ? height / 2 : height };
  return (
    <View style={[styles.message, { height }]}>
      {isAlone && <Icon name="users" color={outline} size={96} />}
      <FitText bold centered box={box} size={textSizes.caller}>
        {t('home.empty')}
      </FitText>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, paddingHorizontal: space.medium },
  message: { alignItems: 'center', justifyContent: 'center', gap: space.large },
});
