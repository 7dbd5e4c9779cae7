import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Contact } from '../../rules/setup';
import { Face } from '../../ui/face';
import { fitFont, FitText, useFittedHeight } from '../../ui/fit-text';
import { useCallerWidth } from '../../ui/safe-frame';
import { Text } from '../../ui/text';
import { textSizes, useTheme } from '../../ui/theme';
import { usePortrait } from '../shared/contact-face';
import { useFormattedNumber } from '../shared/use-formatted-number';

const NUMBER_HEIGHT = 36;
const RING = 5;
const SMALLEST_FACE = 32;

interface CalleeProps {
  contact: Contact;
  isCalling: boolean;
  height: number;
}

/** The face, the whole name and the number. When room is short, the photo gives way first. */
export function Callee({ contact, isCalling, height }: CalleeProps): ReactElement {
  const { t } = useTranslation();
  const { page, surfaces } = useTheme();
  const width = useCallerWidth();
  const portrait = usePortrait(contact);
  const number = useFormattedNumber(contact.phoneE164);
  const calling = t('call.calling', { name: contact.name });

  const titleFit = [
    { width, height: height * 0.3 },
    textSizes.callerTitle,
    textSizes.caller,
  ] as const;
  const nameHeight = useFittedHeight(contact.name, ...titleFit);
  const callingHeight = useFittedHeight(calling, ...titleFit);
  const wordsHeight = Math.max(nameHeight + NUMBER_HEIGHT, callingHeight);
  const faceSize = Math.min(width, height - wordsHeight) - 2 * RING;
  const radius = faceSize / 8;
  const title = isCalling ? calling : contact.name;
  const ringColor = isCalling ? surfaces.call.background : page;

  return (
    <View style={[styles.callee, { height }]}>
      {faceSize >= SMALLEST_FACE && (
        <View style={[styles.ring, { backgroundColor: ringColor, borderRadius: radius + RING }]}>
          <Face {...portrait} size={faceSize} radius={radius} />
        </View>
      )}
      <View style={{ width, height: wordsHeight }}>
        <Text role="heading" bold centered {...fitFont(title, ...titleFit)}>
          {title}
        </Text>
        {!isCalling && (
          <FitText
            centered
            ink="secondary"
            box={{ width, height: NUMBER_HEIGHT }}
            size={textSizes.caller}
          >
            {number}
          </FitText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  callee: { alignItems: 'center', justifyContent: 'center' },
  ring: { padding: RING },
});
