import { screen } from '@testing-library/react-native';
import { generatePasses } from '../../dev/fixtures/sessionFixtures';
import { tapMap } from '../support/mapActions';
import { openRecordedLot } from '../support/recordedLot';
import { pressControl } from '../support/renderApp';

function openStripResult(passCount) {
  return openRecordedLot('LotResult', {
    lotOverrides: { targetPasses: 3, targetStiffness: 45 },
    generateSamples: lot => generatePasses(lot, Array(passCount).fill({ stiffness: 50 })),
  });
}

test('acceptance 7: a cell with 3 of 3 passes and stiffness above target is compliant', async () => {
  await openStripResult(3);

  expect(screen.root).toHaveTextContent(
    /Rolled area on target\D*100\s%Lot rolled25\s%Lot on target25\s%/,
  );
});

test('acceptance 7: the same cell with 2 of 3 passes is not compliant', async () => {
  await openStripResult(2);

  expect(screen.root).toHaveTextContent(
    /Rolled area on target\D*0\s%Lot rolled25\s%Lot on target0\s%/,
  );
});

test('acceptance 8: the evaluation shows +25 % for a cell whose stiffness rose from 40 to 50', async () => {
  await openRecordedLot('LotResult', {
    passes: [{ stiffness: 40 }, { stiffness: 46 }, { stiffness: 50 }],
  });

  await pressControl('Evaluation');
  expect(screen.root).toHaveTextContent(/Mean stiffness change\+25\s%/);

  await pressControl('Stiffness change map');
  await tapMap({ x: 200, y: 200 });
  expect(screen.getByLabelText('Total change: +25 %')).toBeOnTheScreen();
});
