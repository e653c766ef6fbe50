import { createTestLocalization } from '../../../dev/fixtures/localizationFixtures';
import { measureTestLot } from '../../../dev/fixtures/resultFixtures';
import { createEvaluation } from './evaluationFigures';

async function listPassChanges(passes) {
  const { passTable } = createEvaluation(
    await measureTestLot({ passes }),
    createTestLocalization(),
  );
  return passTable.rows.map(([, , change]) => change);
}

test('a pass shows the change of the mean since the previous pass', async () => {
  expect(await listPassChanges([{ stiffness: 40 }, { stiffness: 50 }])).toEqual([
    '—',
    '+25\u00A0%',
  ]);
});

test('a pass over a small part of the lot shows no change', async () => {
  expect(await listPassChanges([{ stiffness: 40 }, { stiffness: 30, endM: 4 }])).toEqual([
    '—',
    '—',
  ]);
});
