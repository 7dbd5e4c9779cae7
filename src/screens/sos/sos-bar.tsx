import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApp, useIsUnlocked, useSosContact } from '../../state/hooks';
import { BigButton } from '../../ui/big-button';
import { useFrame } from '../../ui/safe-frame';
import { space, targets } from '../../ui/theme';

// Someone who has fallen may press and never let go.
const RESTING_FINGER_MS = 600;

/** The height that a caller's screen has above the SOS button. */
export function useHeightAboveSos(): number {
  const { height } = useFrame();
  return useSosContact() ? height - targets.sos - space.medium : height;
}

/** The one SOS button, below every screen that can be seen without the password. */
export const SosBar = memo(function SosBar(): ReactElement | null {
  const { t } = useTranslation();
  const app = useApp();
  const contact = useSosContact();
  const isUnlocked = useIsUnlocked();
  if (!contact || isUnlocked) return null;

  const label = t('common.sos');
  const start = (): void => app.startSos(contact);
  return (
    <View style={styles.bar}>
      <BigButton
        kind="sos"
        picture="siren"
        label={label}
        height={targets.sos}
        onPress={start}
        hold={{ label, milliseconds: RESTING_FINGER_MS, onHold: start }}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { paddingTop: space.medium, paddingHorizontal: space.medium },
});
