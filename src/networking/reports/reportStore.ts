/** A `ReportStore` outlives a change of account, so each key names its owner. */
export interface ReportFileKey {
  userId: string;
  /** A result of `getReportFileKey`. */
  remoteKey: string;
}

export interface ReadableFile {
  byteCount: number;
  readBytes(byteOffset: number, byteCount: number): Promise<Uint8Array>;
}

/** Remote storage for report PDFs and map images. A remote failure rejects with `ApiError`. */
export interface ReportStore {
  /** The content of a key never changes, so a repeated call resumes an interrupted upload. */
  put(key: ReportFileKey, file: ReadableFile): Promise<void>;
  /** The download address, which requires the ID token of the owner. */
  getUrl(key: ReportFileKey): Promise<string>;
  /** Resolves when the file does not exist. */
  remove(key: ReportFileKey): Promise<void>;
}
