import { screen } from '@testing-library/react-native';
import { getSitePosition, LANE_LOT_OVERRIDES } from '../../dev/fixtures/recordFixtures';
import { overrideRules, seedLinearSpotTests } from '../../dev/fixtures/resultFixtures';
import {
  BASE_SAMPLE,
  generateLotPasses,
  generatePasses,
  seedSession,
} from '../../dev/fixtures/sessionFixtures';
import { layoutMap, tapMap } from '../support/mapActions';
import { openRecordedLot } from '../support/recordedLot';
import { applyChange, getRouteName, pressControl, typeText } from '../support/renderApp';

async function openCalibration(spotTestCount, requiredReferenceValue = null) {
  const context = await openRecordedLot('Verification', {
    lotOverrides: overrideRules({ requiredReferenceValue }),
    seedRecords: ({ storage, lot }) => seedLinearSpotTests(storage, lot, spotTestCount),
  });
  await pressControl('Calibration');
  return context;
}

async function saveReferenceValue(text) {
  await typeText('Plate load modulus', text);
  await pressControl('Save');
}

test('a weak area is marked on the map and listed with its lane and distance', async () => {
  await openRecordedLot('Verification', {
    lotOverrides: LANE_LOT_OVERRIDES,
    generateSamples: lot =>
      generatePasses(lot, [{ stripIndex: 1, stiffness: 30, startM: 4, endM: 8 }]),
  });

  await pressControl('Weak areas');
  await layoutMap();

  expect(screen.getAllByTestId('mapMarker')).toHaveLength(1);
  expect(screen.getByLabelText('6.0 m², down to 30.0 CMV')).toHaveTextContent(/Lane 2, 6\.0\sm/);
});

test('a spot test placed by a tap takes the roller value there', async () => {
  await openCalibration(0);

  await pressControl('Add spot test');
  await tapMap({ x: 200, y: 200 });
  await saveReferenceValue('102,5');

  expect(screen.getByText('102.5 MN/m² · 50.0 CMV')).toBeOnTheScreen();
});

test('a spot test can be placed at the position of the phone', async () => {
  const { app, storage } = await openCalibration(0);
  const location = getSitePosition(2, 5);

  await pressControl('Add spot test');
  await applyChange(() => app.services.locationClient.emitFix({ ...location, accuracyM: 2 }));
  await pressControl('My position');
  await saveReferenceValue('100');

  expect(storage.repository.listRecords('spotTests')).toMatchObject([
    { location, rollerValue: 50 },
  ]);
});

test('a spot test without a roller value is refused', async () => {
  await openCalibration(0);

  await pressControl('Add spot test');
  await tapMap({ x: 10, y: 200 });
  await saveReferenceValue('100');

  expect(screen.getByText(/measured no stiffness there/)).toBeOnTheScreen();
  expect(getRouteName()).toBe('SpotTestForm');
});

test('editing the reference value keeps the roller value of the pair', async () => {
  await openCalibration(1);

  await pressControl('Spot test 1');
  await pressControl('Edit spot test');
  await saveReferenceValue('64');

  expect(screen.getByText('64 MN/m² · 30.0 CMV')).toBeOnTheScreen();
});

describe('a spot test whose session is excluded', () => {
  beforeEach(async () => {
    let sessionId;
    const { storage, lot } = await openRecordedLot('Verification', {
      async seedRecords(context) {
        const startMs = BASE_SAMPLE.timestampMs + 3_600_000;
        const samples = generateLotPasses(context.lot, [{ stiffness: 80 }], { startMs });
        sessionId = (await seedSession(context.storage, context.lot, samples)).id;
      },
    });
    await pressControl('Calibration');
    await pressControl('Add spot test');
    await tapMap({ x: 200, y: 200 });
    await saveReferenceValue('100');
    const exclusion = { lotId: lot.id, sessionId, reason: 'Wrong layer' };
    await applyChange(() => storage.repository.createRecord('sessionExclusions', exclusion));
  });

  test('is listed as not counted', () => {
    expect(screen.getByText('100 MN/m² · Not counted')).toBeOnTheScreen();
    expect(screen.getByText('0 of the 9 spot tests needed.')).toBeOnTheScreen();
  });

  test('takes the value of the remaining sessions when it is saved again', async () => {
    await pressControl('Spot test 1');
    await pressControl('Edit spot test');
    await pressControl('Save');

    expect(screen.getByText('100 MN/m² · 50.0 CMV')).toBeOnTheScreen();
  });
});

test('a spot test is deleted after a confirmation', async () => {
  await openCalibration(1);

  await pressControl('Spot test 1');
  await pressControl('Delete spot test');
  await pressControl('Delete');

  expect(screen.getByText('No spot tests yet')).toBeOnTheScreen();
});

test('a required reference value that the lot misses fails the verdict', async () => {
  await openCalibration(9);

  await pressControl('Verification rules');
  await typeText('Required reference value', '110');
  await pressControl('Save');
  await pressControl('Checks');

  expect(screen.getByText('Targets not met')).toBeOnTheScreen();
});

test('the adopted target is applied to the cells', async () => {
  await openCalibration(9, 110);

  await pressControl(/^Use 55\sCMV as target/);
  await pressControl('Adopt target');
  await pressControl('Checks');

  expect(screen.getByText('1 weak area of 120.0 m².')).toBeOnTheScreen();
});

test('a rule outside its range is refused', async () => {
  await openRecordedLot('VerificationRules');

  await typeText('Minimum r', '7');
  await pressControl('Save');

  expect(screen.getByText('Enter a value from 0 to 1.')).toBeOnTheScreen();
});

test('restoring the default rules keeps the required reference value', async () => {
  const lotOverrides = overrideRules({ gainLimitPct: 12, requiredReferenceValue: 110 });
  const { storage, lot } = await openRecordedLot('VerificationRules', { lotOverrides });

  await pressControl('Restore defaults');
  await pressControl('Save');

  expect(storage.repository.getRecord('lots', lot.id)).toMatchObject(
    overrideRules({ requiredReferenceValue: 110 }),
  );
});
