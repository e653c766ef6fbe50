import type { Sample } from '../../domain/sample';
import type { FileSystem } from '../../platform/fileSystem';
import { createTaskQueue } from '../../platform/taskQueue';
import { encodeBlock } from '../blocks/blockFormat';
import { concatBytes } from '../blocks/concatBytes';
import { encodeSamples, MAX_BLOCK_SAMPLE_COUNT } from './encodeSamples';
import type { SampleWriter } from './types';

/** Bounds the time for which encoding blocks the thread. */
const MAX_APPEND_SAMPLE_COUNT = 1000;

/** The samples that are not yet completely in the file. */
export interface WriteBuffer {
  samples: Sample[];
  /** The offset at which `samples` will start. Null before the first append: the file size. */
  byteOffset: number | null;
}

/** Serializes all changes to one sample file. */
export interface SampleFileWriter extends SampleWriter {
  buffer: Readonly<WriteBuffer>;
  appendBytes(bytes: Uint8Array): Promise<void>;
  removeFile(): Promise<void>;
}

function encodeBlocks(samples: Sample[]): Uint8Array {
  const blocks: Uint8Array[] = [];
  for (let index = 0; index < samples.length; index += MAX_BLOCK_SAMPLE_COUNT) {
    blocks.push(encodeBlock(encodeSamples(samples.slice(index, index + MAX_BLOCK_SAMPLE_COUNT))));
  }
  return concatBytes(blocks);
}

export function createSampleFileWriter(fileSystem: FileSystem, path: string): SampleFileWriter {
  const enqueueTask = createTaskQueue();
  const buffer: WriteBuffer = { samples: [], byteOffset: null };
  let pendingAppend: { bytes: Uint8Array; byteOffset: number; sampleCount: number } | null = null;

  /** A file cannot be truncated, so the retry of a failed append writes only its missing bytes. */
  async function appendBlocks(): Promise<void> {
    const fileSize = (await fileSystem.getFileSize(path)) ?? 0;
    if (pendingAppend === null) {
      const samples = buffer.samples.slice(0, MAX_APPEND_SAMPLE_COUNT);
      pendingAppend = {
        bytes: encodeBlocks(samples),
        byteOffset: fileSize,
        sampleCount: samples.length,
      };
      buffer.byteOffset = fileSize;
    }
    const { bytes, byteOffset, sampleCount } = pendingAppend;
    await fileSystem.appendBytes(path, bytes.subarray(fileSize - byteOffset));
    pendingAppend = null;
    buffer.samples.splice(0, sampleCount);
    buffer.byteOffset = byteOffset + bytes.length;
  }

  async function flushBuffer(): Promise<void> {
    // Samples that arrive during the flush do not prolong it.
    const maxAppendCount =
      Math.ceil(buffer.samples.length / MAX_APPEND_SAMPLE_COUNT) + (pendingAppend ? 1 : 0);
    for (let index = 0; index < maxAppendCount && buffer.samples.length > 0; index++) {
      await appendBlocks();
    }
  }

  return {
    buffer,
    appendSample(sample) {
      buffer.samples.push(sample);
    },
    flushSamples: () => enqueueTask(flushBuffer),
    appendBytes: bytes => enqueueTask(() => fileSystem.appendBytes(path, bytes)),
    removeFile: () => enqueueTask(() => fileSystem.removePath(path)),
  };
}
