import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { useFrame, useIsShortScreen } from '../../ui/safe-frame';
import { Text } from '../../ui/text';
import { radii, space, useTheme } from '../../ui/theme';

const grandpa = require('../../../assets/faces/grandpa.png');

const relatives = [
  {
    face: require('../../../assets/faces/grandmother.png'),
    corner: { top: 8, left: 8 },
    tilt: '-7deg',
  },
  { face: require('../../../assets/faces/anna.png'), corner: { top: 8, right: 8 }, tilt: '7deg' },
  { face: require('../../../assets/faces/dad.png'), corner: { bottom: 8, left: 16 }, tilt: '5deg' },
  {
    face: require('../../../assets/faces/mum.png'),
    corner: { bottom: 8, right: 8 },
    tilt: '-5deg',
  },
];

export function FamilyPicture(): ReactElement {
  const { t } = useTranslation();
  const { page, surfaces } = useTheme();
  const widest = useIsShortScreen() ? 200 : 360;
  const width = Math.min(widest, useFrame().width - 2 * space.large);
  const small = { width: width * 0.3, height: width * 0.3, borderRadius: width * 0.07 };
  const large = { width: width * 0.48, height: width * 0.48, borderRadius: width * 0.1 };

  return (
    <View aria-hidden style={[styles.picture, { width, height: width * 0.8 }]}>
      {relatives.map(({ face, corner, tilt }) => (
        <Image
          key={tilt}
          source={face}
          style={[styles.relative, small, corner, { transform: [{ rotate: tilt }] }]}
        />
      ))}
      <Image source={grandpa} style={[styles.grandpa, large, { borderColor: page }]} />
      <View
        style={[styles.hello, { backgroundColor: surfaces.call.background, borderColor: page }]}
      >
        <Icon name="phone" color={surfaces.call.text} />
        <Text bold maxScale={1} color={surfaces.call.text}>
          {t('welcome.hello')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center', justifyContent: 'flex-end', paddingBottom: space.large },
  relative: { position: 'absolute' },
  grandpa: { borderWidth: 4 },
  hello: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: -space.large,
    paddingHorizontal: space.medium,
    paddingVertical: 4,
    borderWidth: 4,
    borderRadius: radii.large,
  },
});
