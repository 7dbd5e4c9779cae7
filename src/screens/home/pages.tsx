import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TILE_GAP, type Screenful } from '../../rules/grid';
import { contactInSlot } from '../../rules/slots';
import { useApp, useSetup } from '../../state/hooks';
import { TapGuard } from '../../ui/tap-guard';
import { Pager } from './pager';
import { Slot } from './slot';
import { useSwipe } from './use-swipe';

export function Pages({ screenfuls }: { screenfuls: Screenful[] }): ReactElement {
  const { t } = useTranslation();
  const { presence, speech } = useApp();
  const { contacts, settings } = useSetup();
  const [wanted, setWanted] = useState(0);
  const total = screenfuls.length;
  const index = Math.min(wanted, total - 1);
  const { rows, look } = screenfuls[index];

  function turn(step: number): void {
    const next = index + step;
    if (next < 0 || next >= total) return;
    setWanted(next);
    speech.announce(t('home.page', { number: next + 1, total }));
  }

  // Whoever picks the phone up next expects the first faces.
  useEffect(() => {
    const watch = presence.subscribe((snapshot) => {
      if (snapshot.matches('gone')) setWanted(0);
    });
    return () => watch.unsubscribe();
  }, [presence]);

  const swipeHandlers = useSwipe(turn);
  const hasPages = total > 1;

  return (
    <TapGuard showing={`screenful ${index}`} style={styles.column}>
      <View style={styles.column} {...(hasPages && swipeHandlers)}>
        {rows.map((slots, row) => (
          <View key={row} style={styles.row}>
            {slots.map((slotIndex) => (
              <Slot
                key={slotIndex}
                slotIndex={slotIndex}
                contact={contactInSlot(contacts, slotIndex)}
                lockMode={settings.lockMode}
                {...look}
              />
            ))}
          </View>
        ))}
      </View>
      {hasPages && <Pager index={index} total={total} onTurn={turn} />}
    </TapGuard>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: TILE_GAP },
  row: { flex: 1, flexDirection: 'row', gap: TILE_GAP },
});
