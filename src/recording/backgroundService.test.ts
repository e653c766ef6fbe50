import {
  RecordingHarness,
  startPhoneRecording,
  startRollerRecording,
} from '../../test/support/RecordingHarness';

async function connectHarness() {
  const harness = new RecordingHarness();
  await harness.connectRoller();
  return harness;
}

test('the notification shows the lot and the state', async () => {
  const { phone, peripheral } = await startRollerRecording();
  expect(phone.foregroundService.notification).toMatchObject({
    title: 'West half',
    body: 'Recording',
  });

  peripheral.dropLink();

  expect(phone.foregroundService.notification.body).toMatch(/connection lost/);
});

test('the service and the location watch run through a pause', async () => {
  const { phone, recorder } = await startRollerRecording();

  recorder.pauseRecording();
  expect(phone.locationClient.isWatching()).toBe(true);
  await recorder.resumeRecording();

  expect(phone.foregroundService.startCount).toBe(1);
});

test('stopping releases the service, the location watch and the link', async () => {
  const { phone, recorder, peripheral } = await startRollerRecording();

  await recorder.stopRecording();

  expect(phone.foregroundService.notification).toBeNull();
  expect(phone.locationClient.isWatching()).toBe(false);
  expect(peripheral.isConnected()).toBe(false);
});

test.each([
  ['bluetooth', 'denied'],
  ['location', 'blocked'],
  ['location', 'approximate'],
])('the service does not start while the %s permission is %s', async (name, state) => {
  const { phone, recorder, lot } = await connectHarness();
  phone.permissionClient.states[name] = state;

  expect(await recorder.startRecording(lot.id)).toBe('permissionMissing');
  expect(phone.foregroundService.startCount).toBe(0);
});

test('blocked notifications do not prevent recording', async () => {
  const { phone, recorder, lot } = await connectHarness();
  phone.permissionClient.states.notifications = 'blocked';

  expect(await recorder.startRecording(lot.id)).toBeNull();
});

test('a refused service creates no session', async () => {
  const harness = await connectHarness();
  jest
    .spyOn(harness.phone.foregroundService, 'startService')
    .mockRejectedValue(new Error('refused'));

  expect(await harness.recorder.startRecording(harness.lot.id)).toBe('serviceUnavailable');
  expect(harness.listSessions()).toEqual([]);
});

test('recording with the GPS of the phone declares no Bluetooth use', async () => {
  const { phone } = await startPhoneRecording();

  expect(phone.foregroundService).toMatchObject({ startCount: 1, usesBluetooth: false });
});
