export const MAX_PHOTOS = 4;
const FREE_PHOTOS = 1;

const LONG_SIDE_PX = 1280;
export const JPEG_QUALITY = 0.8;

export type PhotoSource = 'camera' | 'library';

/** In pixels. */
interface PhotoSize {
  width: number;
  height: number;
}

export interface Photo extends PhotoSize {
  /** Relative to the photo folder, whose own path changes when iOS updates the app. */
  path: string;
}

/** A picture that is ready to be stored. */
export interface NewPhoto extends PhotoSize {
  jpeg: Uint8Array;
}

/** How many more photos a memo takes. One that is over the free limit keeps all that it has. */
export const roomForPhotos = (count: number, isPremium: boolean) =>
  Math.max(0, (isPremium ? MAX_PHOTOS : FREE_PHOTOS) - count);

/** The size at which a picture is stored. It is never enlarged. */
export function storedSize({ width, height }: PhotoSize): PhotoSize {
  const scale = Math.min(1, LONG_SIDE_PX / Math.max(width, height));
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));

  return { width: scaled(width), height: scaled(height) };
}
