import http from 'node:http';
import { createVerifiedUser } from '../../../dev/backend/emulatorAdmin';
import { createEmulatorBackend } from '../../../dev/backend/emulatorBackend';
import { FakeDevice } from '../../../dev/fakes/FakeDevice';
import { FakeNetwork } from '../../../dev/fakes/FakeNetwork';
import { createFakeStoragePlatform } from '../../../dev/fixtures/storageFixtures';
import { createFunctionsReportStore } from '../../../src/networking/reports/functionsReportStore';
import { SyncDevice } from '../../support/SyncDevice';

// Generating samples blocks the event loop for longer than the emulators keep an idle socket open,
// so a pooled socket would fail its next request.
http.globalAgent = new http.Agent({ keepAlive: false });

/** Its fake clock fires no poll, retry or timeout, so the load of the machine changes no result. */
async function createEmulatorDevice({ id, email, password }) {
  const platform = { ...createFakeStoragePlatform(), device: new FakeDevice() };
  const { authClient, apiClient } = createEmulatorBackend({ platform });
  await authClient.signIn({ email, password });
  const network = new FakeNetwork(apiClient);
  const reportStore = createFunctionsReportStore(network);
  return new SyncDevice({
    platform,
    backend: { authClient, network, apiClient: network, reportStore },
    userId: id,
  });
}

/** Devices of one account, by default a new one. */
export async function createEmulatorDevices(deviceCount, existingUser?) {
  const user = existingUser ?? (await createVerifiedUser());
  return Promise.all(Array.from({ length: deviceCount }, () => createEmulatorDevice(user)));
}
