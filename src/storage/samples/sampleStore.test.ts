import fc from 'fast-check';
import { deflateSync } from 'fflate';
import { FakeFileSystem } from '../../../dev/fakes/FakeFileSystem';
import { ASPHALT_LOT_OVERRIDES, seedLot } from '../../../dev/fixtures/recordFixtures';
import { BASE_SAMPLE } from '../../../dev/fixtures/sessionFixtures';
import { openTestStorage } from '../../../dev/fixtures/storageFixtures';
import { generateSimulatedSamples } from '../../../dev/simulator/seedSimulatedSession';
import { listSamples } from '../../domain/sampleTable';
import { BLOCK_MARKER, encodeBlock } from '../blocks/blockFormat';
import { concatBytes } from '../blocks/concatBytes';
import { encodeSamples } from './encodeSamples';
import { createSampleStore, FIRST_SAMPLE_CURSOR, getSampleFilePath } from './sampleStore';

const SEED = 20270512;
const SESSION_ID = 'session';
const PATH = getSampleFilePath('account', SESSION_ID);
const [FIRST, SECOND, THIRD] = [0, 5, 10].map(startIndex => createSamples(startIndex, 5));
const BLOCKS = [FIRST, SECOND, THIRD].map(samples => encodeBlock(encodeSamples(samples)));

function createSamples(startIndex, sampleCount) {
  return Array.from({ length: sampleCount }, (_, index) => ({
    ...BASE_SAMPLE,
    timestampMs: BASE_SAMPLE.timestampMs + (startIndex + index) * 100,
  }));
}

async function openStore(fileParts = [], { isLocal = true } = {}) {
  const fileSystem = new FakeFileSystem();
  for (const part of fileParts) {
    await fileSystem.appendBytes(PATH, part);
  }
  const store = createSampleStore({
    fileSystem,
    accountDirectory: 'account',
    isLocalSession: () => isLocal,
  });
  return { fileSystem, store };
}

function writeSamples(store, samples) {
  const writer = store.openWriter(SESSION_ID);
  samples.forEach(sample => writer.appendSample(sample));
  return writer.flushSamples();
}

async function readSession(store) {
  const reader = store.openReader(SESSION_ID);
  const samples = [];
  for (let batch = await reader.readBatch(); batch; batch = await reader.readBatch()) {
    samples.push(...batch);
  }
  return { samples, damagedBlockCount: reader.getDamagedBlockCount() };
}

it('reads a missing file as an empty session', async () => {
  const { store } = await openStore();
  expect(await readSession(store)).toEqual({ samples: [], damagedBlockCount: 0 });
});

it('reads a session that spans many chunks', async () => {
  const { store } = await openStore();
  const samples = createSamples(0, 9001);
  await writeSamples(store, samples);
  expect(await readSession(store)).toEqual({ samples, damagedBlockCount: 0 });
});

it('writes each sample once when flushes overlap', async () => {
  const { store } = await openStore();
  await Promise.all([FIRST, SECOND, THIRD].map(samples => writeSamples(store, samples)));
  expect((await readSession(store)).samples).toEqual([...FIRST, ...SECOND, ...THIRD]);
});

describe('a simulated tandem roller with one block per second', () => {
  async function recordFile(samplesPerSecond) {
    const lot = seedLot(openTestStorage(), ASPHALT_LOT_OVERRIDES);
    const samples = generateSimulatedSamples(lot).filter(
      (_, index) => index % (10 / samplesPerSecond) === 0,
    );
    const { store, fileSystem } = await openStore();
    for (let index = 0; index < samples.length; index += samplesPerSecond) {
      await writeSamples(store, samples.slice(index, index + samplesPerSecond));
    }
    return { bytes: fileSystem.getContent(PATH), sampleCount: samples.length };
  }

  it.each([1, 10])('stores at most 40 bytes a sample at %d Hz', async samplesPerSecond => {
    const { bytes, sampleCount } = await recordFile(samplesPerSecond);
    expect(bytes.length / sampleCount).toBeLessThanOrEqual(40);
  });

  it.each([5, 10])('deflates to at most 20 bytes a sample at %d Hz', async samplesPerSecond => {
    const { bytes, sampleCount } = await recordFile(samplesPerSecond);
    expect(deflateSync(bytes).length / sampleCount).toBeLessThanOrEqual(20);
  });
});

