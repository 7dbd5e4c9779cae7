import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Contact } from '../../rules/setup';
import type { CallStage } from '../../state/call-machine';
import { FitText } from '../../ui/fit-text';
import { Icon } from '../../ui/icon';
import { useCallerWidth } from '../../ui/safe-frame';
import { radii, space, targets, textSizes, useTheme } from '../../ui/theme';
import { useFormattedNumber } from '../shared/use-formatted-number';

const SOUND_BAR_HEIGHTS = [14, 28, 44, 24, 38, 50, 28, 14];

/** What stands in the Call button's place once it has been pressed. */
export function CallStatus({
  stage,
  contact,
}: {
  stage: CallStage;
  contact: Contact;
}): ReactElement {
  const { t } = useTranslation();
  const number = useFormattedNumber(contact.phoneE164);
  switch (stage) {
    case 'hinting':
      return <Warning words={t('call.pressDial')} />;
    case 'noLine':
      return <Warning words={t('call.noLine')} />;
    case 'failed':
      return <Warning words={t('call.failed')} number={number} />;
    default:
      return <HoldToEar />;
  }
}

function HoldToEar(): ReactElement {
  const { t } = useTranslation();
  const { inks, surfaces } = useTheme();
  const box = { width: 260, height: 72 };
  return (
    <>
      <View style={styles.sound}>
        <Icon name="speakerHigh" color={inks.good} size={52} />
        {SOUND_BAR_HEIGHTS.map((height, index) => (
          <View
            key={index}
            style={[styles.soundBar, { height, backgroundColor: surfaces.call.background }]}
          />
        ))}
      </View>
      <FitText
        centered
        ink="secondary"
        box={box}
        size={textSizes.caller}
        style={{ width: box.width }}
      >
        {t('call.holdToEar')}
      </FitText>
    </>
  );
}

function Warning({ words, number }: { words: string; number?: string }): ReactElement {
  const { background, text } = useTheme().surfaces.warning;
  const width = useCallerWidth() - 2 * space.medium;
  const numberHeight = number ? 52 : 0;
  const wordsBox = { width, height: targets.call - space.small - numberHeight };
  return (
    <View style={[styles.warning, { backgroundColor: background }]}>
      <FitText bold centered color={text} box={wordsBox} size={textSizes.caller}>
        {words}
      </FitText>
      {number && (
        <FitText
          bold
          centered
          color={text}
          box={{ width, height: numberHeight }}
          size={textSizes.callerButton}
        >
          {number}
        </FitText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sound: { flexDirection: 'row', alignItems: 'center', gap: space.small },
  soundBar: { width: 8, borderRadius: 4 },
  warning: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: space.medium,
    borderRadius: radii.large,
  },
});
