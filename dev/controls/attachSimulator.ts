import type { Unsubscribe } from '../../src/platform/subscription';
import { navigationRef } from '../../src/routes/navigationRef';
import type { Services } from '../../src/services';
import { getAppServices } from '../../src/store/appServices';
import type { SiteSimulator } from '../simulator/SiteSimulator';

/**
 * The simulated machines roll the lot of the focused route, from its start at each recording.
 * Call it before the first render: a later listener is lost when a sign-in replaces the navigator.
 */
export function attachSimulator(services: Services, simulator: SiteSimulator): Unsubscribe {
  let stopWatchingRecorder: Unsubscribe | undefined;
  return navigationRef.addListener('state', () => {
    const { lotId = '' } = (navigationRef.getCurrentRoute()?.params ?? {}) as { lotId?: string };
    const accountServices = getAppServices(services).accountServicesStore.getState();
    const lot = accountServices?.storage.repository.getRecord('lots', lotId);
    if (lot) {
      simulator.setLot(lot);
    }
    stopWatchingRecorder?.();
    stopWatchingRecorder = accountServices?.recording.recorder.store.subscribe(
      (state, previousState) => {
        if (state.recording !== null && previousState.recording === null) {
          simulator.restartRuns();
        }
      },
    );
  });
}
