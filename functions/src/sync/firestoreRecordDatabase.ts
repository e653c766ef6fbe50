import { setTimeout } from 'node:timers/promises';
import {
  GrpcStatus,
  type DocumentReference,
  type DocumentSnapshot,
} from 'firebase-admin/firestore';
import { formatRecordKey } from '../../../src/domain/recordKey';
import { HttpError } from '../http/HttpError';
import type { Commit, RecordDatabase, StoredRecord } from './types';

const MAX_IN_FILTER_VALUE_COUNT = 30;
const MAX_COMMIT_ATTEMPT_COUNT = 30;
const RETRY_DELAY_STEP_MS = 100;
const CONTENTION_CODES = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ABORTED,
];

function isContentionError(error: unknown): boolean {
  return (
    error instanceof Error && 'code' in error && CONTENTION_CODES.some(code => code === error.code)
  );
}

function readRecords(snapshots: DocumentSnapshot[]): StoredRecord[] {
  return snapshots.filter(({ exists }) => exists).map(snapshot => snapshot.data() as StoredRecord);
}

export function createFirestoreRecordDatabase(userDocument: DocumentReference): RecordDatabase {
  const { firestore } = userDocument;
  const records = userDocument.collection('records');
  const obsoleteFiles = userDocument.collection('obsoleteFiles');
  const sequenceGaps = userDocument.collection('sequenceGaps');
  const headDocument = userDocument.collection('sync').doc('head');

  /**
   * Every commit writes the head document, so one precondition detects any concurrent commit.
   * Transactions would each take a read lock on it and then abort one another.
   */
  async function tryCommit({ updateTime }: DocumentSnapshot, commit: Commit): Promise<boolean> {
    const batch = firestore.batch();
    const head = { lastSequence: commit.lastSequence };
    if (updateTime === undefined) {
      batch.create(headDocument, head);
    } else {
      batch.update(headDocument, head, { lastUpdateTime: updateTime });
    }
    commit.records.forEach(record => batch.set(records.doc(formatRecordKey(record)), record));
    commit.obsoleteFileIds.forEach(fileId => batch.set(obsoleteFiles.doc(fileId), {}));
    if (commit.sequenceGap !== undefined) {
      batch.create(sequenceGaps.doc(), commit.sequenceGap);
    }
    try {
      await batch.commit();
      return true;
    } catch (error) {
      if (isContentionError(error)) {
        return false;
      }
      throw error;
    }
  }

  return {
    async getFeedEnd() {
      const headSnapshot = await headDocument.get();
      return {
        epoch: headSnapshot.get('epoch') ?? 0,
        cursor: headSnapshot.get('lastSequence') ?? 0,
      };
    },
    async setEpoch(epoch) {
      await headDocument.set({ epoch }, { merge: true });
    },
    async isInSequenceGap(sequence) {
      const { docs } = await sequenceGaps.orderBy('lastSequence').startAt(sequence).limit(1).get();
      return docs.some(gap => gap.get('firstSequence') <= sequence);
    },
    async getRecords(keys) {
      const documents = keys.map(key => records.doc(key));
      return documents.length === 0 ? [] : readRecords(await firestore.getAll(...documents));
    },
    async listChildRecords(parentKeys) {
      const queries = [];
      for (let index = 0; index < parentKeys.length; index += MAX_IN_FILTER_VALUE_COUNT) {
        const filterValues = parentKeys.slice(index, index + MAX_IN_FILTER_VALUE_COUNT);
        queries.push(records.where('parentKey', 'in', filterValues).get());
      }
      return (await Promise.all(queries)).flatMap(({ docs }) => readRecords(docs));
    },
    async listChangedRecords(afterSequence, maxCount) {
      const { docs } = await records
        .orderBy('sequence')
        .startAfter(afterSequence)
        .limit(maxCount)
        .get();
      return readRecords(docs);
    },
    async commitRecords(prepareCommit) {
      for (let attemptNumber = 1; attemptNumber <= MAX_COMMIT_ATTEMPT_COUNT; attemptNumber++) {
        const headSnapshot = await headDocument.get();
        const commit = await prepareCommit(headSnapshot.get('lastSequence') ?? 0);
        if (commit.records.length === 0 || (await tryCommit(headSnapshot, commit))) {
          return commit;
        }
        await setTimeout(Math.random() * attemptNumber * RETRY_DELAY_STEP_MS);
      }
      throw new HttpError(
        'rateLimited',
        `commit failed ${MAX_COMMIT_ATTEMPT_COUNT} times due to contention`,
      );
    },
    async listObsoleteFileIds() {
      return (await obsoleteFiles.get()).docs.map(({ id }) => id);
    },
    async removeObsoleteFileId(fileId) {
      await obsoleteFiles.doc(fileId).delete();
    },
  };
}
