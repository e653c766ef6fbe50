import {
  ASPHALT_LOT_OVERRIDES,
  EARTHWORK_LOT_FIELDS,
  LANE_LOT_OVERRIDES,
} from '../../../dev/fixtures/recordFixtures';
import { generateLotPasses, generatePasses } from '../../../dev/fixtures/sessionFixtures';
import { accumulateSessions } from '../../../dev/fixtures/trackFixtures';

const AREA_LOT = EARTHWORK_LOT_FIELDS;
const ASPHALT_LOT = { ...AREA_LOT, ...ASPHALT_LOT_OVERRIDES };
const LANE_LOT = { ...AREA_LOT, ...LANE_LOT_OVERRIDES };

function summarizePasses(lot, passes, machineSettings = {}) {
  return accumulateSessions(lot, { samples: generatePasses(lot, passes), ...machineSettings })
    .summary;
}

function repeatToTarget(pass = {}) {
  return Array(AREA_LOT.targetPasses).fill(pass);
}

describe('compliance', () => {
  it('relates compliant cells to the covered cells and to all cells', () => {
    expect(summarizePasses(AREA_LOT, [...repeatToTarget(), { stripIndex: 1 }])).toMatchObject({
      cellCountByPassCount: { 1: 120, 3: 120 },
      coveredAreaM2: 60,
      compliancePct: 50,
      coveragePct: 50,
      lotCompliancePct: 25,
      passesMetPct: 50,
      stiffnessMetPct: 100,
      temperatureMetPct: null,
    });
  });

  it('is null for the covered cells of a lot without samples', () => {
    expect(summarizePasses(AREA_LOT, [])).toMatchObject({
      compliancePct: null,
      coveragePct: 0,
      lotCompliancePct: 0,
    });
  });

  it.each([0.07, 16.1, 45.3, 1234.56])(
    'accepts a stiffness that equals the target %d',
    stiffness => {
      const lot = { ...AREA_LOT, targetStiffness: stiffness };
      expect(summarizePasses(lot, repeatToTarget({ stiffness })).compliancePct).toBe(100);
    },
  );

  it('fails a target whose value was not measured', () => {
    expect(summarizePasses(ASPHALT_LOT, repeatToTarget({ stiffness: null }))).toMatchObject({
      compliancePct: 0,
      stiffnessMetPct: 0,
      temperatureMetPct: 0,
      stiffness: null,
      tempC: null,
    });
  });

  it('does not judge an excluded target', () => {
    const summary = summarizePasses(
      { ...AREA_LOT, targetStiffness: null },
      repeatToTarget({ stiffness: null }),
    );
    expect(summary).toMatchObject({ compliancePct: 100, stiffnessMetPct: null });
  });

  it('ignores cells outside the boundary', () => {
    const summary = summarizePasses(AREA_LOT, [{ startM: -10, endM: 30 }, { stripIndex: 5 }]);
    expect(summary.coveredCellCount).toBe(120);
  });
});

