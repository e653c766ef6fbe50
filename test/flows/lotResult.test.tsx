import { screen } from '@testing-library/react-native';
import { FakeApp } from '../../dev/fakes/FakeApp';
import { ASPHALT_LOT_OVERRIDES, seedLot } from '../../dev/fixtures/recordFixtures';
import { generatePasses, seedSession, seedSessionRecord } from '../../dev/fixtures/sessionFixtures';
import { openTestStorage } from '../../dev/fixtures/storageFixtures';
import { tapMap } from '../support/mapActions';
import { openRecordedLot } from '../support/recordedLot';
import {
  advanceTime,
  applyChange,
  getControl,
  getRouteName,
  openRoute,
  pressControl,
  renderApp,
  setWindowSize,
  typeText,
} from '../support/renderApp';

async function encodeSampleFile(samples) {
  const storage = openTestStorage();
  const { id } = await seedSession(storage, seedLot(storage), samples);
  return storage.sampleStore.readFileBytes(id, 0, await storage.sampleStore.getByteCount(id));
}

test('the summary shows the verdict, each target and the statistics', async () => {
  await openRecordedLot('LotResult');

  expect(screen.getByText('Targets met')).toBeOnTheScreen();
  expect(screen.getByLabelText('Stiffness, 45 CMV or more: 100 %')).toBeOnTheScreen();
  expect(screen.getByLabelText('Speed, km/h; Min 4.5; Mean 4.5; Max 4.5')).toBeOnTheScreen();
  expect(screen.getByLabelText('Recording time: 3 min 14 s')).toBeOnTheScreen();
});

test('the histogram states the mean and the standard deviation', async () => {
  const passes = [{ stiffness: 40 }, { stiffness: 60, stripIndex: 1 }];
  await openRecordedLot('LotResult', { generateSamples: lot => generatePasses(lot, passes) });

  expect(
    screen.getByLabelText('The mean is 50.0 CMV, with a standard deviation of 10.0 CMV.'),
  ).toBeOnTheScreen();
});

test('an asphalt lot has no evaluation tab', async () => {
  await openRecordedLot('LotResult', { lotOverrides: ASPHALT_LOT_OVERRIDES });

  expect(screen.getAllByRole('tab')).toEqual([getControl('Map'), getControl('Summary')]);
});

test('a tapped asphalt cell shows its judged and its latest temperature', async () => {
  const passes = [150, 140, 130, 80].map(tempC => ({ tempC }));
  await openRecordedLot('LotResult', { lotOverrides: ASPHALT_LOT_OVERRIDES, passes });

  await pressControl('Map');
  await tapMap({ x: 200, y: 200 });

  expect(screen.getByLabelText('Judged temp.: 130 °C')).toBeOnTheScreen();
  expect(screen.getByLabelText('Latest temp.: 80 °C')).toBeOnTheScreen();
});

test('a tablet shows the map beside the summary', async () => {
  setWindowSize({ width: 1180, height: 820 });
  await openRecordedLot('LotResult');

  expect(screen.getByLabelText('Map of West half: Targets')).toBeVisible();
  expect(screen.getByText('Targets met')).toBeVisible();
});

test('a lot without a session leads to the machine connection', async () => {
  const app = new FakeApp();
  const lot = seedLot(app.storage);
  await renderApp(app);
  await openRoute('LotResult', { lotId: lot.id });

  await pressControl('Connect to a roller');

  expect(getRouteName()).toBe('MachineConnection');
});

test.each([
  ['Record again', 'MachineConnection'],
  ['Create report', 'Report'],
  ['Verification', 'Verification'],
  ['Sessions', 'Sessions'],
  ['Replay', 'Replay'],
  ['Training', 'Training'],
  ['Export', 'Export'],
])('"%s" opens the route %s', async (controlName, routeName) => {
  await openRecordedLot('LotResult');

  await pressControl(controlName);

  expect(getRouteName()).toBe(routeName);
});

test('the summary follows the samples that another device records', async () => {
  const app = new FakeApp();
  const lot = seedLot(app.storage);
  const session = seedSessionRecord(app.storage, lot, { installationId: 'other-device' });
  const bytes = await encodeSampleFile(generatePasses(lot, [{}]));
  await renderApp(app);
  await openRoute('LotResult', { lotId: lot.id });
  await pressControl('Summary');

  await applyChange(() => app.storage.sampleStore.appendDownloadedBytes(session.id, bytes));
  await advanceTime(1000);

  expect(screen.getByLabelText('Area rolled: 30 m²')).toBeOnTheScreen();
});

test('the training switch marks the lot', async () => {
  const { storage, lot } = await openRecordedLot('LotResult');

  await pressControl('Training session');

  expect(storage.repository.getRecord('lots', lot.id).isTraining).toBe(true);
});

test('saved comments of the trainer appear on the result', async () => {
  await openRecordedLot('LotResult');

  await pressControl('Trainer’s comments');
  await typeText('Comments', 'Overlap the strips.');
  await pressControl('Save');

  expect(getControl('Trainer’s comments')).toHaveTextContent(/Overlap the strips\./);
});

test('closing edited comments asks before it discards them', async () => {
  await openRecordedLot('LotResult');
  await pressControl('Trainer’s comments');
  await typeText('Comments', 'Overlap the strips.');

  await pressControl('Close');

  expect(getControl('Discard')).toBeOnTheScreen();
  expect(screen.getByLabelText('Comments')).toHaveDisplayValue('Overlap the strips.');
});
