/**
 * Binary files in app storage: recordings and sticker images. Every path is relative, such as
 * `sounds/<id>.wav`, because the absolute path of the iOS container changes across updates.
 * Every method throws or rejects with a `RangeError` for a path that could leave app storage.
 */
export type FileStore = {
  /** Creates missing directories. A failed write leaves the previous content, never a part. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Rejects when no file exists at `path`. */
  readBytes(path: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Overwrites `destinationPath` as `writeBytes` does. Rejects when `sourcePath` is missing. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Resolves also when no file exists at `path`. */
  deleteFile(path: string): Promise<void>;
  hasFile(path: string): boolean;
  /** The paths of all files below `directoryPath`, at any depth. Empty for a missing directory. */
  listFiles(directoryPath: string): string[];
  /** A URI for a player, an image or the share sheet. It is valid until the app restarts. */
  resolveUri(path: string): string;
};
