import {
  pushRequestSchema,
  type OperationResult,
  type PushRequest,
  type PushResponse,
  type SyncOperation,
} from '../../../src/domain/api/syncRequests';
import { getParentKey, type RecordKey } from '../../../src/domain/recordKey';
import { commitChanges } from './commitChanges';
import { findRefusal } from './findRefusal';
import { removeObsoleteFiles } from './recordFiles';
import { createRecordTransaction, type RecordTransaction } from './recordTransaction';
import { resolveEpoch } from './resolveEpoch';
import { convertToRemoteRecord, isLiveRecord } from './storedRecords';
import type { StoredRecord, SyncEndpoint, SyncRequest } from './types';

const MAX_PUSH_BYTE_COUNT = 1024 * 1024;

function listParentKeys({ collection, record }: SyncOperation): RecordKey[] {
  const parentKey = record && getParentKey(collection, record);
  return parentKey ? [parentKey] : [];
}

function applyPut(transaction: RecordTransaction, operation: SyncOperation): OperationResult {
  const revision = transaction.getRecord(operation)?.revision ?? 0;
  const hasLiveParent = listParentKeys(operation).map(transaction.getRecord).every(isLiveRecord);
  if (revision !== operation.baseRevision || !hasLiveParent) {
    return { status: 'conflict' };
  }
  transaction.writeRecord(operation, operation.record, operation.operationId);
  return { status: 'applied' };
}

async function applyDeletion(
  transaction: RecordTransaction,
  operation: SyncOperation,
  installationId: string,
): Promise<OperationResult> {
  const storedRecord = transaction.getRecord(operation);
  if (isLiveRecord(storedRecord) && storedRecord.revision !== operation.baseRevision) {
    return { status: 'conflict' };
  }
  const descendants = await transaction.listDescendants([operation]);
  const isUnseen = (changedRecord: StoredRecord): boolean =>
    changedRecord.sequence !== operation.baseRevision &&
    changedRecord.sequence > operation.baseCursor &&
    changedRecord.installationId !== installationId;
  if (isLiveRecord(storedRecord) && [storedRecord, ...descendants].some(isUnseen)) {
    return { status: 'descendantConflict', remoteRecord: convertToRemoteRecord(storedRecord) };
  }
  // The root comes first in the change feed, so other devices decide on the subtree as a whole.
  for (const key of [operation, ...descendants]) {
    transaction.writeRecord(key, null, operation.operationId);
  }
  return { status: 'applied' };
}

async function applyOperation(
  transaction: RecordTransaction,
  operation: SyncOperation,
  installationId: string,
): Promise<OperationResult> {
  if (transaction.getRecord(operation)?.operationIds.includes(operation.operationId)) {
    return { status: 'applied' };
  }
  return operation.record === null
    ? applyDeletion(transaction, operation, installationId)
    : applyPut(transaction, operation);
}

async function pushRecords(request: SyncRequest<PushRequest>): Promise<PushResponse> {
  const { database, userId } = request;
  const { epoch, installationId, operations } = request.input;
  if (epoch !== (await resolveEpoch(database, request.input))) {
    return { results: operations.map(() => ({ status: 'conflict' })) };
  }
  const refusals = operations.map(operation => findRefusal(operation, userId));
  const validOperations = operations.filter((_, index) => refusals[index] === null);

  const { results } = await commitChanges(request, async lastSequence => {
    const transaction = createRecordTransaction(database, lastSequence, installationId);
    await transaction.loadRecords([...validOperations, ...validOperations.flatMap(listParentKeys)]);
    const operationResults: OperationResult[] = [];
    for (const [index, operation] of operations.entries()) {
      const refusal = refusals[index];
      operationResults.push(
        refusal
          ? { status: 'refused', refusal }
          : await applyOperation(transaction, operation, installationId),
      );
    }
    return { ...transaction.commit, results: operationResults };
  });
  await removeObsoleteFiles(request);
  return { results };
}

export const pushEndpoint: SyncEndpoint<PushRequest> = {
  inputSchema: pushRequestSchema,
  bodyFormat: 'json',
  maxBodyByteCount: MAX_PUSH_BYTE_COUNT,
  handleRequest: pushRecords,
};