describe('statistics', () => {
  const passes = [
    { stiffness: 40 },
    { stripIndex: 1, stiffness: 60 },
    { stripIndex: 2, stiffness: 0 },
  ];

  it('of stiffness are over the cells with a value', () => {
    expect(summarizePasses(AREA_LOT, passes).stiffness).toEqual({ min: 40, mean: 50, max: 60 });
  });

  it('include the sample standard deviation', () => {
    expect(summarizePasses(AREA_LOT, passes).stiffnessStandardDeviation).toBeCloseTo(
      10 * Math.sqrt(240 / 239),
      9,
    );
  });

  it('of each pass number give its mean stiffness and area', () => {
    expect(
      summarizePasses(AREA_LOT, [...passes, { stiffness: 44, endM: 10 }]).passEvaluations,
    ).toEqual([
      { passNumber: 1, meanStiffness: 50, areaM2: 60 },
      { passNumber: 2, meanStiffness: 44, areaM2: 15 },
    ]);
  });

  it('of speed omit stationary samples and those outside the boundary', () => {
    const summary = summarizePasses(AREA_LOT, [
      { speedKmh: 3 },
      { speedKmh: 0.4 },
      { stripIndex: 5, speedKmh: 9 },
    ]);
    expect(summary.speedKmh).toEqual({ min: 3, mean: 3, max: 3 });
  });

  it('of frequency, amplitude and jump omit static mode', () => {
    const staticPass = { vibMode: 'static', frequencyHz: 0, amplitudeMm: 0, jumpPct: 0 };
    expect(summarizePasses(AREA_LOT, [{ jumpPct: 4 }, staticPass])).toMatchObject({
      frequencyHz: { min: 30 },
      amplitudeMm: { min: 1.2 },
      jumpPct: { min: 4 },
    });
  });

  it('of accuracy give the median without rounding it down', () => {
    const summary = summarizePasses(
      AREA_LOT,
      [0.014, 0.501, 4].map(accuracyM => ({ accuracyM })),
    );
    expect(summary.medianAccuracyM).toBe(0.51);
  });

  it('of time separate recording from gaps', () => {
    const [session] = summarizePasses(AREA_LOT, repeatToTarget()).sessions;
    expect(session).toMatchObject({
      sampleCount: 246,
      recordingTimeS: 48.6,
      gapCount: 2,
      gapTimeS: 10,
    });
  });
});

describe('the stiffness unit of a session', () => {
  const passes = repeatToTarget({ tempC: 130 });

  it('limits it to passes and temperature when it differs from that of the lot', () => {
    expect(summarizePasses(ASPHALT_LOT, passes, { stiffnessUnit: 'MN/m2' })).toMatchObject({
      passesMetPct: 100,
      temperatureMetPct: 100,
      stiffness: null,
      passEvaluations: [],
      sessions: [{ isStiffnessIgnored: true }],
    });
  });

  it('can have another notation', () => {
    const lot = { ...ASPHALT_LOT, stiffnessUnit: 'MN/m²' };
    expect(summarizePasses(lot, passes, { stiffnessUnit: 'MN/m2' }).compliancePct).toBe(100);
  });
});

describe('a lane lot', () => {
  const wideLaneLot = { ...LANE_LOT, laneCount: 1, laneWidthM: 3 };

  it('covers only the segments of the selected lane', () => {
    const samples = generatePasses(LANE_LOT, repeatToTarget({ stripIndex: 1 }));
    const { grid, summary } = accumulateSessions(LANE_LOT, { samples, drumWidthM: 2.1 });
    expect(summary).toMatchObject({ cellCountByPassCount: { 3: 40 }, coveragePct: 25 });
    expect(grid.getCoveredBounds()).toEqual({ minX: 1.5, maxX: 3, minY: 0, maxY: 20 });
  });

  it('ignores segments outside its length', () => {
    expect(summarizePasses(LANE_LOT, [{ startM: -5, endM: 30 }]).coveredCellCount).toBe(40);
  });

  it('without a length counts every segment and has no coverage', () => {
    expect(
      summarizePasses({ ...LANE_LOT, laneLengthM: null }, repeatToTarget({ startM: -5, endM: 30 })),
    ).toMatchObject({
      coveredCellCount: 70,
      compliancePct: 100,
      coveragePct: null,
      lotCompliancePct: null,
    });
  });

  it('counts exactly the share of the lane width that the drum covers', () => {
    const lot = { ...LANE_LOT, laneCount: 3, laneWidthM: 2.2 };
    const samples = generateLotPasses(lot, repeatToTarget());
    expect(accumulateSessions(lot, { samples, drumWidthM: 1.98 }).summary).toMatchObject({
      compliancePct: 100,
      coveragePct: 90,
      lotCompliancePct: 90,
    });
  });

  it('is covered by the widest drum and compliant where every target pass reached', () => {
    const { summary } = accumulateSessions(
      wideLaneLot,
      { samples: generatePasses(wideLaneLot, [{}]), drumWidthM: 2.4 },
      { samples: generatePasses(wideLaneLot, [{}, {}]), drumWidthM: 1.5 },
    );
    expect(summary).toMatchObject({ coveragePct: 80, lotCompliancePct: 50 });
  });
});
