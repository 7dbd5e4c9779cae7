import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { clockFace, partOfDay } from '../../rules/clock';
import type { Box } from '../../rules/text-fit';
import { fitFont, FitText } from '../../ui/fit-text';
import { Text } from '../../ui/text';
import { space, targets, textSizes } from '../../ui/theme';
import { useCurrentMinute } from '../shared/use-current-minute';
import { useDateFormat, useIs24HourClock } from '../shared/use-date-format';

export function Clock({ box }: { box: Box }): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const day = useDateFormat('weekday').format(now);
  const time = clockFace(now, useIs24HourClock());
  const width = box.width - space.small;

  if (box.height < targets.caller) {
    const font = fitFont(`${day} ${time}`, { width, height: 40 }, textSizes.caller);
    return (
      <View accessible style={[styles.clock, styles.oneLine]}>
        <Text bold {...font}>
          {day}
        </Text>
        <Text ink="secondary" {...font}>
          {time}
        </Text>
      </View>
    );
  }

  return (
    <View accessible style={[styles.clock, styles.twoLines]}>
      <FitText bold box={{ width, height: 43 }} size={34}>
        {day}
      </FitText>
      <FitText ink="secondary" box={{ width, height: 35 }} size={26}>
        {t(`home.${partOfDay(now)}`, { time })}
      </FitText>
    </View>
  );
}

const styles = StyleSheet.create({
  clock: { flex: 1, paddingHorizontal: 4 },
  oneLine: { flexDirection: 'row', alignItems: 'center', gap: space.small },
  twoLines: { justifyContent: 'center' },
});
