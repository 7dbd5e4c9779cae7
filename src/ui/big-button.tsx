import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Face, type FaceProps } from './face';
import { FitText } from './fit-text';
import { Icon, type IconName } from './icon';
import { useCallerWidth } from './safe-frame';
import { radii, space, textSizes, useTheme } from './theme';
import { Touchable, type Hold } from './touchable';

const ICON_SIZE = 44;
const BORDER = 3;

interface BigButtonProps {
  label: string;
  onPress: () => void;
  kind: 'sos' | 'onSos' | 'call' | 'back';
  height: number;
  /** What stands beside the word, for someone who cannot read it. */
  picture: IconName | FaceProps;
  hold?: Hold;
}

/** A caller's button, as wide as the screen. Its text shrinks before it would grow. */
export function BigButton({ kind, height, picture, ...touch }: BigButtonProps): ReactElement {
  const surface = useTheme().surfaces[kind];
  const isIcon = typeof picture === 'string';
  const pictureSize = isIcon ? ICON_SIZE : picture.size;
  const labelBox = {
    width: useCallerWidth() - pictureSize - 3 * space.medium - 2 * BORDER,
    height: height - 2 * BORDER,
  };

  return (
    <Touchable {...touch} surface={surface} style={[styles.button, { height }]}>
      {isIcon ? (
        <Icon name={picture} color={surface.text} size={ICON_SIZE} />
      ) : (
        <Face {...picture} />
      )}
      <FitText
        bold
        box={labelBox}
        size={textSizes.callerButton}
        color={surface.text}
        style={!isIcon && styles.besideFace}
      >
        {touch.label}
      </FitText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.medium,
    paddingHorizontal: space.medium,
    borderRadius: radii.large,
    borderWidth: BORDER,
  },
  besideFace: { flex: 1 },
});
