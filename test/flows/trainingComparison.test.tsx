import { screen } from '@testing-library/react-native';
import { getSitePosition } from '../../dev/fixtures/recordFixtures';
import { COMPLIANT_PASSES } from '../../dev/fixtures/resultFixtures';
import { generateLotPasses, seedSession } from '../../dev/fixtures/sessionFixtures';
import { openRecordedLot } from '../support/recordedLot';
import { pressControl } from '../support/renderApp';

async function openComparison({ laterPasses = [] } = {}) {
  await openRecordedLot('LotResult', {
    lotOverrides: { isTraining: true, trainerNote: 'Count the passes aloud.' },
    passes: [{ stiffness: 48 }, { stiffness: 50 }, { stiffness: 30, startM: 4, endM: 8 }],
    async seedRecords({ storage, lot, session }) {
      storage.repository.createRecord('trainingRuns', {
        lotId: lot.id,
        sessionId: session.id,
        softSpotLocations: [getSitePosition(3, 6), getSitePosition(3, 16)],
        estimatedPassCount: 2,
        isEstimatedReady: true,
      });
      const startMs = Date.parse(session.endedAt) + 60_000;
      await seedSession(storage, lot, generateLotPasses(lot, laterPasses, { startMs }));
    },
  });
  await pressControl('Compare');
}

test('the estimates of the driver are compared with the measurements', async () => {
  await openComparison();

  expect(screen.root).toHaveTextContent(/Passes \(median\)MatchesDriver2Measured2/);
  expect(screen.root).toHaveTextContent(/ReadinessDiffersDriverReadyMeasuredNot yet/);
});

test('each mark is confirmed or refuted', async () => {
  await openComparison();

  expect(screen.getByText('Confirmed: weak area 1')).toBeOnTheScreen();
  expect(screen.getByText('Not confirmed: on target')).toBeOnTheScreen();
});

test('the comments of the trainer are shown with the comparison', async () => {
  await openComparison();

  expect(screen.getByText('Count the passes aloud.')).toBeOnTheScreen();
});

test('a later session does not change the comparison', async () => {
  await openComparison({ laterPasses: COMPLIANT_PASSES });

  expect(screen.getByLabelText('Measured: Not yet')).toBeOnTheScreen();
});
