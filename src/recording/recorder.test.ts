import { COMPACTOR_SETTINGS, seedLot } from '../../dev/fixtures/recordFixtures';
import { seedSessionRecord } from '../../dev/fixtures/sessionFixtures';
import { RecordingHarness, startRollerRecording } from '../../test/support/RecordingHarness';

describe('startRecording', () => {
  test('creates a session with a copy of the machine settings', async () => {
    const harness = await startRollerRecording();

    expect(harness.listSessions()).toMatchObject([{ state: 'recording', machineId: 'R-0001' }]);
    expect(harness.listSessions()[0].machineSettings).toEqual(COMPACTOR_SETTINGS);
  });

  test('requires a connected machine', async () => {
    const { recorder, lot } = new RecordingHarness();

    expect(await recorder.startRecording(lot.id)).toBe('notConnected');
  });

  test('creates one session for a double tap', async () => {
    const harness = new RecordingHarness();
    await harness.connectRoller();

    await Promise.all([1, 2].map(() => harness.recorder.startRecording(harness.lot.id)));

    expect(harness.listSessions()).toHaveLength(1);
  });

  test('refuses a second lot', async () => {
    const { recorder, phone } = await startRollerRecording();

    expect(await recorder.startRecording(seedLot(phone.storage).id)).toBe('otherLotActive');
  });

  test('stops the service again when the session cannot be stored', async () => {
    const harness = new RecordingHarness();
    await harness.connectRoller();
    harness.phone.storage.keyValueStore.isWriteFailing = true;

    expect(await harness.recorder.startRecording(harness.lot.id)).toBe('storageFull');
    expect(harness.phone.foregroundService.notification).toBeNull();
  });

  test('adds a session to a completed lot', async () => {
    const harness = await startRollerRecording();
    await harness.stopRecording();

    await harness.connectRoller();
    await harness.recorder.startRecording(harness.lot.id);

    expect(harness.listSessions()).toMatchObject([{ state: 'completed' }, { state: 'recording' }]);
  });
});

describe('pauses', () => {
  test('a manual pause outlasts a link loss', async () => {
    const harness = await startRollerRecording();
    harness.recorder.pauseRecording();

    harness.peripheral.dropLink();
    await harness.sendEpochs(6000);

    expect(harness.getPauseReason()).toBe('manual');
  });

  test('a manual pause during a link loss prevents the automatic resumption', async () => {
    const harness = await startRollerRecording();
    harness.peripheral.dropLink();

    harness.recorder.pauseRecording();
    await harness.sendEpochs(6000);

    expect(harness.getPauseReason()).toBe('manual');
  });

  test('resuming during a link loss takes effect when the link returns', async () => {
    const harness = await startRollerRecording();
    harness.recorder.pauseRecording();
    harness.peripheral.dropLink();

    await harness.recorder.resumeRecording();
    await harness.sendEpochs(6000);

    expect(harness.getPauseReason()).toBeNull();
  });

  test('a pause shorter than the link timeout starts a segment', async () => {
    const harness = await startRollerRecording();
    await harness.sendEpochs(200);

    harness.recorder.pauseRecording();
    await harness.recorder.resumeRecording();
    await harness.sendEpochs(200);
    await harness.stopRecording();

    const samples = await harness.readSamples();
    expect(samples.map(sample => sample.isSegmentStart)).toEqual([true, false, true, false]);
  });

  test('a pause during a stop does not reopen the session', async () => {
    const harness = await startRollerRecording();
    harness.phone.storage.repository.watchChanges(() =>
      queueMicrotask(harness.recorder.pauseRecording),
    );

    await harness.stopRecording();

    expect(harness.listSessions()).toMatchObject([{ state: 'completed' }]);
  });
});

describe('other devices', () => {
  test('their sessions are not recovered', async () => {
    const harness = new RecordingHarness();
    seedSessionRecord(harness.phone.storage, harness.lot, { installationId: 'other' });

    await harness.restartApp();

    expect(harness.recorder.store.getState().recording).toBeNull();
    expect(harness.listSessions()).toMatchObject([{ state: 'recording' }]);
  });

  test('a session that they end stops here and keeps its buffered samples', async () => {
    const harness = await startRollerRecording();
    const endedAt = '2027-05-12T08:00:00.000Z';
    await harness.sendEpochs(500);

    const [{ id }] = harness.listSessions();
    harness.phone.storage.repository.updateRecord('sessions', id, { state: 'completed', endedAt });
    await harness.sendEpochs(500);

    expect(harness.recorder.store.getState()).toMatchObject({
      recording: null,
      remotelyEndedLotId: harness.lot.id,
    });
    expect(harness.listSessions()).toMatchObject([{ state: 'completed', endedAt }]);
    expect(await harness.readSamples()).toHaveLength(5);
  });
});

test('dispose writes the buffered samples and leaves the session paused', async () => {
  const harness = await startRollerRecording();
  await harness.sendEpochs(500);

  await harness.phone.services.dispose();

  expect(harness.listSessions()).toMatchObject([{ state: 'paused' }]);
  expect(await harness.readSamples()).toHaveLength(5);
});
