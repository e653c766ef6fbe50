/**
 * Every path is relative to the document directory, whose absolute location changes with iOS
 * updates. Writes create missing parent directories and reject unless every byte was written.
 * A rejected write can leave part of its bytes in the file; there is no truncate and no fsync.
 */
export interface FileSystem {
  /** Resolves to null when the file does not exist. */
  getFileSize(path: string): Promise<number | null>;
  /** The range is clamped to the file size. Rejects when the file does not exist. */
  readBytes(path: string, byteOffset: number, byteCount: number): Promise<Uint8Array>;
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Replaces an existing destination. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Recursive. Resolves when the path does not exist. */
  removePath(path: string): Promise<void>;
  /** Resolves to an empty array when the directory does not exist. */
  listEntryNames(directoryPath: string): Promise<string[]>;
}
