import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Draft } from '../../rules/draft';
import { TILE_GAP } from '../../rules/grid';
import { shortenName } from '../../rules/name';
import { useApp } from '../../state/hooks';
import { Button } from '../../ui/button';
import { Message } from '../../ui/message';
import { useCallerWidth, useFrame } from '../../ui/safe-frame';
import { Text } from '../../ui/text';
import { space, textSizes } from '../../ui/theme';
import { Tile } from '../../ui/tile';
import { usePortrait } from '../shared/contact-face';
import { PermissionHelp } from '../shared/permission-help';
import type { PhotoActions } from './use-photo-actions';

const NAME_HEIGHT = 44;
const NARROWEST_BUTTONS = 130;

interface PhotoFieldProps {
  draft: Draft;
  photo: PhotoActions;
  isCopying: boolean;
}

export function PhotoField({ draft, photo, isCopying }: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const { drafts } = useApp();
  const { fontScale } = useFrame();

  return (
    <>
      <View style={styles.row}>
        <TilePreview draft={draft} />
        <View style={[styles.buttons, { flexBasis: NARROWEST_BUTTONS * fontScale }]}>
          <Button
            kind="soft"
            icon="camera"
            label={t('editor.takePhoto')}
            onPress={() => photo.pick('camera')}
          />
          <Button
            kind="soft"
            icon="image"
            label={t('editor.fromGallery')}
            onPress={() => photo.pick('gallery')}
          />
          {draft.photoUri === null ? (
            <Text ink="secondary">{t('editor.photoAdvice')}</Text>
          ) : (
            <Button
              kind="soft"
              icon="xCircle"
              label={t('editor.removePhoto')}
              onPress={() => drafts.edit({ photoUri: null })}
            />
          )}
        </View>
      </View>
      {isCopying && <Message tone="soft">{t('editor.copyingPhoto')}</Message>}
      {photo.hasFailed && <Message tone="bad">{t('editor.photoFailed')}</Message>}
      {photo.isCameraDenied && <PermissionHelp permission="camera" />}
    </>
  );
}

/** The real tile at Home's width, so that a name that wraps shows before saving. */
function TilePreview({ draft }: { draft: Draft }): ReactElement {
  const width = (useCallerWidth() - TILE_GAP) / 2;
  const portrait = usePortrait({ ...draft, name: shortenName(draft.name) });
  return (
    <View aria-hidden style={{ width, height: width + NAME_HEIGHT }}>
      <Tile
        {...portrait}
        photoHeight={width}
        photoWidth={width}
        nameHeight={NAME_HEIGHT}
        nameSize={textSizes.caller}
        maxNameScale={1}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.small },
  buttons: { flexGrow: 1, gap: space.small },
});
