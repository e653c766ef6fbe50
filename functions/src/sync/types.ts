import type { Schema } from 'yup';
import type { FeedPosition, RemoteRecord } from '../../../src/domain/api/syncRequests';

export interface StoredRecord extends Omit<RemoteRecord, 'record'> {
  /** JSON keeps the field order and needs no index entry per field. Null in a tombstone. */
  recordJson: string | null;
  /** A formatted `RecordKey`. Null in a tombstone. */
  parentKey: string | null;
  /** Position in the change feed of the account. A sample upload advances it, but not `revision`. */
  sequence: number;
  /** The installation that caused the change at `sequence`. */
  installationId: string;
  /** The revision that created or restored the record. */
  firstRevision: number;
}

/** Sequence numbers that were skipped, inclusive. */
export interface SequenceGap {
  firstSequence: number;
  lastSequence: number;
}

export interface Commit {
  lastSequence: number;
  records: StoredRecord[];
  obsoleteFileIds: string[];
  sequenceGap?: SequenceGap;
}

/** The records of one user. Keys are formatted `RecordKey`s. */
export interface RecordDatabase {
  /** The position after the latest commit. */
  getFeedEnd(): Promise<FeedPosition>;
  setEpoch(epoch: number): Promise<void>;
  isInSequenceGap(sequence: number): Promise<boolean>;
  /** Omits the keys that have no record. */
  getRecords(keys: string[]): Promise<StoredRecord[]>;
  listChildRecords(parentKeys: string[]): Promise<StoredRecord[]>;
  /** In ascending order of `sequence`. */
  listChangedRecords(afterSequence: number, maxCount: number): Promise<StoredRecord[]>;
  /** Atomic. Calls `prepareCommit` again when another commit of the user intervened. */
  commitRecords<T extends Commit>(prepareCommit: (lastSequence: number) => Promise<T>): Promise<T>;
  listObsoleteFileIds(): Promise<string[]>;
  removeObsoleteFileId(fileId: string): Promise<void>;
}

/** Concurrent retries can store overlapping parts, which agree on the bytes that they share. */
export interface FilePart {
  /** Offset of the first byte after the part. */
  endOffset: number;
  bytes: Uint8Array;
  /** True when the part completes its file. A sample file can always grow. */
  isFinal: boolean;
}

/** The files of one user. */
export interface FileStore {
  putPart(fileId: string, part: FilePart): Promise<void>;
  /** The parts with `afterOffset < endOffset <= maxOffset`, in ascending order of `endOffset`. */
  listParts(fileId: string, afterOffset: number, maxOffset: number): Promise<FilePart[]>;
  getLastPart(fileId: string): Promise<FilePart | undefined>;
  removeFile(fileId: string): Promise<void>;
}

export interface UserData {
  database: RecordDatabase;
  fileStore: FileStore;
}

export interface SyncRequest<Input> extends UserData {
  userId: string;
  /** Unix time of the server. */
  nowMs: number;
  input: Input;
  bodyBytes: Uint8Array;
}

/** Independent of Node.js and Firebase, so that the handler also runs on in-memory `UserData`. */
export interface SyncEndpoint<Input> {
  inputSchema: Schema<Input>;
  bodyFormat: 'json' | 'binary' | 'none';
  maxBodyByteCount?: number;
  handleRequest(request: SyncRequest<Input>): Promise<object>;
}
