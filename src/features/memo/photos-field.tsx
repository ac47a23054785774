import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator } from 'react-native';
import type { Memo } from '../../core/memos/memo';
import { MAX_PHOTOS } from '../../core/memos/photo';
import { useMessages } from '../../i18n/language-context';
import { PhotoGrid } from '../../parts/memos/photo-grid';
import { useServices } from '../../queries/device/services-context';
import { usePhotoUris, useRemovePhoto } from '../../queries/photos';
import { Button } from '../../ui/controls/button';
import { ButtonRow } from '../../ui/controls/button-row';
import { Field } from '../../ui/forms/field';
import { Column } from '../../ui/layout/layout';
import { useConfirm } from '../../ui/overlays/confirm';
import { useToast } from '../../ui/overlays/toast';
import { useTheme } from '../../ui/theme/theme-context';
import { useAddPhotos } from './use-add-photos';

const SOURCES = [
  { source: 'camera', icon: 'camera' },
  { source: 'library', icon: 'photo' },
] as const;

interface PhotosFieldProps extends Pick<Memo, 'date' | 'photos'> {
  /** Called as the camera or the library opens. */
  onPick: () => void;
}

export function PhotosField({ date, photos, onPick }: PhotosFieldProps) {
  const t = useMessages();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const { openSettings } = useServices();
  const uris = usePhotoUris(photos);
  const removePhoto = useRemovePhoto();
  const { addFrom, isAdding, problem } = useAddPhotos(date, photos.length);

  async function askToRemove(index: number) {
    const photo = photos[index];
    const { removeTitle: title, removeBody: body, remove: confirmLabel } = t.memo;

    if (photo && (await confirm({ title, body, confirmLabel }))) {
      await removePhoto(photo.path).catch(toast.failed);
    }
  }

  return (
    <>
      <Field label={t.memo.photos} error={problem ? t.memo.problems[problem] : undefined}>
        <Column gap="sm">
          <PhotoGrid
            uris={uris}
            onOpen={(index) => navigation.navigate('Photos', { date, photos, index })}
            onRemove={askToRemove}
          />
          {photos.length < MAX_PHOTOS && (
            <ButtonRow>
              {SOURCES.map(({ source, icon }) => (
                <Button
                  key={source}
                  emphasis="soft"
                  icon={icon}
                  label={t.memo.addFrom[source]}
                  shortLabel={t.memo.sources[source]}
                  onPress={() => {
                    onPick();
                    return addFrom(source);
                  }}
                />
              ))}
            </ButtonRow>
          )}
          {isAdding && <ActivityIndicator aria-label={t.memo.preparing} color={colors.accent} />}
        </Column>
      </Field>
      {problem === 'denied' && (
        <Button
          emphasis="neutral"
          icon="settings"
          label={t.common.openSettings}
          onPress={openSettings}
        />
      )}
    </>
  );
}
