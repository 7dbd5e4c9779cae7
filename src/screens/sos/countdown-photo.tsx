import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { Contact } from '../../rules/setup';
import { range } from '../../rules/slots';
import { COUNTDOWN_SECONDS } from '../../state/sos-machine';
import { Face } from '../../ui/face';
import { useFrame, useIsShortScreen } from '../../ui/safe-frame';
import { Text } from '../../ui/text';
import { radii, space, textSizes, useTheme } from '../../ui/theme';
import { usePortrait } from '../shared/contact-face';

const RING_SIZE = 172;
const RING_RADIUS = 72;
// The ring reaches this far into the photo, which is below any chin.
const RING_OVERLAP = 48;
const CARD_WIDTH = 104;

interface CountdownPhotoProps {
  contact: Contact;
  secondsLeft: number;
  height: number;
}

/** The face, edge to edge, with the number below it or, on a short screen, beside it. */
export function CountdownPhoto({
  contact,
  secondsLeft,
  height,
}: CountdownPhotoProps): ReactElement {
  const portrait = usePortrait(contact);
  const { width, top } = useFrame();
  const { countdown } = useTheme().surfaces;
  const numberLook = { backgroundColor: countdown.background, borderColor: countdown.text };
  const number = (
    <Text bold centered size={textSizes.countdown} maxScale={1} color={countdown.text}>
      {secondsLeft}
    </Text>
  );

  if (useIsShortScreen()) {
    const faceWidth = width - CARD_WIDTH - 2 * space.small;
    return (
      <View style={styles.sideBySide}>
        <Face {...portrait} size={height} width={faceWidth} radius={0} />
        <View style={[styles.card, numberLook, { marginTop: top }]}>{number}</View>
      </View>
    );
  }

  const photoHeight = height - RING_SIZE + RING_OVERLAP;
  return (
    <View style={styles.stacked}>
      <Face {...portrait} size={photoHeight} width={width} radius={0} />
      <View style={[styles.ring, numberLook]}>
        <SecondMarks secondsLeft={secondsLeft} />
        {number}
      </View>
    </View>
  );
}

/** One arc for each second, so that someone who cannot read numbers sees the time run out. */
function SecondMarks({ secondsLeft }: { secondsLeft: number }): ReactElement {
  const { text, border } = useTheme().surfaces.countdown;
  const circumference = 2 * Math.PI * RING_RADIUS;
  const arc = circumference / COUNTDOWN_SECONDS - space.large;
  const half = RING_SIZE / 2;
  return (
    <Svg style={StyleSheet.absoluteFill} viewBox={`${-half} ${-half} ${RING_SIZE} ${RING_SIZE}`}>
      {range(0, COUNTDOWN_SECONDS).map((second) => (
        <Circle
          key={second}
          r={RING_RADIUS}
          fill="none"
          stroke={second < secondsLeft ? text : border}
          strokeWidth={9}
          strokeLinecap="round"
          strokeDasharray={[arc, circumference]}
          transform={`rotate(${(second * 360) / COUNTDOWN_SECONDS - 84})`}
        />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  sideBySide: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
  },
  card: { width: CARD_WIDTH, borderWidth: 4, borderRadius: radii.large },
  stacked: { alignSelf: 'stretch', alignItems: 'center' },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    marginTop: -RING_OVERLAP,
    justifyContent: 'center',
    borderWidth: 4,
    borderRadius: RING_SIZE / 2,
  },
});
