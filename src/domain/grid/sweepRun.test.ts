import fc from 'fast-check';
import { generatePasses } from '../../../dev/fixtures/sessionFixtures';
import { accumulateSessions, generateTrack, TRACK_LOT } from '../../../dev/fixtures/trackFixtures';
import { extractResult } from '../../../test/support/CompactionHarness';

const SEED = 20270512;
const STRAIGHT = [{ distanceM: 20.1 }];
const THREE_PASSES = [{ distanceM: 20.1 }, { distanceM: -20.2 }, { distanceM: 20.2 }];
const MISSING_FIELDS = [{}, { headingDeg: null }, { gear: null }, { headingDeg: null, gear: null }];

function sweepSamples(samples, sessionOptions = {}) {
  return accumulateSessions(TRACK_LOT, { samples, ...sessionOptions });
}

function countPasses(samples, machineSettings) {
  return sweepSamples(samples, machineSettings).summary.cellCountByPassCount;
}

function overrideFields(samples, fields, startIndex = 0, endIndex = Infinity) {
  return samples.map((sample, index) =>
    index >= startIndex && index < endIndex ? { ...sample, ...fields } : sample,
  );
}

function createNoise(amplitudeM) {
  const errorArbitrary = fc
    .noBias(fc.integer({ min: -100, max: 100 }))
    .map(value => (value * amplitudeM) / 100);
  const errors = fc.sample(fc.record({ x: errorArbitrary, y: errorArbitrary }), {
    seed: SEED,
    numRuns: 2000,
  });
  return sampleIndex => errors[sampleIndex];
}

function expectCellCountNear(cellCount, expectedCount, tolerance = 0.06) {
  expect(Math.abs(cellCount / expectedCount - 1)).toBeLessThan(tolerance);
}

describe('covered cells', () => {
  it.each([17, 37, 90, 128, 205, 251, 333])('follow a bearing of %d°', bearingDeg => {
    const passCounts = countPasses(generateTrack(STRAIGHT, { bearingDeg }), { drumWidthM: 2.03 });
    expect(Object.keys(passCounts)).toEqual(['1']);
    expectCellCountNear(passCounts[1], 162);
  });

  it.each([100, 200, 1000, 3000])('have no holes at an interval of %d ms', intervalMs => {
    expect(countPasses(generateTrack(THREE_PASSES, { intervalMs }))).toEqual({ 3: 120 });
  });

  it('belong to only one of two adjacent strips', () => {
    const passes = [0, 1, 2].map(stripIndex => ({ stripIndex, endM: 20 }));
    expect(countPasses(generatePasses(TRACK_LOT, passes))).toEqual({ 1: 360 });
  });

  it('do not depend on whether the heading flips in reverse gear', () => {
    const samples = overrideFields(generateTrack(THREE_PASSES), { headingDeg: 0 });
    expect(countPasses(samples, { antennaOffsetM: 2 })).toEqual({ 3: 120 });
  });
});

describe.each(MISSING_FIELDS)('with the sample fields %j', fields => {
  it('keeps the drum ahead of the antenna in both gears', () => {
    const samples = overrideFields(generateTrack(THREE_PASSES), fields);
    const { grid, summary } = sweepSamples(samples, { antennaOffsetM: 2 });
    expect(summary.cellCountByPassCount).toEqual({ 3: 120 });
    expect(grid.getCoveredBounds()).toEqual({ minX: 49.5, maxX: 51, minY: 52, maxY: 72 });
  });

  it('counts one pass through a U-turn', () => {
    const legs = [{ distanceM: 10 }, { distanceM: 10, turnDeg: 180 }, { distanceM: 10 }];
    const passCounts = countPasses(overrideFields(generateTrack(legs), fields), {
      antennaOffsetM: 1,
    });
    expect(Object.keys(passCounts)).toEqual(['1']);
    expectCellCountNear(passCounts[1], 180);
  });

  it.each([0.05, 0.2])('counts one pass at 0.6 km/h with %d m of noise', amplitudeM => {
    const track = generateTrack(STRAIGHT, {
      bearingDeg: 37,
      speedKmh: 0.6,
      getPositionError: createNoise(amplitudeM),
    });
    const passCounts = countPasses(overrideFields(track, { ...fields, accuracyM: amplitudeM }));
    expect(Object.keys(passCounts)).toEqual(['1']);
    expectCellCountNear(passCounts[1], 120, 0.1);
  });
});

