import type { Sample } from '../../domain/sample';
import type { SampleTable } from '../../domain/sampleTable';
import type { Unsubscribe } from '../../platform/subscription';
import type { BlockCursor } from '../blocks/blockReader';

export interface SampleWriter {
  /** Buffers the sample until the next `flushSamples`. */
  appendSample(sample: Sample): void;
  /** Appends the buffer as a checksummed block. A rejection keeps it for the next call. */
  flushSamples(): Promise<void>;
}

export interface SampleReader {
  /** Resolves to the next batch in file order, or to null at the end of the file. */
  readBatch(): Promise<Sample[] | null>;
  getDamagedBlockCount(): number;
}

/** The position `sampleOffset` samples after `block`. */
export interface SampleCursor {
  block: BlockCursor;
  sampleOffset: number;
}

export interface SampleBatch {
  /** Empty when the session has no further sample yet. */
  table: SampleTable;
  nextCursor: SampleCursor;
  /** From the start of the file. */
  damagedBlockCount: number;
}

/**
 * One append-only file per session. A missing file is an empty session. Sync replicates a file
 * as byte ranges, so every prefix of a file is readable.
 */
export interface SampleStore {
  openWriter(sessionId: string): SampleWriter;
  openReader(sessionId: string): SampleReader;
  /** Unlike `openReader`, it continues into the samples that are not flushed yet. */
  readSamples(sessionId: string, cursor: SampleCursor): Promise<SampleBatch>;
  /** False when the session has lost samples directly before `cursor`, as after a power loss. */
  isCursorValid(sessionId: string, cursor: SampleCursor): Promise<boolean>;
  getByteCount(sessionId: string): Promise<number>;
  readFileBytes(sessionId: string, byteOffset: number, byteCount: number): Promise<Uint8Array>;
  /** Appends bytes that another device recorded and notifies `watchDownloads` listeners. */
  appendDownloadedBytes(sessionId: string, bytes: Uint8Array): Promise<void>;
  watchDownloads(listener: (sessionId: string) => void): Unsubscribe;
  removeSession(sessionId: string): Promise<void>;
}
