import {
  COMPACTOR_SETTINGS,
  createRectangleBoundary,
  getSitePosition,
  LANE_LOT_OVERRIDES,
} from '../../dev/fixtures/recordFixtures';
import { createNoiseGenerator } from '../../dev/simulator/noiseGenerator';
import {
  CELLS_PER_METRE,
  RecordingHarness,
  startPhoneRecording,
} from '../support/RecordingHarness';

const SQUARE_LOT = { boundary: createRectangleBoundary(60, 60) };

/** Five minutes at 1 Hz. The position drifts by several metres and jumps once a minute. */
function generateStationaryFixes(getSpeedKmh) {
  const generateNoise = createNoiseGenerator(7);
  let [eastM, northM] = [30, 30];
  return Array.from({ length: 300 }, (_, index) => {
    eastM += 0.4 * generateNoise();
    northM += (index % 60 === 30 ? 5 : 0.4) * generateNoise();
    const headingDeg = 180 + 180 * generateNoise();
    return {
      ...getSitePosition(eastM, northM),
      accuracyM: 4,
      headingDeg,
      speedKmh: getSpeedKmh(index),
    };
  });
}

function getNoisySpeedKmh(index) {
  return index % 15 < 3 ? 1.5 : 0.2;
}

test.each([
  ['a speed with spikes above 0.5 km/h', getNoisySpeedKmh],
  ['no speed', () => null],
  ['a speed of 0', () => 0],
])('a stationary phone that reports %s covers no cell', async (_, getSpeedKmh) => {
  const harness = await startPhoneRecording(SQUARE_LOT);

  for (const fix of generateStationaryFixes(getSpeedKmh)) {
    await harness.emitPhoneFixes(1, fix);
  }

  expect(await harness.stopRecording()).toMatchObject({ sampleCount: 300, coveredCellCount: 0 });
});

test('the speed spikes of a stationary phone add no lane distance', async () => {
  const harness = await startPhoneRecording(LANE_LOT_OVERRIDES);

  for (const fix of generateStationaryFixes(getNoisySpeedKmh)) {
    await harness.emitPhoneFixes(1, fix);
  }

  expect(harness.recorder.liveStore.getState().laneDistanceM).toBeCloseTo(0);
});

test('a stationary GNSS receiver whose speed spikes above 0.5 km/h covers no cell', async () => {
  const harness = new RecordingHarness(SQUARE_LOT);
  await harness.connectGnssReceiver();
  harness.connection.saveMachineSettings(COMPACTOR_SETTINGS);
  await harness.recorder.startRecording(harness.lot.id);

  for (const fix of generateStationaryFixes(getNoisySpeedKmh)) {
    await harness.advanceTime(1000);
    harness.sendEpoch(fix);
  }

  expect(await harness.stopRecording()).toMatchObject({ sampleCount: 300, coveredCellCount: 0 });
});

// An unknown speed is null on iOS and 0 on Android.
test.each([null, 0])('a phone at 2.7 km/h that reports the speed %s records', async speedKmh => {
  const harness = await startPhoneRecording(SQUARE_LOT);

  for (let distanceM = 0; distanceM <= 60; distanceM += 0.75) {
    const position = getSitePosition(30 - Math.abs(30 - distanceM), 0.75);
    await harness.emitPhoneFixes(1, { ...position, speedKmh, headingDeg: null });
  }

  const { cellCountByPassCount } = await harness.stopRecording();
  expect(cellCountByPassCount[2]).toBeGreaterThanOrEqual(25 * CELLS_PER_METRE);
});
