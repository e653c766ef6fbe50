import type { Clock } from '../../platform/clock';
import type { FileSystem } from '../../platform/fileSystem';
import { createTaskQueue } from '../../platform/taskQueue';
import { createTimeSlicer } from '../../platform/timeSlicer';
import { FIRST_BLOCK_CURSOR, readBlocks, type BlockFile } from '../blocks/blockReader';
import { concatBytes } from '../blocks/concatBytes';
import type { SampleStore } from '../samples/types';
import { canContinueSnapshot, type LotInputs } from './lotInputs';
import type { MergeSnapshot } from './mergeSnapshot';
import {
  decodeSnapshot,
  encodeStateBlocks,
  encodeTileBlocks,
  type ReadPayload,
} from './snapshotCodec';

const CHUNK_BYTE_COUNT = 128 * 1024;
const APPEND_TILE_COUNT = 4;

type ProgressListener = (progressRatio: number) => void;

/** One saved merge per lot. The sample files can reproduce it, so a failure loses nothing. */
export interface GridCache {
  /** Resolves to null when the cache is missing, damaged or not valid for `inputs`. */
  loadSnapshot(inputs: LotInputs, onProgress: ProgressListener): Promise<MergeSnapshot | null>;
  /** Never rejects. A failure keeps the previous snapshot. */
  saveSnapshot(lotId: string, snapshot: MergeSnapshot): Promise<void>;
  removeSnapshot(lotId: string): Promise<void>;
  waitUntilIdle(): Promise<void>;
}

interface GridCacheOptions {
  clock: Clock;
  fileSystem: FileSystem;
  accountDirectory: string;
  sampleStore: SampleStore;
}

export function getGridCachePath(accountDirectory: string, lotId: string): string {
  return `${accountDirectory}/grids/${lotId}.bin`;
}

function createPayloadReader(
  file: BlockFile,
  clock: Clock,
  onProgress: ProgressListener,
): ReadPayload {
  const yieldWhenDue = createTimeSlicer(clock);
  let cursor = FIRST_BLOCK_CURSOR;
  let payloads: Uint8Array[] = [];
  return async () => {
    await yieldWhenDue();
    if (payloads.length === 0) {
      onProgress(cursor.byteOffset / file.byteCount);
      ({ payloads, nextCursor: cursor } = await readBlocks(file, cursor, CHUNK_BYTE_COUNT));
    }
    const payload = payloads.shift();
    if (payload === undefined || cursor.damagedBlockCount > 0) {
      throw new Error(`file ${file.path} has a missing or damaged block`);
    }
    return payload;
  };
}

export function createGridCache(options: GridCacheOptions): GridCache {
  const { clock, fileSystem, accountDirectory, sampleStore } = options;
  const temporaryPath = `${accountDirectory}/grids/pending.tmp`;
  const enqueueTask = createTaskQueue();

  async function hasValidCursors({ sourcePositionsById }: MergeSnapshot): Promise<boolean> {
    const results = await Promise.all(
      Object.entries(sourcePositionsById).map(([sessionId, { cursor }]) =>
        sampleStore.isCursorValid(sessionId, cursor),
      ),
    );
    return results.every(Boolean);
  }

  async function readSnapshot(
    inputs: LotInputs,
    onProgress: ProgressListener,
  ): Promise<MergeSnapshot | null> {
    const path = getGridCachePath(accountDirectory, inputs.lot.id);
    const byteCount = await fileSystem.getFileSize(path);
    if (!byteCount) {
      return null;
    }
    const readPayload = createPayloadReader({ fileSystem, path, byteCount }, clock, onProgress);
    const snapshot = await decodeSnapshot(readPayload, inputs);
    const isValid =
      snapshot !== null &&
      canContinueSnapshot(snapshot, inputs) &&
      (await hasValidCursors(snapshot));
    return isValid ? snapshot : null;
  }

  async function writeSnapshot(lotId: string, snapshot: MergeSnapshot): Promise<void> {
    // A snapshot with samples that a kill removes would be invalid.
    for (const sessionId of Object.keys(snapshot.sourcePositionsById)) {
      await sampleStore.openWriter(sessionId).flushSamples();
    }
    const yieldWhenDue = createTimeSlicer(clock);
    const tiles = snapshot.accumulator.grid.listTiles();
    await fileSystem.removePath(temporaryPath);
    try {
      await fileSystem.appendBytes(temporaryPath, concatBytes(encodeStateBlocks(snapshot)));
      for (let index = 0; index < tiles.length; index += APPEND_TILE_COUNT) {
        const blocks = tiles.slice(index, index + APPEND_TILE_COUNT).flatMap(encodeTileBlocks);
        await fileSystem.appendBytes(temporaryPath, concatBytes(blocks));
        await yieldWhenDue();
      }
      await fileSystem.moveFile(temporaryPath, getGridCachePath(accountDirectory, lotId));
    } finally {
      await fileSystem.removePath(temporaryPath);
    }
  }

  return {
    loadSnapshot: (inputs, onProgress) =>
      enqueueTask(() => readSnapshot(inputs, onProgress)).catch(() => null),
    saveSnapshot: (lotId, snapshot) =>
      enqueueTask(() => writeSnapshot(lotId, snapshot)).catch(() => undefined),
    removeSnapshot: lotId =>
      enqueueTask(() => fileSystem.removePath(getGridCachePath(accountDirectory, lotId))),
    waitUntilIdle: () => enqueueTask(() => Promise.resolve()),
  };
}
