import fc from 'fast-check';
import { createRectangleBoundary } from '../../../dev/fixtures/recordFixtures';
import { BASE_SAMPLE, generatePasses, seedSession } from '../../../dev/fixtures/sessionFixtures';
import { generateTrack, TRACK_LOT } from '../../../dev/fixtures/trackFixtures';
import {
  CompactionHarness,
  extractResult,
  getSummary,
  waitUntilIdle,
} from '../../../test/support/CompactionHarness';
import { SampleMerger } from './SampleMerger';

const SEED = 20270512;
const LATER = { startMs: BASE_SAMPLE.timestampMs + 3_600_000 };

function trackStatuses(handle) {
  const statuses = new Set();
  handle.store.subscribe(state => statuses.add(state.status));
  return statuses;
}

describe('several rollers', () => {
  it('merge in time order when the earlier samples arrive last, without a loading state', async () => {
    const harness = new CompactionHarness();
    await seedSession(
      harness.storage,
      harness.lot,
      generatePasses(harness.lot, [{ stiffness: 50 }], LATER),
    );
    const handle = harness.openLot();
    await waitUntilIdle();
    const statuses = trackStatuses(handle);
    await harness.startRemoteSession()(generatePasses(harness.lot, [{ stiffness: 40 }]));
    await waitUntilIdle();
    expect(getSummary(handle).stiffnessChangePct.mean).toBe(25);
    expect(statuses).toEqual(new Set(['ready']));
  });

  it('each count a pass when one follows the other within 2 s', async () => {
    const harness = new CompactionHarness();
    for (const delayMs of [0, 1000]) {
      const startMs = BASE_SAMPLE.timestampMs + delayMs;
      await seedSession(
        harness.storage,
        harness.lot,
        generatePasses(harness.lot, [{}], { startMs }),
      );
    }
    expect((await harness.loadResult()).summary.cellCountByPassCount).toEqual({ 2: 120 });
  });

  it('do not cause a rebuild with each late download', async () => {
    const harness = new CompactionHarness({ boundary: createRectangleBoundary(6, 500) });
    const samples = generatePasses(harness.lot, [{}]);
    const writer = harness.startLiveSession();
    const downloadSamples = harness.startRemoteSession();
    const getReadCount = harness.trackSampleReads();
    for (let index = 0; index < samples.length; index += 50) {
      samples.slice(index, index + 50).forEach(writer.appendSample);
      await writer.flushSamples();
      await harness.advanceTime(200);
      await downloadSamples(samples.slice(index, index + 50));
      await waitUntilIdle();
    }
    expect((await harness.loadResult()).summary.cellCountByPassCount).toEqual({ 2: 3000 });
    expect(getReadCount()).toBeLessThan(5 * samples.length);
  });
});

it('takes one snapshot for all sessions whose samples have not arrived', async () => {
  const harness = new CompactionHarness();
  const [downloadSamples] = Array.from({ length: 50 }, (_, index) =>
    harness.startRemoteSession(`remote-${index}`),
  );
  await harness.loadResult();
  const snapshotSpy = jest.spyOn(SampleMerger.prototype, 'createSnapshot');
  await downloadSamples([BASE_SAMPLE]);
  await harness.loadResult();
  // The second one is the grid cache.
  expect(snapshotSpy).toHaveBeenCalledTimes(2);
  snapshotSpy.mockRestore();
});

it('gives the same result live, from its cache and from a rebuild, for any order of arrival', async () => {
  const legArbitrary = fc.record({
    distanceM: fc.integer({ min: -40, max: 40 }),
    turnDeg: fc.integer({ min: -120, max: 120 }),
  });
  const trackArbitrary = fc
    .tuple(
      fc.array(legArbitrary, { minLength: 2, maxLength: 5 }),
      fc.nat(359),
      fc.constantFrom(200, 1000),
    )
    .map(([legs, bearingDeg, intervalMs]) =>
      generateTrack(legs, { bearingDeg, intervalMs }).map((sample, index) => ({
        ...sample,
        stiffness: 45 + 20 * Math.sin(index + bearingDeg),
        tempC: 130 + 50 * Math.cos(index / 7),
        isSegmentStart: index % 97 === 0,
      })),
    );
  const arrivalArbitrary = fc.record({
    trackIndex: fc.nat(2),
    sampleCount: fc.nat(80),
    isFlushed: fc.boolean(),
    delayMs: fc.constantFrom(null, 200, 400_000),
  });

  async function checkArrivals(tracks, arrivals) {
    const harness = new CompactionHarness({
      ...TRACK_LOT,
      targetPasses: 2,
      targetTempMin: 100,
      targetTempMax: 160,
    });
    const writer = harness.startLiveSession();
    const sinks = [
      samples => samples.forEach(writer.appendSample),
      harness.startRemoteSession('a'),
      harness.startRemoteSession('z'),
    ];
    const handle = harness.openLot();
    const pendingTracks = tracks.map(track => [...track]);
    for (const { trackIndex, sampleCount, isFlushed, delayMs } of arrivals) {
      await sinks[trackIndex](pendingTracks[trackIndex].splice(0, sampleCount));
      await (isFlushed && writer.flushSamples());
      await (delayMs !== null && harness.advanceTime(delayMs));
    }
    await writer.flushSamples();
    await harness.advanceTime(200);
    const liveResult = extractResult(handle.store.getState().compaction);
    await harness.restartStorage();
    expect(await harness.loadResult()).toEqual(liveResult);
    expect(await harness.rebuildResult()).toEqual(liveResult);
  }

  await fc.assert(
    fc.asyncProperty(
      fc.tuple(trackArbitrary, trackArbitrary, trackArbitrary),
      fc.array(arrivalArbitrary, { minLength: 5, maxLength: 30 }),
      checkArrivals,
    ),
    { seed: SEED, numRuns: 40 },
  );
});
