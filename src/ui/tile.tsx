import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_NAME_LINES, type TileLook } from '../rules/tile-look';
import { Face, type Portrait } from './face';
import { Text } from './text';
import { useTheme } from './theme';

export const TILE_RADIUS = 22;

/** A face above a name. */
export function Tile(props: Portrait & TileLook): ReactElement {
  const { nameSize, maxNameScale, nameHeight, photoHeight, photoWidth, ...portrait } = props;
  const { card, outline } = useTheme();

  return (
    <View style={[styles.tile, { backgroundColor: card, borderColor: outline }]}>
      <View style={styles.photo}>
        <Face {...portrait} size={photoHeight} width={photoWidth} radius={0} />
      </View>
      <View style={[styles.name, { minHeight: nameHeight }]}>
        <Text bold centered size={nameSize} maxScale={maxNameScale} numberOfLines={MAX_NAME_LINES}>
          {portrait.name}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, borderWidth: 1, borderRadius: TILE_RADIUS, overflow: 'hidden' },
  photo: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  name: { justifyContent: 'center' },
});
