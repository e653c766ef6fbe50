import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  COMPACTOR_SETTINGS,
  EARTHWORK_LOT_FIELDS,
  LANE_LOT_OVERRIDES,
} from '../../dev/fixtures/recordFixtures';
import { generatePasses } from '../../dev/fixtures/sessionFixtures';
import { runReplay } from '../../dev/replay/runReplay';
import { encodeEpoch } from '../../dev/simulator/nmeaEncoder';
import { readPdfPages } from './support/readPdfPages';

const MACHINE = { receiverId: 'R-0001', settings: COMPACTOR_SETTINGS };
const SAMPLES = generatePasses(EARTHWORK_LOT_FIELDS, [{}, {}, {}]);
const LOT = {
  ...EARTHWORK_LOT_FIELDS,
  layerKind: 'earthwork',
  spotTests: [{ referenceValue: 81, rollerValue: 47 }],
};

describe.each([
  ['an area lot', {}],
  ['a lane lot', LANE_LOT_OVERRIDES],
])('--pdf-output for %s', (_, lotOverrides) => {
  let directory;
  let pdfText;

  beforeAll(async () => {
    directory = mkdtempSync(join(tmpdir(), 'rollmap-replay-'));
    const [lotPath, logPath, pdfPath] = ['lot.json', 'log.nmea', 'report.pdf'].map(name =>
      join(directory, name),
    );
    writeFileSync(lotPath, JSON.stringify({ ...LOT, ...lotOverrides }));
    writeFileSync(
      logPath,
      Buffer.concat(SAMPLES.map((sample, index) => encodeEpoch(MACHINE, sample, index))),
    );
    await runReplay([lotPath, logPath, '--pdf-output', pdfPath]);
    pdfText = readPdfPages(readFileSync(pdfPath)).join(' ').replace(/\s+/g, ' ');
  });

  afterAll(() => rmSync(directory, { recursive: true }));

  test('prints the coverage of the log', () => {
    expect(pdfText).toMatch(/25(\.0)? %/);
  });

  test('prints no client, site, material or thickness', () => {
    expect(pdfText).toMatch(/Client — Site — Layer Replayed layer Material Earthworks? · — /);
  });

  test('prints a spot test without a location', () => {
    expect(pdfText).toMatch(/ 1 — 81 47/);
  });

  test('prints no NaN', () => {
    expect(pdfText).not.toContain('NaN');
  });
});
