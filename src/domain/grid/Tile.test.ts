import { ASPHALT_LOT_OVERRIDES, EARTHWORK_LOT_FIELDS } from '../../../dev/fixtures/recordFixtures';
import { generatePasses } from '../../../dev/fixtures/sessionFixtures';
import { accumulateSessions } from '../../../dev/fixtures/trackFixtures';

const LOT = { ...EARTHWORK_LOT_FIELDS, ...ASPHALT_LOT_OVERRIDES };

function getCellAfter(passes) {
  return accumulateSessions(LOT, { samples: generatePasses(LOT, passes) }).grid.getCell(1, 20);
}

describe('stiffness of a cell', () => {
  it('changes from the first to the last valid pass, and over the last one', () => {
    expect(getCellAfter([{ stiffness: 25 }, { stiffness: 40 }, { stiffness: 50 }])).toMatchObject({
      firstStiffness: 25,
      lastStiffness: 50,
      stiffnessChangePct: 100,
      lastPassChangePct: 25,
    });
  });

  it.each([{ stiffness: null }, { stiffness: 0 }, { stiffness: 99, vibMode: 'static' }])(
    'ignores the reading %j and counts its pass',
    invalidPass => {
      const cell = getCellAfter([
        invalidPass,
        { stiffness: 40 },
        invalidPass,
        { stiffness: 50 },
        invalidPass,
      ]);
      expect(cell).toMatchObject({
        passCount: 5,
        firstStiffness: 40,
        lastStiffness: 50,
        lastPassChangePct: 25,
      });
    },
  );

  it('has no change after one valid pass', () => {
    expect(getCellAfter([{ stiffness: 40 }, { stiffness: 0 }])).toMatchObject({
      stiffnessChangePct: null,
      lastPassChangePct: null,
    });
  });
});

describe('temperature of a cell with 3 target passes and a window of 100..160 °C', () => {
  it.each([
    ['is the latest one below the target pass', [130, 90], 90, 90],
    ['is that of a cold target pass', [130, 120, 90], 90, 90],
    ['is final after a target pass in the window', [140, 130, 120, 70], 120, 70],
    ['is final after a later pass in the window', [180, 175, 170, 150, 70], 150, 70],
    ['is the latest one while no pass is in the window', [180, 175, 170, 90], 90, 90],
    ['is not measured when the target pass has none', [140, 130, null], null, 130],
    ['can be 0 °C or lower', [0, -5.5], -5.5, -5.5],
  ])('%s', (_name, temperaturesC, evaluatedTempC, lastTempC) => {
    expect(getCellAfter(temperaturesC.map(tempC => ({ tempC })))).toMatchObject({
      evaluatedTempC,
      lastTempC,
    });
  });
});

it('averages the speed over the passes of a cell', () => {
  expect(getCellAfter([{ speedKmh: 3 }, { speedKmh: 6 }]).meanSpeedKmh).toBe(4.5);
});
