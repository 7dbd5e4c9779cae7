import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { bestNumberOf } from '../../rules/address-book';
import type { DeviceContact, DeviceNumber } from '../../rules/device-contact';
import { isAlreadyAdded } from '../../rules/newcomers';
import { isolateFrom } from '../../rules/text-direction';
import { useSetup } from '../../state/hooks';
import { Card } from '../../ui/card';
import { useDirection } from '../../ui/direction';
import { ChoiceRow } from '../../ui/row';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { PersonFace, UnavailableRow } from '../address-book/parts';

interface PersonRowProps {
  person: DeviceContact;
  /** Undefined while the person is not ticked. */
  pickedNumber: DeviceNumber | undefined;
  onPick: (number: DeviceNumber) => void;
  onUnpick: () => void;
}

/** A person to tick. Once ticked, someone with several numbers shows them all to choose from. */
export function PersonRow({
  person,
  pickedNumber,
  onPick,
  onUnpick,
}: PersonRowProps): ReactElement {
  const { t } = useTranslation();
  const setup = useSetup();
  const direction = useDirection();
  const { defaultRegion } = setup.settings;
  const bestNumber = useMemo(() => bestNumberOf(person, defaultRegion), [person, defaultRegion]);
  const isThere = useMemo(() => isAlreadyAdded(person, setup), [person, setup]);

  if (!bestNumber) return <UnavailableRow person={person} reason={t('addressBook.noNumber')} />;

  const shownNumber = (pickedNumber ?? bestNumber).text;
  return (
    <>
      <ChoiceRow
        role="checkbox"
        leading={<PersonFace person={person} />}
        title={person.name || shownNumber}
        // They can still be ticked, because two people may share a number.
        detail={
          isThere
            ? `${t('addPeople.already')}\n${isolateFrom(direction, shownNumber)}`
            : shownNumber
        }
        checked={pickedNumber !== undefined}
        onPress={() => (pickedNumber ? onUnpick() : onPick(bestNumber))}
      />
      {pickedNumber && person.numbers.length > 1 && (
        <View style={styles.numbers}>
          <Text bold>{t('addressBook.whichNumber', { name: person.name })}</Text>
          <Card>
            {person.numbers.map((number, index) => (
              <ChoiceRow
                key={index}
                role="radio"
                title={number.text}
                detail={t(`addressBook.kinds.${number.kind}`)}
                checked={number === pickedNumber}
                onPress={() => onPick(number)}
              />
            ))}
          </Card>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  numbers: { gap: space.small, padding: space.medium },
});
