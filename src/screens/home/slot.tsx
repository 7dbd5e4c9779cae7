import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TileLook } from '../../rules/tile-look';
import { canChangeSlot } from '../../rules/lock';
import type { Contact, LockMode } from '../../rules/setup';
import { HOLD_MS } from '../../rules/touch';
import { useApp } from '../../state/hooks';
import { FitText } from '../../ui/fit-text';
import { Icon } from '../../ui/icon';
import { useCallerWidth } from '../../ui/safe-frame';
import { space, textSizes, useTheme } from '../../ui/theme';
import { Tile, TILE_RADIUS } from '../../ui/tile';
import { Touchable } from '../../ui/touchable';
import { usePortrait } from '../shared/contact-face';
import { openEditor } from '../shared/open-editor';

interface SlotProps extends TileLook {
  slotIndex: number;
  contact: Contact | undefined;
  lockMode: LockMode;
}

export const Slot = memo(function Slot({
  slotIndex,
  contact,
  lockMode,
  ...look
}: SlotProps): ReactElement {
  if (contact) return <ContactTile contact={contact} lockMode={lockMode} look={look} />;
  if (canChangeSlot(lockMode, 'empty')) return <AddTile slotIndex={slotIndex} />;
  return <View style={styles.slot} />;
});

interface ContactTileProps {
  contact: Contact;
  lockMode: LockMode;
  look: TileLook;
}

function ContactTile({ contact, lockMode, look }: ContactTileProps): ReactElement {
  const { t } = useTranslation();
  const app = useApp();
  const portrait = usePortrait(contact);
  const askToEdit = (): void => openEditor(app, contact.slotIndex);
  const canAskToEdit = lockMode !== 'full';

  return (
    <Touchable
      label={contact.name}
      style={styles.slot}
      onPress={() => app.call.send({ type: 'CHOOSE', contact })}
      hold={
        canAskToEdit
          ? { label: t('home.edit'), milliseconds: HOLD_MS, onHold: askToEdit }
          : undefined
      }
    >
      <Tile {...portrait} {...look} />
    </Touchable>
  );
}

function AddTile({ slotIndex }: { slotIndex: number }): ReactElement {
  const { t } = useTranslation();
  const app = useApp();
  const { outline, inks } = useTheme();
  const labelBox = { width: useCallerWidth() / 2 - space.large, height: 44 };

  return (
    <Touchable
      label={t('home.add')}
      hint={t('settings.addToSlot', { slot: slotIndex + 1 })}
      style={styles.slot}
      onPress={() => openEditor(app, slotIndex)}
    >
      <View style={[styles.add, { borderColor: outline }]}>
        <Icon name="plusCircle" color={inks.action} size={48} />
        <FitText bold centered ink="action" box={labelBox} size={textSizes.caller}>
          {t('home.add')}
        </FitText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1 },
  add: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: TILE_RADIUS,
  },
});
