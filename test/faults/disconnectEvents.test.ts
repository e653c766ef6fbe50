import {
  bleState,
  emitDisconnection,
  emitNotification,
  failMonitor,
  PERIPHERAL_ID,
  resetBleModule,
} from '../native/doubles/bleModuleDouble';
import { COMPACTOR_SETTINGS } from '../../dev/fixtures/recordFixtures';
import { encodeIdentitySentence } from '../../dev/simulator/nmeaEncoder';
import { createNativeBluetoothClient } from '../../src/platform/native/nativeBluetoothClient';
import { RecordingHarness } from '../support/RecordingHarness';

beforeEach(resetBleModule);

// Jest fails a test file that leaves a rejection unhandled.
test.each([
  ['monitor error', [failMonitor, emitDisconnection]],
  ['disconnection event', [emitDisconnection, failMonitor]],
])(
  'a crash on disconnect: one pause and one retry loop when the %s is first',
  async (_, emitters) => {
    const harness = new RecordingHarness();
    const openLink = jest
      .spyOn(harness.phone.bluetoothClient, 'openLink')
      .mockImplementation(createNativeBluetoothClient().openLink);
    harness.connection.connectMachine({ peripheralId: PERIPHERAL_ID, name: null });
    await harness.advanceTime(1000);
    emitNotification(encodeIdentitySentence('R-0001', COMPACTOR_SETTINGS));
    await harness.recorder.startRecording(harness.lot.id);
    const updateRecord = jest.spyOn(harness.phone.storage.repository, 'updateRecord');
    openLink.mockClear();
    bleState.isReachable = false;

    for (const emitEvent of emitters) {
      emitEvent();
      await harness.advanceTime(0);
    }
    await harness.advanceTime(20_000);

    expect(updateRecord.mock.calls).toMatchObject([
      ['sessions', expect.any(String), { state: 'paused' }],
    ]);
    expect(openLink).toHaveBeenCalledTimes(4);
  },
);