describe('antenna offset', () => {
  it('follows the gear when the first movement is in reverse', () => {
    const { grid } = sweepSamples(generateTrack([{ distanceM: -20.1 }]), { antennaOffsetM: 2 });
    expect(grid.getCoveredBounds()).toMatchObject({ minY: 32, maxY: 52 });
  });

  it.each([0, 30])('does not amplify direction noise on a track that turns by %d°', turnDeg => {
    const legs = THREE_PASSES.map(leg => ({ ...leg, turnDeg: Math.sign(leg.distanceM) * turnDeg }));
    const track = generateTrack(legs, { bearingDeg: 37, getPositionError: createNoise(0.025) });
    const { summary } = sweepSamples(overrideFields(track, { headingDeg: null }), {
      antennaOffsetM: 2,
    });
    expect(summary.passesMetPct).toBeGreaterThan(88);
  });

  it('changes sides when the driver corrects the gear', () => {
    const samples = overrideFields(generateTrack(STRAIGHT), { gear: 'reverse' }, 50);
    expect(sweepSamples(samples, { antennaOffsetM: 2 }).grid.getCoveredBounds().maxY).toBe(68);
  });

  it('ignores a gear that changes a second after the reversal', () => {
    const track = generateTrack(THREE_PASSES);
    const samples = track.map((sample, index) => ({
      ...sample,
      gear: track[Math.max(0, index - 10)].gear,
    }));
    expect(countPasses(samples, { antennaOffsetM: 2 })).toEqual({ 3: 120 });
  });
});

it('counts a pass on each lap of a circle, without a reversal', () => {
  const passCounts = countPasses(generateTrack([{ distanceM: 80, turnDeg: 720 }]));
  expectCellCountNear(passCounts[2], 240);
});

describe('a stationary machine', () => {
  it.each([0, 0.49, null])('covers nothing at a speed of %s', speedKmh => {
    const track = generateTrack(STRAIGHT, { getPositionError: createNoise(0.5) });
    expect(countPasses(overrideFields(track, { speedKmh }))).toEqual({});
  });

  it('counts no second pass when its position drifts back during a stop', () => {
    const track = generateTrack([{ distanceM: 10 }, { distanceM: -1 }, { distanceM: 11.1 }]);
    const samples = track
      .flatMap(sample =>
        sample.gear === 'reverse'
          ? Array(50).fill({ ...sample, gear: 'forward', speedKmh: 0 })
          : sample,
      )
      .map((sample, index) => ({ ...sample, timestampMs: track[0].timestampMs + index * 100 }));
    expect(countPasses(samples)).toEqual({ 1: 120 });
  });
});

describe('nothing is swept', () => {
  const track = generateTrack(STRAIGHT);

  function getMiddleCell(samples) {
    return sweepSamples(samples).grid.getCell(100, 120);
  }

  it('across a pause', () => {
    const resumedSamples = overrideFields(track.slice(80), { isSegmentStart: true }, 0, 1);
    expect(getMiddleCell([...track.slice(0, 65), ...resumedSamples])).toBeNull();
  });

  it('across a gap above 3 s', () => {
    expect(getMiddleCell([...track.slice(0, 60), ...track.slice(90)])).toBeNull();
  });

  it('across a jump that the speed does not explain', () => {
    const getPositionError = index => ({ x: 0, y: index < 65 ? 0 : 3 });
    expect(getMiddleCell(generateTrack(STRAIGHT, { getPositionError }))).toBeNull();
  });

  it('while the position is frozen', () => {
    const { lat, lng } = track[20];
    expect(getMiddleCell(overrideFields(track, { lat, lng }, 20, 120))).toBeNull();
  });
});

describe('one invalid sample', () => {
  it.each([3, 40, 5000])('leaves no hole when it is %d m off', errorM => {
    for (const outlierIndex of [70, 71, 72, 73]) {
      const getPositionError = index => ({ x: index === outlierIndex ? errorM : 0, y: 0 });
      expect(countPasses(generateTrack(STRAIGHT, { getPositionError }))).toEqual({ 1: 120 });
    }
  });

  it('leaves no hole when it has no speed', () => {
    const track = generateTrack(STRAIGHT, { intervalMs: 1000 });
    expect(countPasses(overrideFields(track, { speedKmh: null }, 7, 8))).toEqual({ 1: 120 });
  });

  it.each([0, 72])('at 0° N, 0° E and index %d changes no cell, extent or speed', index => {
    const track = generateTrack(STRAIGHT);
    const expected = sweepSamples(track);
    const { grid, summary } = sweepSamples(
      overrideFields(track, { lat: 0, lng: 0, speedKmh: 900 }, index, index + 1),
    );
    expect(summary.cellCountByPassCount).toEqual({ 1: 120 });
    expect(grid.getCoveredBounds()).toEqual(expected.grid.getCoveredBounds());
    expect(summary.speedKmh).toEqual(expected.summary.speedKmh);
  });
});

it.each([1, 2, 7])(
  'gives the same result in runs of %d samples as in whole runs',
  maxRunSampleCount => {
    const legs = THREE_PASSES.map(leg => ({ ...leg, turnDeg: 70 }));
    const track = generateTrack(legs, { bearingDeg: 37, getPositionError: createNoise(0.1) });
    const samples = [
      [{ speedKmh: 0 }, 50, 60],
      [{ lat: null }, 100, 140],
      [{ isSegmentStart: true }, 200, 201],
      [{ headingDeg: null }, 250, 400],
    ].reduce((result, override) => overrideFields(result, ...override), track);
    expect(extractResult(sweepSamples(samples, { antennaOffsetM: 2, maxRunSampleCount }))).toEqual(
      extractResult(sweepSamples(samples, { antennaOffsetM: 2 })),
    );
  },
);
