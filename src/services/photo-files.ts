/**
 * JPEG files that the system never purges. Every `path` is relative to the document directory,
 * because iOS changes the container path on app update.
 */
export interface PhotoFiles {
  getUri(path: string): string;
  hasFile(path: string): boolean;
  getAvailableBytes(): number;
  listFileNames(directory: string): Promise<string[]>;
  moveFile(sourceUri: string, path: string): Promise<void>;
  /** The file appears whole or not at all. */
  writeFile(path: string, bytes: ArrayBuffer): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(path: string): Promise<void>;
}
