import { MAX_PART_BYTE_COUNT } from '../../domain/api/syncRequests';
import type { Session } from '../../domain/records';
import type { RecordReplica } from '../../storage/records/recordReplica';
import type { SampleTransfer } from '../../storage/records/syncJournal';
import { transferFiles } from './fileTransfer';
import { deflateBytes, inflateBytes } from './sampleCompression';
import { isOnServer } from './serverState';
import type { SyncContext } from './types';

/** After this time the sessions are sorted again, so a backlog cannot starve an active session. */
const ROUND_DURATION_MS = 10_000;

async function uploadPart(context: SyncContext, transfer: SampleTransfer): Promise<void> {
  const { api, clock, replica, storage } = context;
  const { id, remoteByteCount } = transfer;
  const bytes = await storage.sampleStore.readFileBytes(id, remoteByteCount, MAX_PART_BYTE_COUNT);
  const { storedByteCount } = await api.uploadSamples(
    id,
    remoteByteCount,
    await deflateBytes(bytes, clock),
  );
  // A pull in the meantime takes precedence: the session may have been deleted and restored.
  if (replica.journal.sampleTransfers.getValue(transfer) === transfer) {
    replica.journal.sampleTransfers.setValue(transfer, {
      ...transfer,
      remoteByteCount: storedByteCount,
    });
  }
}

async function downloadPart(
  context: SyncContext,
  transfer: SampleTransfer,
  byteOffset: number,
): Promise<void> {
  const { api, clock, replica, storage } = context;
  const bytes = await inflateBytes(await api.downloadSamples(transfer.id, byteOffset), clock);
  if (bytes.length === 0) {
    throw new Error(`session ${transfer.id} has no uploaded bytes at byteOffset ${byteOffset}`);
  }
  const isFileUnchanged = (await storage.sampleStore.getByteCount(transfer.id)) === byteOffset;
  context.throwIfStopped();
  if (isFileUnchanged && replica.tree.getRecord(transfer)) {
    await storage.sampleStore.appendDownloadedBytes(transfer.id, bytes);
  }
}

function finishTransfer(
  { journal }: RecordReplica,
  transfer: SampleTransfer,
  { state }: Session,
): void {
  if (journal.sampleTransfers.getValue(transfer) !== transfer) {
    return;
  }
  if (state === 'completed') {
    journal.sampleTransfers.removeValue(transfer);
  } else if (state === 'paused' && !transfer.isSuspended) {
    journal.sampleTransfers.setValue(transfer, { ...transfer, isSuspended: true });
  }
}

/** The file is append-only, so the longer copy extends the shorter. Resolves to true to continue. */
async function transferPart(context: SyncContext, sessionId: string): Promise<boolean> {
  const { replica, storage } = context;
  const session = storage.repository.getRecord('sessions', sessionId);
  const transfer = replica.journal.sampleTransfers.getValue({
    collection: 'sessions',
    id: sessionId,
  });
  if (!session || !transfer || !isOnServer(replica, transfer)) {
    return false;
  }
  // The state is read first: the length of a file is final only once its session is completed.
  const isCompleted = session.state === 'completed';
  const localByteCount = await storage.sampleStore.getByteCount(sessionId);
  context.throwIfStopped();
  const unsentByteCount = localByteCount - transfer.remoteByteCount;
  if (unsentByteCount > 0) {
    await uploadPart(context, transfer);
    return session.state !== 'recording' || unsentByteCount > MAX_PART_BYTE_COUNT;
  }
  const hasLocalWriter = !isCompleted && session.installationId === storage.installationId;
  if (unsentByteCount < 0 && !hasLocalWriter) {
    await downloadPart(context, transfer, localByteCount);
    return true;
  }
  finishTransfer(replica, transfer, session);
  return false;
}

/** The sessions whose local and uploaded sample files can differ. */
export function listTransferSessions({ journal, tree }: RecordReplica): Session[] {
  return journal.sampleTransfers
    .listValues()
    .flatMap(({ id }) => tree.tables.sessions.getRecord(id) ?? []);
}

/** Unfinished sessions first, then the most recent. */
function compareByPriority(first: Session, second: Session): number {
  const stateOrder = Number(first.state === 'completed') - Number(second.state === 'completed');
  return stateOrder || (first.startedAt < second.startedAt ? 1 : -1);
}

/** Resolves to false when the round ended at its deadline, with transfers left. */
async function runTransferRound(context: SyncContext): Promise<boolean> {
  const deadlineMs = context.clock.getMonotonicMs() + ROUND_DURATION_MS;
  const isWithinRound = (): boolean => context.clock.getMonotonicMs() < deadlineMs;
  await transferFiles(
    listTransferSessions(context.replica).sort(compareByPriority),
    async ({ id }) => {
      let hasMore = true;
      while (hasMore && isWithinRound()) {
        hasMore = await transferPart(context, id);
        context.onProgress();
      }
    },
  );
  return isWithinRound();
}

export async function transferSamples(context: SyncContext): Promise<void> {
  let isFinished = false;
  while (!isFinished) {
    isFinished = await runTransferRound(context);
  }
}
