import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PhoneNotice } from '../../rules/notice';
import type { Box } from '../../rules/text-fit';
import { useApp } from '../../state/hooks';
import { FitText } from '../../ui/fit-text';
import { Icon, type IconName } from '../../ui/icon';
import { radii, space, targets, textSizes, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

export type Notice = PhoneNotice | 'sos_cancelled';

const ICON_SIZE = 32;

const icons: Record<Notice, IconName> = {
  sos_cancelled: 'xCircle',
  in_call: 'phone',
  flight_mode: 'airplane',
  battery_low: 'batteryLow',
  sound_off: 'speakerSlash',
};

/** Fills exactly its box, so that nothing around it moves. A call in progress is a button. */
export function NoticeBanner({ notice, box }: { notice: Notice; box: Box }): ReactElement {
  const { t } = useTranslation();
  const { calls } = useApp();
  const surface = useTheme().surfaces[notice === 'in_call' ? 'call' : 'warning'];
  const title = t(`notices.${notice}.title`);
  const detail = t(`notices.${notice}.detail`);
  const hasRoomForDetail = box.height >= targets.caller;
  const lineBox = {
    width: box.width - ICON_SIZE - 3 * space.small,
    height: hasRoomForDetail ? box.height / 2 : box.height,
  };

  const content = (
    <>
      <Icon name={icons[notice]} color={surface.text} size={ICON_SIZE} />
      <View style={styles.words}>
        <FitText bold color={surface.text} box={lineBox} size={textSizes.caller}>
          {title}
        </FitText>
        {hasRoomForDetail && (
          <FitText color={surface.text} box={lineBox} size={textSizes.heading}>
            {detail}
          </FitText>
        )}
      </View>
    </>
  );

  const style = [styles.banner, box, { backgroundColor: surface.background }];
  if (notice !== 'in_call')
    return (
      <View accessible style={style}>
        {content}
      </View>
    );
  return (
    <Touchable label={title} hint={detail} style={style} onPress={() => calls.returnToCall()}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    paddingHorizontal: space.small,
    borderRadius: radii.medium,
  },
  words: { flex: 1 },
});
