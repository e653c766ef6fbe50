import { getSitePosition, seedLot } from '../../../dev/fixtures/recordFixtures';
import { BASE_SAMPLE, generatePasses, seedSession } from '../../../dev/fixtures/sessionFixtures';
import { openTestStorage } from '../../../dev/fixtures/storageFixtures';
import { evaluateSpotTests, readRollerValue } from './spotTests';

const LOCATION = getSitePosition(0.7, 5);
const SPOT_TEST_HOUR = 5;

function getTimestampMs(hour) {
  return BASE_SAMPLE.timestampMs + hour * 3_600_000;
}

function createLot() {
  const storage = openTestStorage();
  const lot = seedLot(storage);
  const loadLot = () => storage.compactionService.loadLot(lot.id);
  return {
    addSession: (hour, pass) =>
      seedSession(storage, lot, generatePasses(lot, [pass], { startMs: getTimestampMs(hour) })),
    excludeSession: ({ id }) =>
      storage.repository.createRecord('sessionExclusions', { lotId: lot.id, sessionId: id }),
    createSpotTest: async () => ({
      location: LOCATION,
      createdAt: new Date(getTimestampMs(SPOT_TEST_HOUR)).toISOString(),
      ...readRollerValue(await loadLot(), LOCATION),
    }),
    evaluateSpotTest: async spotTest => evaluateSpotTests([spotTest], await loadLot())[0],
  };
}

test('a later session leaves the pair unchanged', async () => {
  const { addSession, createSpotTest, evaluateSpotTest } = createLot();
  await addSession(0, { stiffness: 30 });
  const spotTest = await createSpotTest();

  await addSession(SPOT_TEST_HOUR + 1, { stiffness: 50 });

  expect(await evaluateSpotTest(spotTest)).toMatchObject({ rollerValue: 30, isOutdated: false });
});

test.each([
  ['the tested strip', 0, true],
  ['another strip', 2, false],
])(
  'excluding a session on %s (index %d) gives isOutdated %s',
  async (_description, stripIndex, expected) => {
    const { addSession, excludeSession, createSpotTest, evaluateSpotTest } = createLot();
    await addSession(0, { stiffness: 30 });
    const session = await addSession(1, { stiffness: 80, stripIndex });
    const spotTest = await createSpotTest();

    excludeSession(session);

    expect((await evaluateSpotTest(spotTest)).isOutdated).toBe(expected);
  },
);

test('an earlier session that arrives after the spot test outdates it', async () => {
  const { addSession, createSpotTest, evaluateSpotTest } = createLot();
  await addSession(0, { stiffness: 30 });
  const spotTest = await createSpotTest();

  await addSession(1, { stiffness: 50 });

  expect((await evaluateSpotTest(spotTest)).isOutdated).toBe(true);
});
