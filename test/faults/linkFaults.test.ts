import { startRollerRecording } from '../support/RecordingHarness';

describe('failed reconnection attempts', () => {
  test('attempts continue every 5 s without overlapping, although one never settles', async () => {
    const harness = await startRollerRecording();
    const { peripheral } = harness;
    await harness.sendEpochs(5000);
    peripheral.connectionResponse = 'refuse';
    peripheral.dropLink();
    await harness.advanceTime(2500);

    for (let attemptIndex = 0; attemptIndex < 20; attemptIndex++) {
      const previousAttemptCount = peripheral.connectionAttemptCount;
      peripheral.connectionResponse = attemptIndex === 7 ? 'ignore' : 'refuse';
      await harness.advanceTime(5000);

      expect(peripheral.connectionAttemptCount).toBe(previousAttemptCount + 1);
      expect(peripheral.getUnclosedLinkCount()).toBe(attemptIndex === 7 ? 1 : 0);
    }
  });

  test('the session resumes after 20 failed attempts', async () => {
    const harness = await startRollerRecording();
    harness.peripheral.connectionResponse = 'refuse';
    harness.peripheral.dropLink();
    await harness.advanceTime(100_000);

    harness.peripheral.connectionResponse = 'accept';
    await harness.sendEpochs(5500);

    expect(harness.listSessions()).toMatchObject([{ state: 'recording' }]);
  });
});

describe('notifications stop without a disconnect event', () => {
  async function stopNotifications(durationMs) {
    const harness = await startRollerRecording();
    await harness.sendEpochs(1000);
    await harness.advanceTime(durationMs);
    return harness;
  }

  test('3 s without data are not yet a link loss', async () => {
    expect((await stopNotifications(3000)).getPauseReason()).toBeNull();
  });

  test('the link timeout pauses the recording', async () => {
    const harness = await stopNotifications(3250);

    expect(harness.getPauseReason()).toBe('linkLost');
    expect(harness.listSessions()).toMatchObject([{ state: 'paused' }]);
  });

  test('the link timeout clears the live values', async () => {
    expect((await stopNotifications(3250)).recorder.liveStore.getState().sample).toBeNull();
  });

  test('the link timeout closes and reopens the link', async () => {
    const { peripheral } = await stopNotifications(3250);

    expect(peripheral.connectionAttemptCount).toBe(2);
    expect(peripheral.getUnclosedLinkCount()).toBe(1);
  });
});

test('duplicate data: 100 epochs are 100 samples after five Bluetooth restarts', async () => {
  const harness = await startRollerRecording();
  for (let restartIndex = 0; restartIndex < 5; restartIndex++) {
    harness.phone.bluetoothClient.setRadioState('off');
    await harness.advanceTime(500);
    harness.phone.bluetoothClient.setRadioState('on');
    await harness.advanceTime(500);
  }

  await harness.sendEpochs(10_000);
  await harness.stopRecording();

  expect(harness.listSessions()).toMatchObject([{ sampleCount: 100 }]);
  expect(await harness.readSamples()).toHaveLength(100);
});

test('notifications cut to 20 bytes: no damaged sentence becomes a sample', async () => {
  const harness = await startRollerRecording();
  harness.peripheral.maxDeliveredByteCount = 20;

  await harness.sendEpochs(120_000);

  expect(harness.getPauseReason()).toBe('linkLost');
  expect(await harness.stopRecording()).toMatchObject({ sampleCount: 0 });
});

test('scan throttle: ten link losses in a minute reconnect by id without a scan', async () => {
  const harness = await startRollerRecording();

  for (let lossIndex = 0; lossIndex < 10; lossIndex++) {
    harness.peripheral.dropLink();
    await harness.sendEpochs(6000);
  }

  expect(harness.phone.bluetoothClient.scanStartCount).toBe(0);
  expect(harness.getPauseReason()).toBeNull();
});
