import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { JPEG_QUALITY, storedSize, type NewPhoto, type PhotoSource } from '../domain/photo';
import type { PhotoPicker } from '../services/photos';

/** Where the two libraries put their copies, on both phones. The picker's still hold a location. */
const CACHE_FOLDERS = ['ImagePicker', 'ImageManipulator'];

/** Before Android 10 the camera also asks for storage, and throws this when that is refused. */
const isRefusal = (error: unknown) =>
  error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS';

const launch = (source: PhotoSource, limit: number) =>
  source === 'camera'
    ? launchCameraAsync()
    : launchImageLibraryAsync({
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
  for (const name of CACHE_FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}

export const phonePhotoPicker: PhotoPicker = {
  async pick(source, limit) {
    // The library opens in the system's own picker, which needs no permission.
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';

    try {
      const { assets } = await launch(source, limit);

      // One at a time, since a decoded camera picture can take 200 MB.
      const photos = [];
      for (const { uri } of assets ?? []) photos.push(await shrink(uri));
      return photos;
    } catch (error) {
      if (isRefusal(error)) return 'denied';
      throw error;
    } finally {
      removeCopies();
    }
  },
};
