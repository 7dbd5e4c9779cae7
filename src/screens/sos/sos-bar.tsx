import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type NativeTouchEvent } from 'react-native';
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

/** Null while there is no SOS button: with no SOS contact, or for the caretaker. */
function useStartSos(): (() => void) | null {
  const app = useApp();
  const contact = useSosContact();
  const isUnlocked = useIsUnlocked();
  return contact && !isUnlocked ? () => app.startSos(contact) : null;
}

/**
 * While a thumb or a palm rests on the glass, React Native gives a second finger to no other
 * button. So a view around the whole app passes each new touch to this check.
 */
export function useSosUnderSecondFinger(): (touch: NativeTouchEvent) => void {
  const start = useStartSos();
  const { top, height } = useFrame();
  const buttonBottom = top + height;
  return ({ touches, pageY }) => {
    const isOnButton = pageY >= buttonBottom - targets.sos && pageY <= buttonBottom;
    if (touches.length > 1 && isOnButton) start?.();
  };
}

/** The one SOS button, below every screen that can be seen without the password. */
export const SosBar = memo(function SosBar(): ReactElement | null {
  const { t } = useTranslation();
  const start = useStartSos();
  if (!start) return null;

  const label = t('common.sos');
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
