import type { Lot } from '../../../src/domain/records';
import type { AccountStorage } from '../../../src/storage/accountStorage';
import type { FakeApp } from '../../fakes/FakeApp';
import { seedConcurrentEdits, syncApp } from '../../fixtures/conflictFixtures';
import { createRectangleBoundary, seedLot, seedProject } from '../../fixtures/recordFixtures';
import { generatePasses, seedSession } from '../../fixtures/sessionFixtures';
import type { Scenario } from '../scenario';

const LONG_NAME =
  'Northbound carriageway between junction 4 and the new railway bridge, km 2 to 14';

function recordPass(storage: AccountStorage, lot: Lot): Promise<unknown> {
  return seedSession(storage, lot, generatePasses(lot, [{}]));
}

async function seedEditConflict(app: FakeApp): Promise<Lot> {
  const lot = seedLot(app.storage);
  await seedConcurrentEdits(app, {
    local: ({ repository }) =>
      repository.updateRecord('lots', lot.id, { targetPasses: 5, targetStiffness: 50 }),
    remote: ({ repository }) =>
      repository.updateRecord('lots', lot.id, { boundary: createRectangleBoundary(14, 16) }),
  });
  return lot;
}

async function seedRemoteDeletion(app: FakeApp): Promise<Lot> {
  const lot = seedLot(app.storage, { name: LONG_NAME });
  await seedConcurrentEdits(app, {
    local: storage => recordPass(storage, lot),
    remote: ({ repository }) => repository.deleteRecord('lots', lot.id),
  });
  return lot;
}

async function seedLocalDeletion(app: FakeApp): Promise<Lot> {
  const lot = seedLot(app.storage);
  await seedConcurrentEdits(app, {
    local: ({ repository }) => repository.deleteRecord('lots', lot.id),
    remote: storage => recordPass(storage, lot),
  });
  return lot;
}

function createStatusScenario(state: string, prepareApp: (app: FakeApp) => unknown): Scenario {
  return {
    name: `sync-${state}`,
    async prepareState({ app, openRoute }) {
      await syncApp(app);
      await prepareApp(app);
      await syncApp(app);
      await openRoute('SyncStatus');
    },
  };
}

function createConflictScenario(
  state: string,
  seedConflict: (app: FakeApp) => Promise<Lot>,
  selection?: string,
): Scenario {
  return {
    name: `conflict-${state}`,
    async prepareState({ app, openRoute, pressControl }) {
      const { id } = await seedConflict(app);
      await openRoute('Conflict', { collection: 'lots', id });
      if (selection !== undefined) {
        await pressControl(selection);
      }
    },
  };
}

export const syncScenarios: Scenario[] = [
  createStatusScenario('synced', app => seedLot(app.storage)),
  createStatusScenario('offline', app => {
    app.services.device.setOnline(false);
    return recordPass(app.storage, seedLot(app.storage));
  }),
  createStatusScenario('error', app => {
    app.services.backend.network.selectFault = () => 'serverError';
  }),
  createStatusScenario('sign-in-required', app =>
    app.services.backend.authClient.setSignedInUserId(null),
  ),
  createStatusScenario('conflicts', async app => {
    await seedEditConflict(app);
    await seedRemoteDeletion(app);
  }),
  createStatusScenario('refused', async app => {
    const project = seedProject(app.storage);
    await syncApp(app);
    app.storage.repository.updateRecord('projects', project.id, { site: LONG_NAME.repeat(3) });
  }),
  createConflictScenario('both-edited', seedEditConflict, 'This device'),
  createConflictScenario('deleted-remotely', seedRemoteDeletion, 'Other device'),
  createConflictScenario('deleted-locally', seedLocalDeletion),
  createConflictScenario('resolved', async app => seedLot(app.storage)),
];
