import {
  ASPHALT_LOT_OVERRIDES,
  createRectangleBoundary,
  LANE_LOT_OVERRIDES,
} from '../../../dev/fixtures/recordFixtures';
import {
  generateLotPasses,
  generatePasses,
  seedSession,
} from '../../../dev/fixtures/sessionFixtures';
import { CompactionHarness, waitUntilIdle } from '../../../test/support/CompactionHarness';
import { getSampleFilePath } from '../samples/sampleStore';

const PASSES = [
  { stiffness: 40, tempC: 140 },
  { stiffness: 900, tempC: 120, endM: 7 },
];

async function createCachedLot(lotOverrides) {
  const harness = new CompactionHarness(lotOverrides);
  const session = await seedSession(
    harness.storage,
    harness.lot,
    generateLotPasses(harness.lot, PASSES),
  );
  const samplePath = getSampleFilePath(harness.storage.accountDirectory, session.id);
  return { harness, session, samplePath, expectedResult: await harness.loadResult() };
}

async function truncateFile(fileSystem, path, removedByteCount) {
  const bytes = fileSystem.getContent(path).slice(0, -removedByteCount);
  await fileSystem.removePath(path);
  await fileSystem.appendBytes(path, bytes);
}

it.each([
  ['an area lot', { ...ASPHALT_LOT_OVERRIDES, boundary: createRectangleBoundary(30, 100) }],
  ['a lane lot', { ...LANE_LOT_OVERRIDES, laneWidthM: 3 }],
])('reopens %s without reading a sample', async (_name, lotOverrides) => {
  const { harness, expectedResult } = await createCachedLot(lotOverrides);
  await harness.restartStorage();
  const getReadCount = harness.trackSampleReads();
  expect(await harness.loadResult()).toEqual(expectedResult);
  expect(getReadCount()).toBe(0);
});

it('reads only the samples after the last save when a recording was killed', async () => {
  const harness = new CompactionHarness();
  const samples = generatePasses(harness.lot, [{}, {}, {}]);
  const writer = harness.startLiveSession();
  samples.slice(0, 200).forEach(writer.appendSample);
  await harness.advanceTime(200);
  samples.slice(200).forEach(writer.appendSample);
  await writer.flushSamples();
  await harness.restartStorage();
  const getReadCount = harness.trackSampleReads();
  expect((await harness.loadResult()).summary.cellCountByPassCount).toEqual({ 3: 120 });
  expect(getReadCount()).toBe(samples.length - 200);
});

describe('the grid is rebuilt', () => {
  it.each([0, 0.2, 0.5, 0.99])('when the cache is corrupt at %d of its length', async ratio => {
    const { harness, expectedResult } = await createCachedLot();
    await harness.restartStorage(fileSystem => {
      const bytes = fileSystem.getContent(harness.cachePath);
      bytes[Math.floor(ratio * bytes.length)] ^= 1;
    });
    expect(await harness.loadResult()).toEqual(expectedResult);
  });

  it('when the cache is truncated', async () => {
    const { harness, expectedResult } = await createCachedLot();
    await harness.restartStorage(fileSystem => truncateFile(fileSystem, harness.cachePath, 1));
    expect(await harness.loadResult()).toEqual(expectedResult);
  });

  it('when a sample file lost its end, and the summary reports the loss', async () => {
    const { harness, samplePath, expectedResult } = await createCachedLot();
    await harness.restartStorage(fileSystem => truncateFile(fileSystem, samplePath, 3));
    const { summary } = await harness.loadResult();
    expect(summary.sampleCount).toBeLessThan(expectedResult.summary.sampleCount);
    expect(summary.sessions[0].damagedBlockCount).toBe(1);
  });

  it('when the drum width of a session changed', async () => {
    const { harness, session } = await createCachedLot();
    await harness.restartStorage();
    const machineSettings = { ...session.machineSettings, drumWidthM: 0.5 };
    harness.storage.repository.updateRecord('sessions', session.id, { machineSettings });
    expect((await harness.loadResult()).summary.coveredCellCount).toBe(160);
  });
});

it('loads the lot and leaves no partial file when the disk is full', async () => {
  const { harness, samplePath } = await createCachedLot();
  await waitUntilIdle();
  harness.platform.fileSystem.freeByteCount = 100;
  expect((await harness.rebuildResult()).summary.coveredCellCount).toBe(480);
  await waitUntilIdle();
  expect(harness.platform.fileSystem.listFilePaths()).toEqual([samplePath]);
});
