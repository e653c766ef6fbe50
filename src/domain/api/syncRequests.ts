import { array, mixed, number, object, string, type InferType } from 'yup';
import { COLLECTION_NAMES } from '../collections';
import { isRecordId, type Violation } from '../fieldSchemas';
import type { RecordKey } from '../recordKey';
import type { AnyRecord } from '../records';
import { isReportFileKey, MAX_REPORT_FILE_BYTE_COUNT } from '../reportFiles';

/** The paths below the `sync` function. */
export type SyncRoute =
  | 'pushRecords'
  | 'pullRecords'
  | 'uploadSamples'
  | 'downloadSamples'
  | 'uploadReportFile'
  | 'downloadReportFile'
  | 'removeReportFile';

export function getSyncEndpointName(route: SyncRoute): string {
  return `sync/${route}`;
}

/** Limits of one push or pull. The length is that of the records as JSON. */
export const MAX_BATCH_RECORD_COUNT = 100;
const MAX_BATCH_JSON_LENGTH = 200_000;

/** React Native converts a binary body to base64 in one block of the JavaScript thread. */
export const MAX_PART_BYTE_COUNT = 128 * 1024;

const idSchema = string()
  .required()
  .test({ message: '${path} must be a record id', skipAbsent: true, test: isRecordId });
const countSchema = number().required().integer().min(0).max(Number.MAX_SAFE_INTEGER);

const operationSchema = object({
  operationId: idSchema,
  collection: string().required().oneOf(COLLECTION_NAMES),
  id: idSchema,
  /** The revision that the device changed; 0 for a new record. */
  baseRevision: countSchema,
  /** A deletion conflicts with each change to a descendant after this cursor. */
  baseCursor: countSchema,
  /** Null deletes. An invalid record refuses its operation, not the whole request. */
  record: mixed<AnyRecord>().defined().nullable(),
})
  .required()
  .noUnknown();

/** A position in the change feed of an account. */
export const feedPositionSchema = object({
  /** Increases after a restore of the database. Cursors and revisions are valid in one epoch. */
  epoch: countSchema,
  cursor: countSchema,
}).noUnknown();

export const pushRequestSchema = feedPositionSchema.shape({
  installationId: idSchema,
  operations: array(operationSchema).required().max(MAX_BATCH_RECORD_COUNT),
});

export const sampleDownloadSchema = object({ sessionId: idSchema, byteOffset: countSchema });
export const sampleUploadSchema = sampleDownloadSchema.shape({ installationId: idSchema });

export const reportFileSchema = object({
  remoteKey: string().required().test({
    message: '${path} must be a report file key',
    skipAbsent: true,
    test: isReportFileKey,
  }),
}).noUnknown();

/** Without `byteOffset` the response is the whole file, otherwise at most one part. */
export const reportDownloadSchema = reportFileSchema.shape({ byteOffset: countSchema.optional() });

export const reportUploadSchema = reportFileSchema.shape({
  byteOffset: countSchema,
  fileByteCount: countSchema.max(MAX_REPORT_FILE_BYTE_COUNT),
});

export type SyncOperation = InferType<typeof operationSchema>;
export type PushRequest = InferType<typeof pushRequestSchema>;
export type FeedPosition = InferType<typeof feedPositionSchema>;
export type SampleDownload = InferType<typeof sampleDownloadSchema>;
export type SampleUpload = InferType<typeof sampleUploadSchema>;
export type ReportFileRequest = InferType<typeof reportFileSchema>;
export type ReportDownload = InferType<typeof reportDownloadSchema>;
export type ReportUpload = InferType<typeof reportUploadSchema>;

/** The state of a record on the server. */
export interface RemoteRecord extends RecordKey {
  revision: number;
  /** Null in a tombstone. */
  record: AnyRecord | null;
  /** The latest operations that were applied to the record, oldest first. */
  operationIds: string[];
  /** Length of the uploaded sample file of a session; 0 for other records. */
  sampleByteCount: number;
}

export interface Refusal {
  /** Empty when the violation concerns the whole record. */
  fieldPath: string;
  violation: Violation;
}

/**
 * - `conflict`: the record or the epoch changed, or the parent was deleted. The next pull has the cause.
 * - `descendantConflict`: the deletion would destroy a change that the device has not seen.
 */
export type OperationResult =
  | { status: 'applied' | 'conflict' }
  | { status: 'descendantConflict'; remoteRecord: RemoteRecord }
  | { status: 'refused'; refusal: Refusal };

export interface PushResponse {
  /** In the order of the operations. */
  results: OperationResult[];
}

export interface PullResponse extends FeedPosition {
  remoteRecords: RemoteRecord[];
  hasMore: boolean;
}

export interface UploadResponse {
  /** The offset at which the upload continues. A part for another offset is ignored. */
  storedByteCount: number;
}

/** Returns the longest prefix of `items` within the batch limits, and at least one item. */
export function takeBatch<T>(items: T[], getJsonLength: (item: T) => number): T[] {
  let jsonLength = 0;
  const candidates = items.slice(0, MAX_BATCH_RECORD_COUNT);
  const excessIndex = candidates.findIndex(item => {
    jsonLength += getJsonLength(item);
    return jsonLength > MAX_BATCH_JSON_LENGTH;
  });
  return excessIndex === -1 ? candidates : candidates.slice(0, Math.max(excessIndex, 1));
}
