import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Contact } from '../../rules/setup';
import { contactInSlot, range, slotsOfPage } from '../../rules/slots';
import { widestWordInEm } from '../../rules/text-fit';
import { useSetup } from '../../state/hooks';
import { Icon } from '../../ui/icon';
import { SosBadge } from '../../ui/marks';
import { useFrame } from '../../ui/safe-frame';
import { Text } from '../../ui/text';
import { radii, space, targets, textSizes, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { ContactFace } from './contact-face';

// In two columns, the page's margin and a slot's face and padding leave a name this much less
// than half the screen.
const WIDTH_AROUND_NAME = 81;
const NARROWEST_LABEL_IN_EM = 5;

interface SlotGridProps {
  emptyLabel: 'settings.addToSlot' | 'editor.moveTo';
  onPress: (slotIndex: number) => void;
}

/** Every slot of every page, laid out as on Home where the names have room. */
export function SlotGrid({ emptyLabel, onPress }: SlotGridProps): ReactElement {
  const { t } = useTranslation();
  const { contacts, settings } = useSetup();
  const { width, fontScale } = useFrame();
  const roomInEm = (width / 2 - WIDTH_AROUND_NAME) / (textSizes.body * fontScale);
  const wordWidths = contacts.map((contact) => widestWordInEm(contact.name));
  const hasTwoColumns = roomInEm >= Math.max(NARROWEST_LABEL_IN_EM, ...wordWidths);

  function slotAt(slotIndex: number): ReactElement {
    const contact = contactInSlot(contacts, slotIndex);
    const isSos = contact?.id === settings.sosContactId;
    const slot = { slotIndex, contact, isSos, hasTwoColumns, emptyLabel, onPress };
    return <Slot key={slotIndex} {...slot} />;
  }

  return (
    <>
      {range(1, settings.pageCount).map((page) => (
        <View key={page} style={styles.page}>
          {settings.pageCount > 1 && (
            <Text role="heading" bold ink="secondary">
              {t('settings.page', { number: page })}
            </Text>
          )}
          <View style={styles.grid}>{slotsOfPage(page).map(slotAt)}</View>
        </View>
      ))}
    </>
  );
}

interface SlotProps extends SlotGridProps {
  slotIndex: number;
  contact: Contact | undefined;
  isSos: boolean;
  hasTwoColumns: boolean;
}

/** Saving one contact draws one slot again, not fifty. */
const Slot = memo(function Slot(props: SlotProps): ReactElement {
  const { slotIndex, contact, isSos, hasTwoColumns, emptyLabel, onPress } = props;
  const { t } = useTranslation();
  const press = (): void => onPress(slotIndex);
  return (
    <View style={[styles.cell, { width: hasTwoColumns ? '50%' : '100%' }]}>
      {contact ? (
        <FilledSlot contact={contact} isSos={isSos} onPress={press} />
      ) : (
        <EmptySlot label={t(emptyLabel, { slot: slotIndex + 1 })} onPress={press} />
      )}
    </View>
  );
});

interface FilledSlotProps {
  contact: Contact;
  isSos: boolean;
  onPress: () => void;
}

function FilledSlot({ contact, isSos, onPress }: FilledSlotProps): ReactElement {
  const { t } = useTranslation();
  const { card, line } = useTheme();
  return (
    <Touchable
      label={contact.name}
      hint={isSos ? t('settings.sosContact') : undefined}
      onPress={onPress}
      style={[styles.slot, { backgroundColor: card, borderColor: line }]}
    >
      <ContactFace contact={contact} />
      <View style={styles.name}>
        <Text bold>{contact.name}</Text>
        {isSos && <SosBadge label={t('common.sos')} />}
      </View>
    </Touchable>
  );
}

function EmptySlot(touch: { label: string; onPress: () => void }): ReactElement {
  const { outline, inks } = useTheme();
  return (
    <Touchable {...touch} style={[styles.slot, styles.empty, { borderColor: outline }]}>
      <Icon name="plusCircle" color={inks.action} />
      <Text bold ink="action">
        {touch.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.small },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  cell: { padding: 3 },
  slot: {
    flexGrow: 1,
    minHeight: targets.caretaker,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: 5,
    borderWidth: 1,
    borderRadius: radii.medium,
  },
  name: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  empty: { justifyContent: 'center', borderWidth: 2, borderStyle: 'dashed' },
});
