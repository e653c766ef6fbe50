import { COMPACTOR_SETTINGS, seedLot } from '../../../dev/fixtures/recordFixtures';
import { generatePasses, seedSessionRecord } from '../../../dev/fixtures/sessionFixtures';
import { createSyncDevices, syncInOrder } from '../../../test/support/SyncDevice';

const MORNING = '2027-05-12T07:00:00.000Z';
const EVENING = '2027-05-12T17:00:00.000Z';

let office;
let cab;

beforeEach(() => {
  [office, cab] = createSyncDevices(2);
  cab.platform.clock.skipTime(1000);
});

describe('a machine', () => {
  function createMachine(device, overrides) {
    const fields = { ...COMPACTOR_SETTINGS, lastConnectedAt: MORNING, ...overrides };
    device.repository.createRecord('machines', fields, 'R-1');
  }

  it('that two devices create takes the later version', async () => {
    createMachine(office, { name: 'Earlier' });
    createMachine(cab, { name: 'Later' });

    await syncInOrder(office, cab, office);

    expect(office.repository.getRecord('machines', 'R-1').name).toBe('Later');
  });

  it('keeps an edited setting when another device connects later', async () => {
    createMachine(office);
    await syncInOrder(office, cab);
    office.repository.updateRecord('machines', 'R-1', { drumWidthM: 2.1 });
    cab.repository.updateRecord('machines', 'R-1', { lastConnectedAt: EVENING });

    await syncInOrder(office, cab, office);

    expect(office.repository.getRecord('machines', 'R-1')).toMatchObject({
      drumWidthM: 2.1,
      lastConnectedAt: EVENING,
    });
  });
});

describe('a session that another device ends', () => {
  let lot;
  let session;

  beforeEach(async () => {
    lot = seedLot(cab.storage);
    session = seedSessionRecord(cab.storage, lot);
    await syncInOrder(cab, office);
    office.repository.updateRecord('sessions', session.id, {
      state: 'completed',
      endedAt: MORNING,
    });
  });

  it('continues while its device is recording', async () => {
    await syncInOrder(office, cab, office);

    expect(office.repository.getRecord('sessions', session.id).state).toBe('recording');
  });

  it('ends when its device has paused it', async () => {
    cab.repository.updateRecord('sessions', session.id, { state: 'paused', sampleCount: 40 });

    await syncInOrder(office, cab);

    expect(cab.repository.getRecord('sessions', session.id)).toMatchObject({
      state: 'completed',
      sampleCount: 40,
    });
  });

  it('takes the end time from its device', async () => {
    cab.repository.updateRecord('sessions', session.id, { state: 'completed', endedAt: EVENING });

    await syncInOrder(office, cab, office);

    expect(office.repository.getRecord('sessions', session.id).endedAt).toBe(EVENING);
  });

  it('still receives late samples', async () => {
    await cab.appendSamples(session, generatePasses(lot, [{}]));
    cab.repository.updateRecord('sessions', session.id, { state: 'paused' });

    await syncInOrder(office, cab, office);

    expect((await office.loadSummary(lot)).coveredCellCount).toBe(120);
  });
});

test('the upload of a report does not conflict with its deletion', async () => {
  const report = await cab.createReport(seedLot(cab.storage), { pdf: Uint8Array.of(1) });
  await syncInOrder(cab, office);
  office.repository.deleteRecord('reports', report.id);

  await syncInOrder(cab, office, cab);

  expect(cab.repository.listRecords('reports')).toEqual([]);
});
