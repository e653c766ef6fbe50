import type { Backend } from '../../src/networking/backend';
import { systemClock } from '../../src/platform/systemClock';
import type { StoragePlatform } from '../../src/storage/accountStorage';
import { FakeDevice } from '../fakes/FakeDevice';
import { createFakeStoragePlatform } from '../fixtures/storageFixtures';
import { createEmulatorBackend } from './emulatorBackend';

interface EmulatorClient {
  platform: StoragePlatform & { device: FakeDevice };
  backend: Backend;
}

/** A signed-out device in Node, with in-memory storage and the system clock. */
export function createEmulatorClient(): EmulatorClient {
  const platform = { ...createFakeStoragePlatform(), clock: systemClock, device: new FakeDevice() };
  const backend = createEmulatorBackend({ platform, isOnline: () => platform.device.isOnline });
  return { platform, backend };
}
