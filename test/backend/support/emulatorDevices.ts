import { createVerifiedUser } from '../../../dev/backend/emulatorAdmin';
import { FakeClock } from '../../../dev/fakes/FakeClock';
import { FakeNetwork } from '../../../dev/fakes/FakeNetwork';
import { createFunctionsReportStore } from '../../../src/networking/reports/functionsReportStore';
import { SyncDevice } from '../../support/SyncDevice';
import { signInTestUser } from './testUsers';

async function createEmulatorDevice(user) {
  const { platform, backend } = await signInTestUser(user);
  const network = new FakeNetwork(backend.apiClient);
  return new SyncDevice({
    // The fake clock never fires a poll or a retry, so a device syncs only when a test says so.
    platform: { ...platform, clock: new FakeClock() },
    backend: {
      ...backend,
      network,
      apiClient: network,
      reportStore: createFunctionsReportStore(network),
    },
    userId: user.id,
  });
}

/** Devices of one account, by default a new one. */
export async function createEmulatorDevices(deviceCount, existingUser?) {
  const user = existingUser ?? (await createVerifiedUser());
  return Promise.all(Array.from({ length: deviceCount }, () => createEmulatorDevice(user)));
}
