export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Gives fewer bytes than asked for only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

export type Append = (bytes: Uint8Array) => Promise<void>;

interface OutgoingFile {
  name: string;
  mimeType: string;
  /** Fills the file piece by piece, so that it is never in memory whole. */
  write(append: Append): Promise<void>;
}

/** Files that come from other apps and go to them. */
export interface Files {
  /** `null` if the user cancels. Any kind can be picked, since apps label one kind in many ways. */
  pick(): Promise<PickedFile | null>;
  /** Resolves when the share sheet closes. Neither phone tells whether anything was chosen. */
  share(file: OutgoingFile): Promise<void>;
  /** Removes the app's own copies of what was picked and shared. */
  clearTemporary(): Promise<void>;
}
