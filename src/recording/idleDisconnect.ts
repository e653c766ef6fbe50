import type { PlatformServices } from '../platform/platformServices';
import type { Unsubscribe } from '../platform/subscription';
import type { MachineConnection } from './machineConnection';
import type { ConnectionState, Recorder } from './types';

export const IDLE_TIMEOUT_MS = 60_000;

/**
 * Releases Bluetooth and GPS when the app stays in the background without recording, and connects
 * to the same machine again on the return to the foreground.
 */
export function startIdleDisconnect(
  { clock, device }: Pick<PlatformServices, 'clock' | 'device'>,
  connection: MachineConnection,
  recorder: Recorder,
): Unsubscribe {
  let disconnectAtMs = Infinity;
  let suspendedState: ConnectionState | null = null;

  function isIdle(): boolean {
    const { recording } = recorder.store.getState();
    return recording === null || recording.pauseReason === 'interrupted';
  }

  const stopTickWatch = connection.watchTicks(() => {
    if (clock.getMonotonicMs() >= disconnectAtMs && isIdle()) {
      suspendedState = connection.store.getState();
      connection.disconnectMachine();
    }
  });
  const stopForegroundWatch = device.watchForeground(isForeground => {
    disconnectAtMs = isForeground ? Infinity : clock.getMonotonicMs() + IDLE_TIMEOUT_MS;
    if (isForeground && suspendedState !== null) {
      const { machine, peripheral } = suspendedState;
      suspendedState = null;
      connection.connectMachine(peripheral, machine?.id);
    }
  });
  return () => {
    stopTickWatch();
    stopForegroundWatch();
  };
}
