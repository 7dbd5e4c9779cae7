import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PAGER_HEIGHT } from '../../rules/grid';
import { MAX_PAGES } from '../../rules/setup';
import { range } from '../../rules/slots';
import { linesNeeded } from '../../rules/text-fit';
import { FitText } from '../../ui/fit-text';
import { Icon } from '../../ui/icon';
import { useCallerWidth } from '../../ui/safe-frame';
import { space, useTheme } from '../../ui/theme';
import { TILE_RADIUS } from '../../ui/tile';
import { Touchable } from '../../ui/touchable';

const INDICATOR_WIDTH = 92;
const ARROW_SIZE = 30;
const LABEL_SIZE = 26;

interface PagerProps {
  index: number;
  total: number;
  onTurn: (step: number) => void;
}

export function Pager({ index, total, onTurn }: PagerProps): ReactElement {
  const { t } = useTranslation();
  const { inks } = useTheme();
  const position = { number: index + 1, total };

  return (
    <View style={styles.pager}>
      <Arrow
        icon="arrowFatLeft"
        label={t('common.back')}
        disabled={index === 0}
        onPress={() => onTurn(-1)}
      />
      <View accessible aria-label={t('home.page', position)} style={styles.indicator}>
        <FitText bold centered box={{ width: INDICATOR_WIDTH, height: 48 }} size={22}>
          {t('common.position', position)}
        </FitText>
        {total <= MAX_PAGES && (
          <View style={styles.dots}>
            {range(0, total).map((dot) => (
              <View
                key={dot}
                style={[
                  styles.dot,
                  { borderColor: inks.text },
                  dot === index && { backgroundColor: inks.text },
                ]}
              />
            ))}
          </View>
        )}
      </View>
      <Arrow
        icon="arrowFatRight"
        label={t('home.more')}
        disabled={index === total - 1}
        onPress={() => onTurn(1)}
      />
    </View>
  );
}

interface ArrowProps {
  icon: 'arrowFatLeft' | 'arrowFatRight';
  label: string;
  disabled: boolean;
  onPress: () => void;
}

/** The arrow stands beside its word where there is room, and above it where there is not. */
function Arrow({ icon, ...touch }: ArrowProps): ReactElement {
  const surface = useTheme().surfaces.back;
  const innerWidth = (useCallerWidth() - INDICATOR_WIDTH) / 2 - space.small;
  const widthBesideArrow = innerWidth - ARROW_SIZE - space.large;
  const fitsBeside = linesNeeded(touch.label, LABEL_SIZE, widthBesideArrow) === 1;
  const sideBySide = icon === 'arrowFatLeft' ? styles.arrowFirst : styles.arrowLast;
  const labelBox = { width: fitsBeside ? widthBesideArrow : innerWidth, height: 36 };

  return (
    <Touchable {...touch} surface={surface} style={[styles.arrow, fitsBeside && sideBySide]}>
      <Icon name={icon} color={surface.text} size={ARROW_SIZE} />
      <FitText bold color={surface.text} box={labelBox} size={LABEL_SIZE}>
        {touch.label}
      </FitText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pager: { height: PAGER_HEIGHT, flexDirection: 'row' },
  indicator: { width: INDICATOR_WIDTH, alignItems: 'center', justifyContent: 'center', gap: 2 },
  dots: { flexDirection: 'row', gap: 3 },
  dot: { width: 14, height: 14, borderRadius: 7, borderWidth: 2 },
  arrow: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: TILE_RADIUS,
  },
  arrowFirst: { flexDirection: 'row', gap: 6 },
  arrowLast: { flexDirection: 'row-reverse', gap: 6 },
});
