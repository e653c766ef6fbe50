import { seedLinearSpotTests } from '../../dev/fixtures/resultFixtures';
import { seedSessionRecord } from '../../dev/fixtures/sessionFixtures';
import { openTestStorage } from '../../dev/fixtures/storageFixtures';
import { seedCompliantLot } from '../../test/support/reportContent';
import { calculateReportDigest } from './reportDigest';
import { loadReportInputs } from './reportInputs';

let inputs;

beforeAll(async () => {
  const storage = openTestStorage();
  const lot = await seedCompliantLot(storage);
  seedSessionRecord(storage, lot);
  seedLinearSpotTests(storage, lot, 3);
  inputs = await loadReportInputs(storage, lot.id);
});

test.each([
  ['the client', ({ project }) => ({ project: { ...project, client: 'Other' } })],
  ['the thickness', ({ layer }) => ({ layer: { ...layer, thicknessCm: 31 } })],
  ['a target', ({ lot }) => ({ lot: { ...lot, targetStiffness: 46 } })],
  ['the boundary', ({ lot }) => ({ lot: { ...lot, boundary: lot.boundary.slice(1) } })],
  ['the sessions', ({ sessions }) => ({ sessions: sessions.slice(1) })],
  ['the spot tests', ({ spotTests }) => ({ spotTests: spotTests.slice(1) })],
  ['the exclusions', ({ sessions }) => ({ exclusions: [{ id: '1', sessionId: sessions[0].id }] })],
  [
    'the samples',
    ({ summary }) => ({
      summary: { sessions: summary.sessions.map(session => ({ ...session, sampleCount: 1 })) },
    }),
  ],
])('the digest depends on %s', (_, createChanges) => {
  expect(calculateReportDigest({ ...inputs, ...createChanges(inputs) })).not.toBe(
    calculateReportDigest(inputs),
  );
});

test.each([
  ['archiving', ({ project }) => ({ project: { ...project, archived: true } })],
  ['the layer order', ({ layer }) => ({ layer: { ...layer, order: 2 } })],
  [
    'a save without changes',
    ({ lot }) => ({ lot: { ...lot, updatedAt: '2030-01-01T00:00:00.000Z' } }),
  ],
  ['the order of keys', ({ lot }) => ({ lot: Object.fromEntries(Object.entries(lot).reverse()) })],
  [
    'the order of records',
    ({ sessions, spotTests }) => ({
      sessions: sessions.toReversed(),
      spotTests: spotTests.toReversed(),
    }),
  ],
])('the digest ignores %s', (_, createChanges) => {
  expect(calculateReportDigest({ ...inputs, ...createChanges(inputs) })).toBe(
    calculateReportDigest(inputs),
  );
});
