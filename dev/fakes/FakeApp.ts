import type { Unsubscribe } from '../../src/platform/subscription';
import type { AccountStorage } from '../../src/storage/accountStorage';
import type { AccountServices } from '../../src/store/accountServices';
import { getAppServices, type AppServices } from '../../src/store/appServices';
import { attachSimulator } from '../controls/attachSimulator';
import { seedSignedInAccount } from '../fixtures/accountFixtures';
import { SiteSimulator } from '../simulator/SiteSimulator';
import { createFakeBackend } from './createFakeBackend';
import { createFakePlatform, type FakePlatform } from './createFakePlatform';
import { FakeClock } from './FakeClock';

type FakeBackend = ReturnType<typeof createFakeBackend>;

export interface FakeAppOptions extends Partial<Pick<FakeBackend, 'server' | 'authClient'>> {
  /** Whether to seed `TEST_ACCOUNT` as signed in. Defaults to true. */
  isSignedIn?: boolean;
  platform?: Partial<FakePlatform>;
}

/** One app process on a fake phone. It starts on the first use of `appServices` or `storage`. */
export class FakeApp {
  readonly services: FakePlatform & { backend: FakeBackend };
  readonly simulator: SiteSimulator;
  private readonly detachSimulator: Unsubscribe;

  constructor({ isSignedIn = true, platform: overrides, server, authClient }: FakeAppOptions = {}) {
    const platform = createFakePlatform(overrides);
    const { device, clock, bluetoothClient } = platform;
    const backend = createFakeBackend({ device, clock, server, authClient });
    if (isSignedIn) {
      seedSignedInAccount(platform.openKeyValueStore, backend.authClient);
    }
    this.services = { ...platform, backend };
    this.simulator = new SiteSimulator({ clock, bluetoothClient });
    this.detachSimulator = attachSimulator(this.services, this.simulator);
  }

  get appServices(): AppServices {
    return getAppServices(this.services);
  }

  get accountServices(): AccountServices {
    const accountServices = this.appServices.accountServicesStore.getState();
    if (accountServices === null) {
      throw new Error('accountServices is null because no account is signed in');
    }
    return accountServices;
  }

  get storage(): AccountStorage {
    return this.accountServices.storage;
  }

  /** Ends the process without running any cleanup of the app. */
  killProcess(): void {
    this.detachSimulator();
    this.services.clock.clearTimers();
  }

  /** Kills the process and returns a new one with the same stored data, session and server. */
  restartProcess(): FakeApp {
    this.killProcess();
    const { clock, fileSystem, openKeyValueStore, backend } = this.services;
    return new FakeApp({
      isSignedIn: false,
      platform: { clock: new FakeClock(clock.getUnixTimeMs()), fileSystem, openKeyValueStore },
      server: backend.server,
      authClient: backend.authClient,
    });
  }
}
