import { QueryClient } from '@tanstack/react-query';
import { createSyncService } from '../../src/networking/sync/syncService';
import { createAccountStorage, type AccountStorage } from '../../src/storage/accountStorage';
import { FakeClock } from '../fakes/FakeClock';
import { LANE_LOT_OVERRIDES, seedLayer, seedLot, seedProject } from '../fixtures/recordFixtures';
import { seedRoadProject } from '../fixtures/siteFixtures';
import { seedSimulatedSession } from '../simulator/seedSimulatedSession';
import { adminAuth, createVerifiedUser, type EmulatorUser } from './emulatorAdmin';
import { createEmulatorClient } from './emulatorClient';

const PASSWORD = 'rollmap-dev';
const RECORDING_AGE_MS = 86_400_000;

export const TEST_LOGINS = {
  empty: { email: 'empty@example.com', password: PASSWORD },
  recorded: { email: 'recorded@example.com', password: PASSWORD, displayName: 'Site supervisor' },
};

async function seedLaneProject(storage: AccountStorage): Promise<void> {
  const project = seedProject(storage, { name: 'Mill Lane underpass', site: 'No GPS reception' });
  const layer = seedLayer(storage, { projectId: project.id });
  await seedSimulatedSession(
    storage,
    seedLot(storage, { ...LANE_LOT_OVERRIDES, name: 'Tunnel floor' }, layer),
  );
}

async function uploadRecordedProjects({ id, email, password }: EmulatorUser): Promise<void> {
  const { platform, backend } = createEmulatorClient();
  await backend.authClient.signIn({ email, password });
  const clock = new FakeClock(Date.now() - RECORDING_AGE_MS);
  const storage = createAccountStorage({ ...platform, clock }, id);
  await seedRoadProject(storage);
  await seedLaneProject(storage);

  const syncService = createSyncService({
    platform,
    storage,
    backend,
    queryClient: new QueryClient(),
  });
  syncService.startSync();
  await syncService.syncNow();
  await syncService.waitUntilIdle();
  const { phase, pendingCount } = syncService.statusStore.getState();
  syncService.stopSync();
  await storage.stopBackgroundWork();
  if (pendingCount > 0) {
    throw new Error(`seeding ${email} ended in phase ${phase} with pendingCount ${pendingCount}`);
  }
}

async function isUserMissing(email: string): Promise<boolean> {
  const { users } = await adminAuth.getUsers([{ email }]);
  return users.length === 0;
}

export async function createMissingTestLogins(): Promise<void> {
  if (await isUserMissing(TEST_LOGINS.empty.email)) {
    await createVerifiedUser(TEST_LOGINS.empty);
  }
  if (await isUserMissing(TEST_LOGINS.recorded.email)) {
    await uploadRecordedProjects(await createVerifiedUser(TEST_LOGINS.recorded));
  }
}
