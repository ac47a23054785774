import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as Picker from 'expo-image-picker';
import { unlessStorageFull } from '../../core/failures/failure';
import { JPEG_QUALITY, storedSize, type NewPhoto, type PhotoSource } from '../../core/memos/photo';
import { needingRoom, removeIfPresent } from '../files/phone-disk';
import { obtainPermission } from '../phone-permission';
import type { PhotoPicker } from './photos';

// The two libraries' temporary folders on both phones. The picker's copies still have GPS data.
const pickerFolder = () => new Directory(Paths.cache, 'ImagePicker');
const manipulatorFolder = () => new Directory(Paths.cache, 'ImageManipulator');

/** A file with the memo's date, in case Android ends the app while the camera is open. */
const cameraNote = () => new File(Paths.cache, 'camera-date.txt');

const obtainCamera = () =>
  obtainPermission(Picker.getCameraPermissionsAsync, Picker.requestCameraPermissionsAsync);

/** Before Android 10 the camera also asks for storage, and throws this when that is refused. */
function deniedIfRefused(error: unknown) {
  const code = error instanceof Error && 'code' in error && error.code;
  if (code === 'ERR_USER_REJECTED_PERMISSIONS') return 'denied' as const;
  throw error;
}

const launch = (source: PhotoSource, limit: number) =>
  source === 'camera'
    ? Picker.launchCameraAsync()
    : Picker.launchImageLibraryAsync({
        allowsMultipleSelection: limit > 1,
        selectionLimit: limit,
        orderedSelection: true,
      });

async function shrink(uri: string): Promise<NewPhoto> {
  const context = ImageManipulator.manipulate(uri);

  // Measured once it is upright, because the size that the picker reports may be zero.
  const original = await context.renderAsync();
  const resized = await context.resize(storedSize(original)).renderAsync();
  const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const bitmap of [context, original, resized]) bitmap.release();

  return { width: saved.width, height: saved.height, jpeg: await new File(saved.uri).bytes() };
}

function removeCopies() {
  [cameraNote(), pickerFolder(), manipulatorFolder()].forEach(removeIfPresent);
}

export const phonePhotoPicker: PhotoPicker = {
  async pick(source, limit, date) {
    // The library opens in the system's own picker, which needs no permission.
    if (source === 'camera' && !(await obtainCamera())) return 'denied';

    return needingRoom(async () => {
      if (source === 'camera') cameraNote().write(date);
      const picked = await launch(source, limit).catch(deniedIfRefused);
      if (picked === 'denied') return picked;

      // One at a time, since a decoded camera picture can take 200 MB.
      const photos = [];
      for (const { uri } of picked.assets ?? []) {
        photos.push(await needingRoom(() => shrink(uri)).catch(unlessStorageFull));
      }
      return photos;
    }).finally(removeCopies);
  },

  // `getPendingResultAsync` knows nothing once the process has ended, but the camera's file is there.
  takeInterrupted: () =>
    needingRoom(async () => {
      if (!cameraNote().exists || !pickerFolder().exists) return null;

      const picture = pickerFolder()
        .list()
        .find(({ size }) => size);
      return picture ? { date: await cameraNote().text(), photo: await shrink(picture.uri) } : null;
    }).finally(removeCopies),
};
