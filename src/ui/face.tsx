import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { initialsOf } from '../rules/name';
import { fittingSize } from '../rules/text-fit';
import { Text } from './text';
import { faceColors, type Surface } from './theme';

const SMALLEST_INITIALS = 10;

export interface Portrait {
  name: string;
  photoUrl: string | null;
  colorIndex: number;
}

export interface FaceProps extends Portrait {
  size: number;
  /** Where this differs from `size`, the photo is cropped to fill it. */
  width?: number;
  radius?: number;
}

export function faceColorOf(colorIndex: number): Surface {
  return faceColors[colorIndex % faceColors.length];
}

/** A photo, or initials on a colour when there is none or its file is gone. */
export function Face(props: FaceProps): ReactElement {
  const { name, photoUrl, colorIndex, size, width = size, radius = size / 4 } = props;
  const [brokenUrl, setBrokenUrl] = useState<string | null>(null);
  const { background, text } = faceColorOf(colorIndex);
  const box = { width, height: size };
  const hasPhoto = photoUrl !== null && photoUrl !== brokenUrl;

  return (
    <View
      aria-hidden
      style={[styles.face, box, { borderRadius: radius, backgroundColor: background }]}
    >
      {hasPhoto ? (
        <Image
          source={{ uri: photoUrl }}
          style={box}
          fadeDuration={0}
          accessibilityIgnoresInvertColors
          onError={() => setBrokenUrl(photoUrl)}
        />
      ) : (
        <Initials name={name} faceSize={Math.min(size, width)} color={text} />
      )}
    </View>
  );
}

interface InitialsProps {
  name: string;
  faceSize: number;
  color: string;
}

function Initials({ name, faceSize, color }: InitialsProps): ReactElement {
  const initials = initialsOf(name);
  const box = { width: faceSize * 0.7, height: faceSize * 0.6 };
  const size = fittingSize(initials, box, SMALLEST_INITIALS, Math.floor(faceSize * 0.46));
  return (
    <Text bold centered size={size} maxScale={1} color={color}>
      {initials}
    </Text>
  );
}

const styles = StyleSheet.create({
  face: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
