import { screen } from '@testing-library/react-native';
import { openRecordedLot } from '../support/recordedLot';
import { pressControl, typeText } from '../support/renderApp';

async function excludeSession(reason) {
  await openRecordedLot('LotResult');
  await pressControl('Sessions');
  await pressControl('Exclude session');
  await typeText('Reason', reason);
  await pressControl('Exclude');
}

test('a session shows its machine, gaps and accuracy', async () => {
  await openRecordedLot('Sessions');

  expect(screen.getByText('1 · Compactor 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Gaps: 11 (55 s)')).toBeOnTheScreen();
  expect(screen.getByLabelText('Position accuracy: 2 cm')).toBeOnTheScreen();
});

test('an exclusion needs a reason', async () => {
  await excludeSession('  ');

  expect(screen.getByText('Fill in this field.')).toBeOnTheScreen();
});

test('an excluded session shows its reason', async () => {
  await excludeSession('Wrong layer');

  expect(screen.getByText('Wrong layer')).toBeOnTheScreen();
});

test('an excluded session does not count in the summary', async () => {
  await excludeSession('Wrong layer');

  await pressControl('Back');

  expect(screen.getByLabelText('Area rolled: 0 m²')).toBeOnTheScreen();
});

test('a session that is included again counts in the summary', async () => {
  await excludeSession('Wrong layer');

  await pressControl('Include again');
  await pressControl('Back');

  expect(screen.getByLabelText('Area rolled: 120 m²')).toBeOnTheScreen();
});

test('the abandoned session of another device ends at its last sample', async () => {
  const context = await openRecordedLot('Sessions', {
    seedRecords: ({ storage, session }) =>
      storage.repository.updateRecord('sessions', session.id, {
        installationId: 'other-device',
        state: 'paused',
        endedAt: null,
      }),
  });

  await pressControl('End session');
  await pressControl('End session');

  expect(context.storage.repository.listRecords('sessions')).toMatchObject([
    { state: 'completed', endedAt: context.session.endedAt },
  ]);
});