describe('damaged track files', () => {
  it('lose only the block that has a corrupt byte, and report it', async () => {
    for (let offset = 0; offset < BLOCKS[1].length; offset++) {
      const corruptBlock = BLOCKS[1].map((byte, index) => (index === offset ? byte ^ 0x10 : byte));
      const { store } = await openStore([BLOCKS[0], corruptBlock, BLOCKS[2]]);
      expect(await readSession(store)).toEqual({
        samples: [...FIRST, ...THIRD],
        damagedBlockCount: 1,
      });
    }
  });

  it('report a last block that is cut at any offset', async () => {
    for (let byteCount = 1; byteCount < BLOCKS[1].length; byteCount++) {
      const { store } = await openStore([BLOCKS[0], BLOCKS[1].subarray(0, byteCount)]);
      expect(await readSession(store)).toEqual({ samples: FIRST, damagedBlockCount: 1 });
    }
  });

  it('keep appends after a cut block readable', async () => {
    for (let byteCount = 1; byteCount < BLOCKS[1].length; byteCount++) {
      const { store } = await openStore([BLOCKS[0], BLOCKS[1].subarray(0, byteCount)]);
      await writeSamples(store, [THIRD[0]]);
      expect(await readSession(store)).toEqual({
        samples: [...FIRST, THIRD[0]],
        damagedBlockCount: 1,
      });
    }
  });

  it.each([16_350, 32_740, 100_000])('resynchronize after %d zero bytes', async byteCount => {
    const { store } = await openStore([BLOCKS[0], new Uint8Array(byteCount), BLOCKS[2]]);
    expect(await readSession(store)).toEqual({
      samples: [...FIRST, ...THIRD],
      damagedBlockCount: 1,
    });
  });

  it('yield an intact block after arbitrary bytes', async () => {
    const partArbitrary = fc.oneof(
      fc.uint8Array({ maxLength: 6000, size: 'max' }),
      fc.constant(Uint8Array.of(BLOCK_MARKER, 1)),
      fc.uint8Array({ maxLength: 300, size: 'max' }).map(encodeBlock),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(partArbitrary), async parts => {
        const { store } = await openStore([...parts, BLOCKS[0]]);
        expect((await readSession(store)).samples.slice(-FIRST.length)).toEqual(FIRST);
      }),
      { seed: SEED, numRuns: 50 },
    );
  });
});

it('reports no damage for any prefix of a download', async () => {
  const { store } = await openStore([], { isLocal: false });
  for (const byte of concatBytes(BLOCKS)) {
    await store.appendDownloadedBytes(SESSION_ID, Uint8Array.of(byte));
    expect((await readSession(store)).damagedBlockCount).toBe(0);
  }
});

describe('a flush that fails part-way', () => {
  async function failFlush(writtenByteCount) {
    const { store, fileSystem } = await openStore([BLOCKS[0]]);
    fileSystem.freeByteCount = writtenByteCount;
    await expect(writeSamples(store, SECOND)).rejects.toThrow('ENOSPC');
    fileSystem.freeByteCount = Infinity;
    return store;
  }

  it('is not reported as damage', async () => {
    expect(await readSession(await failFlush(20))).toEqual({
      samples: FIRST,
      damagedBlockCount: 0,
    });
  });

  it('is completed by the next flush without loss or duplicates', async () => {
    for (let byteCount = 0; byteCount < BLOCKS[1].length; byteCount++) {
      const store = await failFlush(byteCount);
      await writeSamples(store, THIRD);
      expect(await readSession(store)).toEqual({
        samples: [...FIRST, ...SECOND, ...THIRD],
        damagedBlockCount: 0,
      });
    }
  });
});

it('yields each sample once to a cursor, however reads and flushes interleave', async () => {
  await fc.assert(
    fc.asyncProperty(fc.scheduler(), async scheduler => {
      const { store, fileSystem } = await openStore([BLOCKS[0]]);
      for (const name of ['getFileSize', 'readBytes', 'appendBytes']) {
        fileSystem[name] = scheduler.scheduleFunction(fileSystem[name].bind(fileSystem));
      }
      const samples = [];
      let cursor = FIRST_SAMPLE_CURSOR;
      for (const newSamples of [...[...SECOND, ...THIRD].map(sample => [sample]), [], []]) {
        writeSamples(store, newSamples);
        const batch = await scheduler.waitFor(store.readSamples(SESSION_ID, cursor));
        samples.push(...listSamples(batch.table));
        cursor = batch.nextCursor;
      }
      expect(samples).toEqual([...FIRST, ...SECOND, ...THIRD]);
    }),
    { seed: SEED, numRuns: 50 },
  );
});
