import { JPEG_QUALITY, storedSize, type NewPhoto } from '../src/domain/photo';
import type { PhotoPicker } from '../src/services/photos';

const SITE_SETTINGS = `Allow the camera in this site’s settings, beside the address.
アドレスの横にあるサイトの設定で、カメラを許可してください。`;

const chooseImages = (options: { capture: string } | { multiple: boolean }) =>
  new Promise<File[]>((resolve) => {
    const input = document.createElement('input');
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    Object.assign(input, { type: 'file', accept: 'image/*' }, options).click();
  });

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

    const files = await chooseImages(
      source === 'camera' ? { capture: 'environment' } : { multiple: limit > 1 },
    );
    return Promise.all(files.slice(0, limit).map(photoOf));
  },

  openSettings: () => alert(SITE_SETTINGS),
};
