import { JPEG_QUALITY, storedSize, type NewPhoto } from '../../src/core/memos/photo';
import type { PhotoPicker } from '../../src/platform/photos/photos';
import { chooseFiles } from './choose-files';

export async function photoOf(image: ImageBitmapSource): Promise<NewPhoto> {
  const upright = await createImageBitmap(image);
  const { width, height } = storedSize(upright);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(upright, 0, 0, width, height);

  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return { width, height, jpeg: new Uint8Array(await blob.arrayBuffer()) };
}

/** A file input stands in for both sources. Blocking the site's camera denies that one. */
export const browserPhotoPicker: PhotoPicker = {
  async pick(source, limit) {
    const { state } = await navigator.permissions.query({ name: 'camera' });
    if (source === 'camera' && state === 'denied') return 'denied';

    const files = await chooseFiles({
      accept: 'image/*',
      ...(source === 'camera' ? { capture: 'environment' } : { multiple: limit > 1 }),
    });
    return Promise.all(files.slice(0, limit).map((file) => photoOf(file).catch(() => null)));
  },

  takeInterrupted: () => Promise.resolve(null),
};
