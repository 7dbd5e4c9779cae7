import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type { TransferPayload } from '../../rules/setup';
import type { SetupCode } from '../../rules/setup-code';
import { useFrame } from '../../ui/safe-frame';
import { Text } from '../../ui/text';
import { radii, space, themes } from '../../ui/theme';
import { useSetupSummary } from '../shared/use-setup-summary';

const LARGEST_CODE = 480;

// Scanners need a margin of four modules, and the smallest setup code is 37 modules wide.
const QUIET_SHARE = 4 / 37;

// Scanners expect dark on white, so the dark theme does not reach this card.
const { card, line, inks } = themes.light;

interface CodeCardProps {
  payload: TransferPayload;
  codes: SetupCode[];
  shownIndex: number;
}

/** Codes that are not shown stay drawn but hidden, because working one out is slow on an old phone. */
export function CodeCard({ payload, codes, shownIndex }: CodeCardProps): ReactElement {
  const { t } = useTranslation();
  const size = Math.min(LARGEST_CODE, useFrame().width - 2 * space.large - 2);
  return (
    <View style={styles.card}>
      <View accessible role="img" aria-label={t('share.code')}>
        {codes.map(({ text, errorCorrection }, index) => (
          <View key={text} style={index !== shownIndex && styles.hidden}>
            <QRCode value={text} ecl={errorCorrection} size={size} quietZone={size * QUIET_SHARE} />
          </View>
        ))}
      </View>
      <Text bold centered color={inks.text}>
        {useSetupSummary(payload)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    paddingBottom: space.medium,
    backgroundColor: card,
    borderColor: line,
    borderWidth: 1,
    borderRadius: radii.medium,
    overflow: 'hidden',
  },
  hidden: { display: 'none' },
});
