import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { initialsOf } from '../rules/name';
import { fittingSize, type Box } from '../rules/text-fit';
import { Icon } from './icon';
import { Text } from './text';
import { faceColors } from './theme';

const SMALLEST_INITIALS = 10;

export interface Portrait {
  name: string;
  photoUrl: string | null;
  colorIndex: number;
}

export interface FaceProps extends Portrait {
  size: number;
  /** A narrower face is cropped. A wider one keeps its photo square, so that no chin is cut off. */
  width?: number;
  radius?: number;
}

/** A photo, or initials on a colour when there is none or its file is gone. */
export function Face(props: FaceProps): ReactElement {
  const { name, photoUrl, colorIndex, size, width = size, radius = size / 4 } = props;
  const [brokenUrl, setBrokenUrl] = useState<string | null>(null);
  const { background, text } = faceColors[colorIndex % faceColors.length];
  const look = { width, height: size, borderRadius: radius, backgroundColor: background };
  const hasPhoto = photoUrl !== null && photoUrl !== brokenUrl;

  return (
    <View aria-hidden style={[styles.face, look]}>
      {hasPhoto ? (
        <Photo
          uri={photoUrl}
          size={size}
          hasSides={width > size}
          onError={() => setBrokenUrl(photoUrl)}
        />
      ) : (
        <Initials name={name} face={{ width, height: size }} color={text} />
      )}
    </View>
  );
}

interface PhotoProps {
  uri: string;
  size: number;
  hasSides: boolean;
  onError: () => void;
}

/** The sides take the colour of the photo's own background: they are its corner, much enlarged. */
function Photo({ uri, size, hasSides, onError }: PhotoProps): ReactElement {
  const image = { source: { uri }, fadeDuration: 0, accessibilityIgnoresInvertColors: true };
  const square = { width: size, height: size };
  return (
    <>
      {hasSides && <Image {...image} style={[square, styles.enlargedCorner]} />}
      <Image {...image} style={square} onError={onError} />
    </>
  );
}

interface InitialsProps {
  name: string;
  face: Box;
  color: string;
}

function Initials({ name, face, color }: InitialsProps): ReactElement {
  const initials = initialsOf(name);
  if (initials === '') return <Icon name="user" color={color} size={face.height / 2} />;

  const box = { width: face.width * 0.7, height: face.height * 0.7 };
  const size = fittingSize(initials, box, SMALLEST_INITIALS, Math.floor(face.height * 0.55));
  return (
    <Text bold centered size={size} maxScale={1} color={color}>
      {initials}
    </Text>
  );
}

const styles = StyleSheet.create({
  face: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  enlargedCorner: {
    position: 'absolute',
    top: 0,
    left: 0,
    transformOrigin: 'left top',
    transform: [{ scale: 64 }],
  },
});
