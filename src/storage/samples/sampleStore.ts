import type { FileSystem } from '../../platform/fileSystem';
import { createEmitter } from '../../platform/subscription';
import {
  FIRST_BLOCK_CURSOR,
  isBlockCursorValid,
  readBlocks,
  type BlockFile,
} from '../blocks/blockReader';
import { decodeSamples, encodeSamples } from './sampleCodec';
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
  const samples = decodeSamples(payloads);
  const nextCursor = { block, sampleOffset: Math.max(0, cursor.sampleOffset - samples.length) };
  if (payloads.length > 0 && samples.length <= cursor.sampleOffset) {
    return readFileSamples(file, nextCursor, isFileComplete);
  }
  const isTailDamaged = tail === 'damaged' || (tail === 'incomplete' && isFileComplete);
  return {
    samples: samples.slice(cursor.sampleOffset),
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
    if (batch.samples.length > 0) {
      return batch;
    }
    if (byteOffset !== null && byteOffset !== file.byteCount) {
      return readSamples(sessionId, batch.nextCursor);
    }
    // Encoding quantizes the buffered samples, so that the live grid equals a rebuild.
    const bufferedSamples = decodeSamples([encodeSamples(samples.slice(sampleOffset))]);
    const nextCursor = { block, sampleOffset: sampleOffset + bufferedSamples.length };
    return { ...batch, samples: bufferedSamples, nextCursor };
  }

  function openReader(sessionId: string): SampleReader {
    let batch: SampleBatch = { samples: [], nextCursor: FIRST_SAMPLE_CURSOR, damagedBlockCount: 0 };
    return {
      async readBatch() {
        const file = await getFile(sessionId);
        batch = await readFileSamples(file, batch.nextCursor, isLocalSession(sessionId));
        return batch.samples.length > 0 ? batch.samples : null;
      },
      getDamagedBlockCount: () => batch.damagedBlockCount,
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
        (await readSamples(sessionId, previousCursor)).samples.length > 0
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
