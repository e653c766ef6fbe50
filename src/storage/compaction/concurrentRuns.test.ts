import { BASE_SAMPLE, generatePasses } from '../../../dev/fixtures/sessionFixtures';
import { CompactionHarness } from '../../../test/support/CompactionHarness';

const START_MS = BASE_SAMPLE.timestampMs;

let harness;

function generatePass(fields, delayMs = 0) {
  return generatePasses(harness.lot, [fields], { startMs: START_MS + delayMs });
}

/** Returns the last stiffness near the start and near the end of the first strip. */
async function mergeSessions(samplesBySessionId) {
  for (const [sessionId, samples] of Object.entries(samplesBySessionId)) {
    await harness.startRemoteSession(sessionId)(samples);
  }
  const { cells } = await harness.rebuildResult();
  return [2, 37].map(
    row => cells.find(cell => cell.column === 1 && cell.row === row).lastStiffness,
  );
}

beforeEach(() => {
  harness = new CompactionHarness();
});

it('gives each cell the later pass of two rollers that meet', async () => {
  const samples = generatePass({ stiffness: 40 });
  const sessions = {
    a: samples,
    z: samples.map((sample, index) => ({
      ...sample,
      lat: samples.at(-1 - index).lat,
      stiffness: 60,
    })),
  };
  expect(await mergeSessions(sessions)).toEqual([60, 40]);
});

it('orders passes of the same millisecond by session id', async () => {
  const sessions = { z: generatePass({ stiffness: 60 }), a: generatePass({ stiffness: 40 }) };
  expect(await mergeSessions(sessions)).toEqual([60, 60]);
});

it('orders passes after a clock that went back by the latest time of their session', async () => {
  const [laterSample] = generatePass({}, 40_000);
  const sessions = {
    a: [laterSample, ...generatePass({ stiffness: 40 })],
    z: generatePass({ stiffness: 60 }, 35_000),
  };
  expect(await mergeSessions(sessions)).toEqual([40, 60]);
});
