export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

export type FilePickResult =
  { status: 'picked'; text: string } | { status: 'tooLarge' } | { status: 'cancelled' };

export interface FileTransfer {
  /** Resolves when the share sheet closes. No platform reports whether the file was sent. */
  shareFile: (file: TextFile) => Promise<void>;
  /** Opens the system file picker. A file larger than `maxByteCount` is not read. */
  pickTextFile: (maxByteCount: number) => Promise<FilePickResult>;
  /** Deletes the copies of shared and picked files that are in the app's cache. */
  deleteCachedFiles: () => Promise<void>;
}
