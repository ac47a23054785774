import type { NewPhoto, PhotoSource } from '../../core/memos/photo';
import type { DateKey } from '../../core/time/dates';

/** The folder of memo photos. A `path` is a file's name in it, and stays right when it moves. */
export interface PhotoFiles {
  list(): Promise<string[]>;
  /** Null when the file is missing. */
  read(path: string): Promise<Uint8Array | null>;
  /** Replaces any file of that name. */
  write(path: string, jpeg: Uint8Array): Promise<void>;
  /** A missing file is not a failure. */
  remove(path: string): Promise<void>;
  /** An address to show the file from until the app closes. Null when the file is missing. */
  locate(path: string): Promise<string | null>;
}

export interface PhotoPicker {
  /**
   * Up to `limit` pictures, or none if the user cancels. Each is upright, of its `storedSize`, and
   * encoded afresh from its pixels, which leaves its location behind. No temporary copy remains.
   * One that cannot be read is `null`, and costs none of the others.
   */
  pick(source: PhotoSource, limit: number, date: DateKey): Promise<(NewPhoto | null)[] | 'denied'>;
  /** Android may end the app while its camera is open. This gives the picture taken then, once. */
  takeInterrupted(): Promise<{ date: DateKey; photo: NewPhoto } | null>;
}
