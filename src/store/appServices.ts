import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Settings } from '../domain/settings';
import { createI18n } from '../i18n/createI18n';
import type { Backend } from '../networking/backend';
import type { Services } from '../services';
import { deleteAccountStorage } from '../storage/accountStorage';
import { createAccountServices, type AccountServices } from './accountServices';
import { createAccountStore, type AccountStore } from './accountStore';
import { createSettingsStore } from './settingsStore';

export interface DeviceServices extends Services {
  settingsStore: StoreApi<Settings>;
  i18n: I18n;
}

export interface AppServices extends DeviceServices {
  /** Null when `backend` is null. */
  accountStore: AccountStore | null;
  /** Its state is null while no account is signed in. */
  accountServicesStore: StoreApi<AccountServices | null>;
}

function startAccountStore(
  deviceServices: DeviceServices,
  backend: Backend,
  accountServicesStore: StoreApi<AccountServices | null>,
): AccountStore {
  const accountStore = createAccountStore({
    authClient: backend.authClient,
    openKeyValueStore: deviceServices.openKeyValueStore,
    removeAccountData: userId => deleteAccountStorage(deviceServices, userId),
  });

  function updateAccountServices(): void {
    const userId = accountStore.getState().account?.id;
    const previousServices = accountServicesStore.getState();
    if (userId !== previousServices?.storage.userId) {
      previousServices?.dispose();
      accountServicesStore.setState(
        userId === undefined ? null : createAccountServices(deviceServices, backend, userId),
        true,
      );
    }
  }

  updateAccountServices();
  accountStore.subscribe(updateAccountServices);
  return accountStore;
}

function createAppServices(services: Services): AppServices {
  const settingsStore = createSettingsStore(services);
  const i18n = createI18n(settingsStore.getState().language);
  settingsStore.subscribe(({ language }, previousSettings) => {
    if (language !== previousSettings.language) {
      i18n.changeLanguage(language);
    }
  });
  const deviceServices = { ...services, settingsStore, i18n };
  const accountServicesStore = createStore<AccountServices | null>(() => null);
  const accountStore =
    services.backend && startAccountStore(deviceServices, services.backend, accountServicesStore);
  return { ...deviceServices, accountStore, accountServicesStore };
}

const appServicesCache = new WeakMap<Services, AppServices>();

/**
 * Returns the same instance for the same `services`. Android unmounts and remounts the React tree
 * when it recreates the activity, and a recording must continue through that.
 */
export function getAppServices(services: Services): AppServices {
  const appServices = appServicesCache.get(services) ?? createAppServices(services);
  appServicesCache.set(services, appServices);
  return appServices;
}
