import { RecordingHarness, startRollerRecording } from '../../test/support/RecordingHarness';
import { IDLE_TIMEOUT_MS } from './idleDisconnect';

async function exceedIdleTimeout(harness) {
  harness.phone.device.setForeground(false);
  await harness.sendEpochs(IDLE_TIMEOUT_MS + 1000);
}

test('an idle app in the background releases Bluetooth and GPS', async () => {
  const harness = new RecordingHarness();
  await harness.connectRoller();

  await exceedIdleTimeout(harness);

  expect(harness.peripheral.isConnected()).toBe(false);
  expect(harness.phone.locationClient.isWatching()).toBe(false);
});

test('the return to the foreground restores the connection', async () => {
  const harness = new RecordingHarness();
  await harness.connectRoller();
  await exceedIdleTimeout(harness);

  harness.phone.device.setForeground(true);
  await harness.sendEpochs(100);

  expect(harness.connection.store.getState().status).toBe('connected');
});

test('a paused recording keeps its connection in the background', async () => {
  const harness = await startRollerRecording();
  harness.recorder.pauseRecording();

  await exceedIdleTimeout(harness);

  expect(harness.peripheral.isConnected()).toBe(true);
});
