import { COMPACTOR_SETTINGS, LANE_LOT_OVERRIDES } from '../../dev/fixtures/recordFixtures';
import { RecordingHarness, startRollerRecording } from '../../test/support/RecordingHarness';
import { IDENTITY_TIMEOUT_MS } from '../receiver/measurementSource';

describe('before the first PRLMI of a known roller', () => {
  async function connectWithoutIdentity() {
    const harness = new RecordingHarness();
    await harness.connectRoller();
    await harness.restartApp();
    harness.sendsIdentity = false;
    await harness.connectRoller();
    return harness;
  }

  test('no session starts with the stored settings', async () => {
    const { recorder, lot } = await connectWithoutIdentity();

    expect(await recorder.startRecording(lot.id)).toBe('notConnected');
  });

  test('the stored settings apply after the identity timeout', async () => {
    const harness = await connectWithoutIdentity();
    await harness.sendEpochs(IDENTITY_TIMEOUT_MS);

    await harness.recorder.startRecording(harness.lot.id);

    expect(harness.listSessions()).toMatchObject([{ machineSettings: COMPACTOR_SETTINGS }]);
  });
});

describe('a roller that reports other settings while recording', () => {
  async function changeSettings(changes, lotOverrides) {
    const harness = await startRollerRecording(lotOverrides);
    await harness.sendEpochs(5000);
    harness.machine.settings = { ...COMPACTOR_SETTINGS, ...changes };
    await harness.sendEpochs(1000);
    return harness;
  }

  test.each([{ drumWidthM: 2 }, { antennaOffsetM: 1 }, { stiffnessUnit: 'MN/m2' }])(
    'continues in a new session with %j',
    async changes => {
      const harness = await changeSettings(changes);

      expect(harness.listSessions()).toMatchObject([
        { state: 'completed', machineSettings: COMPACTOR_SETTINGS, sampleCount: 50 },
        { state: 'recording', machineSettings: changes },
      ]);
    },
  );

  test('keeps the session when only its name changes', async () => {
    const harness = await changeSettings({ name: 'Compactor 2' });

    expect(harness.listSessions()).toMatchObject([{ state: 'recording' }]);
  });

  test('keeps its lane distance', async () => {
    const { recorder } = await changeSettings({ drumWidthM: 2 }, LANE_LOT_OVERRIDES);

    expect(recorder.liveStore.getState().laneDistanceM).toBeCloseTo(6, 0);
  });

  test('keeps the foreground service running', async () => {
    const { phone } = await changeSettings({ drumWidthM: 2 });

    expect(phone.foregroundService.notification.body).toBe('Recording');
  });
});
