import { screen } from '@testing-library/react-native';
import { FakeApp } from '../../dev/fakes/FakeApp';
import { COMPLIANT_PASSES } from '../../dev/fixtures/resultFixtures';
import { generateLotPasses, seedSession } from '../../dev/fixtures/sessionFixtures';
import { openRecordedLot } from '../support/recordedLot';
import {
  applyChange,
  getRouteName,
  pressControl,
  renderApp,
  setWindowSize,
  typeText,
} from '../support/renderApp';

async function submitForm(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await typeText(label, text);
  }
  await pressControl('Save');
}

test('a new user who omitted the lane length gets a verdict from the result screen', async () => {
  const app = new FakeApp();
  await renderApp(app);
  await pressControl('New project');
  await submitForm({ 'Project name': 'Depot' });
  await pressControl('Add layer');
  await pressControl('Earthwork');
  await submitForm({ 'Layer name': 'Fill', Thickness: '30' });
  await pressControl('Add lot to Fill');
  await pressControl('Lanes');
  await submitForm({ 'Lot name': 'Hall', Passes: '3', 'Min. stiffness': '45', 'Lane count': '2' });
  const [lot] = app.storage.repository.listRecords('lots');
  const samples = generateLotPasses({ ...lot, laneLengthM: 20 }, COMPLIANT_PASSES);
  await applyChange(() => seedSession(app.storage, lot, samples));

  await pressControl('Hall');
  await pressControl('Enter lane length');
  await submitForm({ 'Lane length': '20' });

  expect(screen.getByText('Targets met')).toBeOnTheScreen();
});

test('the report opens from the result on a phone in landscape', async () => {
  await openRecordedLot('LotResult');
  setWindowSize({ width: 844, height: 390 });

  await pressControl('Create report');

  expect(getRouteName()).toBe('Report');
});
