import { createSampleTable, listSamples, sliceTable } from '../../domain/sampleTable';
import type { FileSystem } from '../../platform/fileSystem';
import { createEmitter } from '../../platform/subscription';
import {
  FIRST_BLOCK_CURSOR,
  isBlockCursorValid,
  readBlocks,
  type BlockFile,
} from '../blocks/blockReader';
import { decodeSamples } from './decodeSamples';
import { createSampleFileWriter, type SampleFileWriter } from './sampleFileWriter';
import type { SampleBatch, SampleCursor, SampleReader, SampleStore } from './types';

/** Small, because a merge holds the first batch of every session of a lot in memory. */
const FIRST_CHUNK_BYTE_COUNT = 4 * 1024;
const CHUNK_BYTE_COUNT = 16 * 1024;

export const FIRST_SAMPLE_CURSOR: SampleCursor = { block: FIRST_BLOCK_CURSOR, sampleOffset: 0 };

interface SampleStoreOptions {
  fileSystem: FileSystem;
  accountDirectory: string;
  /** Whether this installation records the session, so that no download completes its file. */
  isLocalSession(sessionId: string): boolean;
}

export function getSampleFilePath(accountDirectory: string, sessionId: string): string {
  return `${accountDirectory}/samples/${sessionId}.bin`;
}

async function readFileSamples(
  file: BlockFile,
  cursor: SampleCursor,
  isFileComplete: boolean,
): Promise<SampleBatch> {
  const chunkByteCount = cursor.block.byteOffset === 0 ? FIRST_CHUNK_BYTE_COUNT : CHUNK_BYTE_COUNT;
  const {
    payloads,
    nextCursor: block,
    tail,
  } = await readBlocks(file, cursor.block, chunkByteCount);
  const table = decodeSamples(payloads);
  const nextCursor = { block, sampleOffset: Math.max(0, cursor.sampleOffset - table.sampleCount) };
  if (payloads.length > 0 && table.sampleCount <= cursor.sampleOffset) {
    return readFileSamples(file, nextCursor, isFileComplete);
  }
  const isTailDamaged = tail === 'damaged' || (tail === 'incomplete' && isFileComplete);
  return {
    table: cursor.sampleOffset === 0 ? table : sliceTable(table, cursor.sampleOffset),
    nextCursor,
    damagedBlockCount: block.damagedBlockCount + (isTailDamaged ? 1 : 0),
  };
}

export function createSampleStore(options: SampleStoreOptions): SampleStore {
  const { fileSystem, accountDirectory, isLocalSession } = options;
  const writersBySessionId = new Map<string, SampleFileWriter>();
  const downloadEmitter = createEmitter<string>();

  function getPath(sessionId: string): string {
    return getSampleFilePath(accountDirectory, sessionId);
  }

  function openWriter(sessionId: string): SampleFileWriter {
    const writer =
      writersBySessionId.get(sessionId) ?? createSampleFileWriter(fileSystem, getPath(sessionId));
    writersBySessionId.set(sessionId, writer);
    return writer;
  }

  async function getByteCount(sessionId: string): Promise<number> {
    return (await fileSystem.getFileSize(getPath(sessionId))) ?? 0;
  }

  /** Excludes the bytes of an append that is in progress or awaits its retry. */
  async function getFile(sessionId: string): Promise<BlockFile> {
    const { buffer } = openWriter(sessionId);
    const byteCount = buffer.byteOffset ?? (await getByteCount(sessionId));
    // The first append can start while the size is read.
    return { fileSystem, path: getPath(sessionId), byteCount: buffer.byteOffset ?? byteCount };
  }

  async function readSamples(sessionId: string, cursor: SampleCursor): Promise<SampleBatch> {
    const file = await getFile(sessionId);
    const batch = await readFileSamples(file, cursor, isLocalSession(sessionId));
    const { samples, byteOffset } = openWriter(sessionId).buffer;
    const { block, sampleOffset } = batch.nextCursor;
    if (batch.table.sampleCount > 0) {
      return batch;
    }
    if (byteOffset !== null && byteOffset !== file.byteCount) {
      return readSamples(sessionId, batch.nextCursor);
    }
    const table = createSampleTable(samples.slice(sampleOffset));
    const nextCursor = { block, sampleOffset: sampleOffset + table.sampleCount };
    return { ...batch, table, nextCursor };
  }

  function openReader(sessionId: string): SampleReader {
    let cursor = FIRST_SAMPLE_CURSOR;
    let damagedBlockCount = 0;
    return {
      async readBatch() {
        const file = await getFile(sessionId);
        const batch = await readFileSamples(file, cursor, isLocalSession(sessionId));
        ({ nextCursor: cursor, damagedBlockCount } = batch);
        return batch.table.sampleCount > 0 ? listSamples(batch.table) : null;
      },
      getDamagedBlockCount: () => damagedBlockCount,
    };
  }

  return {
    openWriter,
    openReader,
    readSamples,
    async isCursorValid(sessionId, cursor) {
      if (!(await isBlockCursorValid(await getFile(sessionId), cursor.block))) {
        return false;
      }
      const previousCursor = { ...cursor, sampleOffset: cursor.sampleOffset - 1 };
      return (
        cursor.sampleOffset === 0 ||
        (await readSamples(sessionId, previousCursor)).table.sampleCount > 0
      );
    },
    getByteCount,
    readFileBytes: (sessionId, byteOffset, byteCount) =>
      fileSystem.readBytes(getPath(sessionId), byteOffset, byteCount),
    appendDownloadedBytes: (sessionId, bytes) =>
      openWriter(sessionId)
        .appendBytes(bytes)
        .finally(() => downloadEmitter.emitEvent(sessionId)),
    watchDownloads: downloadEmitter.addListener,
    async removeSession(sessionId) {
      await openWriter(sessionId).removeFile();
      writersBySessionId.delete(sessionId);
    },
  };
}
