import { useSelector } from '@xstate/react';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApp } from '../../state/hooks';
import { BigButton } from '../../ui/big-button';
import { Text } from '../../ui/text';
import { space, targets, textSizes, useTheme } from '../../ui/theme';

/** Stands in when an SOS screen cannot be drawn. After the call it gives way to the SOS button. */
export function PlainCountdown(): ReactElement {
  const { t } = useTranslation();
  const { sos } = useApp();
  const { background, text } = useTheme().surfaces.sos;
  const secondsLeft = useSelector(sos, ({ context }) => context.secondsLeft);
  const isOver = useSelector(sos, (snapshot) => snapshot.matches('askingIfHelped'));

  useEffect(() => {
    if (isOver) sos.send({ type: 'DISMISS' });
  }, [isOver, sos]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.screen, { backgroundColor: background }]}>
      <Text bold centered size={textSizes.countdown} maxScale={1} color={text}>
        {secondsLeft}
      </Text>
      {secondsLeft > 0 && (
        <BigButton
          kind="onSos"
          picture="xCircle"
          label={t('common.cancel')}
          height={targets.sos}
          onPress={() => sos.send({ type: 'CANCEL' })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { justifyContent: 'center', padding: space.medium },
});
