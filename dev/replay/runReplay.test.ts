import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  COMPACTOR_SETTINGS,
  createRectangleBoundary,
  EARTHWORK_LOT_FIELDS,
  LANE_LOT_OVERRIDES,
} from '../fixtures/recordFixtures';
import { generatePasses } from '../fixtures/sessionFixtures';
import {
  encodeEpoch,
  encodePositionSentences,
  encodeReadingSentence,
} from '../simulator/nmeaEncoder';
import { runReplay } from './runReplay';

const LOT = { ...EARTHWORK_LOT_FIELDS, layerKind: 'earthwork' };
const MACHINE = { receiverId: 'R-0001', settings: COMPACTOR_SETTINGS };
const BEFORE_MIDNIGHT_MS = Date.UTC(2026, 11, 31, 23, 59, 50);
const SAMPLES = generatePasses(LOT, [{ stiffness: 40 }, { stiffness: 46 }, { stiffness: 50 }], {
  startMs: BEFORE_MIDNIGHT_MS,
});

let directory;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'rollmap-replay-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

function encodeLog(samples) {
  return Buffer.concat(samples.map((sample, index) => encodeEpoch(MACHINE, sample, index)));
}

function writeFiles(files = {}) {
  const contents = { 'lot.json': JSON.stringify(LOT), 'log.nmea': encodeLog(SAMPLES), ...files };
  Object.entries(contents).forEach(([name, content]) =>
    writeFileSync(join(directory, name), content),
  );
}

/** An argument with a dot is a file name in `directory`. */
function replayFiles(options, files) {
  writeFiles(files);
  const args = ['lot.json', 'log.nmea', ...options];
  return runReplay(args.map(arg => (arg.includes('.') ? join(directory, arg) : arg)));
}

describe('npm run replay', () => {
  function runCommand(files) {
    writeFiles(files);
    const args = [
      'run',
      '--silent',
      'replay',
      '--prefix',
      process.cwd(),
      '--',
      'lot.json',
      'log.nmea',
    ];
    return spawnSync('npm', args, { cwd: directory, encoding: 'utf8' });
  }

  test('prints the summary of a log that crosses midnight', () => {
    expect(JSON.parse(runCommand().stdout)).toMatchObject({
      sampleCount: SAMPLES.length,
      droppedSampleCount: 0,
      cellCountByPassCount: { 3: 120 },
      compliancePct: 100,
      coveragePct: 25,
      meanStiffnessChangePct: 25,
      calibration: null,
    });
  });

  test('reports a bad file in one line', () => {
    expect(runCommand({ 'lot.json': '{\n"mode":\n}' })).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringMatching(/^.*lot\.json: .*\n$/),
    });
  });
});

test('merges logs in time order, whatever their order in the arguments', async () => {
  const log = encodeLog(
    generatePasses(LOT, [{ stiffness: 25 }], { startMs: Date.UTC(2026, 11, 20) }),
  );

  const summary = await replayFiles(['earlier.nmea'], { 'earlier.nmea': log });

  expect(summary).toMatchObject({ maxPassCount: 4, meanStiffnessChangePct: 100 });
});

test('keeps the readings of a log without PRLMI whose PRLMC clock is an hour ahead', async () => {
  const sentences = SAMPLES.flatMap(sample => [
    ...encodePositionSentences(sample),
    encodeReadingSentence({ ...sample, timestampMs: sample.timestampMs + 3_600_000 }),
  ]);

  expect(await replayFiles([], { 'log.nmea': sentences.join('') })).toEqual(await replayFiles([]));
});

test('counts the fixes that are dropped for accuracy', async () => {
  const log = encodeLog(SAMPLES.slice(0, 7).map(sample => ({ ...sample, accuracyM: 8 })));

  const summary = await replayFiles([], { 'log.nmea': log });

  expect(summary).toMatchObject({ sampleCount: 0, droppedSampleCount: 7 });
});

test('fits the calibration to the spot tests', async () => {
  const spotTests = [10, 20, 30].map(referenceValue => ({
    referenceValue,
    rollerValue: 5 + 2 * referenceValue,
  }));

  const { calibration } = await replayFiles([], {
    'lot.json': JSON.stringify({ ...LOT, spotTests }),
  });

  expect(calibration).toEqual({ slope: 2, intercept: 5, correlationCoefficient: 1 });
});

test('--samples-output writes the samples on the lane of --lane-number', async () => {
  const laneLot = JSON.stringify({ ...LOT, ...LANE_LOT_OVERRIDES });

  await replayFiles(['--lane-number', '2', '--samples-output', 'samples.jsonl'], {
    'lot.json': laneLot,
  });

  const [firstLine] = readFileSync(join(directory, 'samples.jsonl'), 'utf8').split('\n');
  expect(JSON.parse(firstLine)).toMatchObject({
    t: '2026-12-31T23:59:50.000Z',
    laneIndex: 1,
    stiffness: 40,
  });
});

test('--boundary replaces the boundary of the lot', async () => {
  const rows = createRectangleBoundary(3, 20).map(({ lat, lng }) => `${lat},${lng}`);
  const csv = ['latitude,longitude', ...rows].join('\n');

  const { coveragePct } = await replayFiles(['--boundary', 'survey.csv'], { 'survey.csv': csv });

  expect(coveragePct).toBe(50);
});

test.each([
  ['a missing file', ['missing.nmea'], {}, /missing\.nmea: .*ENOENT/],
  ['a log without sentences', [], { 'log.nmea': 'text' }, /log\.nmea: .*no NMEA sentence/],
  [
    'an invalid lot',
    [],
    { 'lot.json': JSON.stringify({ ...LOT, targetPasses: 0 }) },
    /lot\.json: targetPasses/,
  ],
  ['a lane that does not exist', ['--lane-number', '2'], {}, /--lane-number must be in 1\.\.1/],
])('the error for %s names the cause', async (_, options, files, expectedMessage) => {
  await expect(replayFiles(options, files)).rejects.toThrow(expectedMessage);
});
