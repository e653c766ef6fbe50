import { screen } from '@testing-library/react-native';
import { FakeApp } from '../../dev/fakes/FakeApp';
import {
  ASPHALT_LAYER_OVERRIDES,
  createRectangleBoundary,
  LANE_LOT_OVERRIDES,
  seedLot,
  SITE_ORIGIN,
} from '../../dev/fixtures/recordFixtures';
import { generatePasses, seedSession } from '../../dev/fixtures/sessionFixtures';
import {
  drawBoundary,
  emitPhoneFix,
  openFilledLotForm,
  saveLot,
  TRIANGLE_TAPS,
} from '../support/lotFormActions';
import { tapMap } from '../support/mapActions';
import { getControl, openRoute, pressControl, renderApp, typeText } from '../support/renderApp';

const RECTANGLE = createRectangleBoundary(10, 30);
const CSV_ROWS = RECTANGLE.map(({ lat, lng }) => `${lng},${lat}`).join('\n');

async function importText(text) {
  const app = await openFilledLotForm();
  app.services.documentPicker.selectedFile = { fileName: 'survey.csv', text };
  await pressControl('Set boundary');
  await pressControl('Import');
  return app;
}

async function typeCorner(text) {
  await pressControl('Type in');
  await typeText('Latitude, longitude', text);
  await pressControl('Set corner');
}

async function saveBoundary(app) {
  await pressControl('Done');
  return (await saveLot(app)).boundary;
}

describe('targets', () => {
  test('a tandem lot on asphalt requires both temperatures', async () => {
    await openFilledLotForm(ASPHALT_LAYER_OVERRIDES);

    await pressControl('Save');

    expect(screen.getAllByText('Fill in this field.')).toHaveLength(2);
  });

  test('excluded targets are stored as null', async () => {
    const app = await openFilledLotForm(ASPHALT_LAYER_OVERRIDES);
    await drawBoundary(app, TRIANGLE_TAPS);

    await pressControl('Judge stiffness');
    await pressControl('Judge temperature');

    expect(await saveLot(app)).toMatchObject({
      targetStiffness: null,
      targetTempMin: null,
      targetTempMax: null,
    });
  });

  test('an ambiguous separator is refused with its cause', async () => {
    await openFilledLotForm();
    await typeText('Min. stiffness', '1,500');

    await pressControl('Save');

    expect(screen.getByText(/decimal or thousands/)).toBeOnTheScreen();
  });

  test('a new lot starts with the targets of the latest lot in its layer', async () => {
    const app = new FakeApp();
    const { layerId } = seedLot(app.storage, { targetStiffness: 62.5 });
    await renderApp(app);

    await openRoute('LotForm', { layerId });

    expect(screen.getByLabelText('Min. stiffness')).toHaveDisplayValue('62.5');
  });
});

describe('lanes', () => {
  test('a lane lot stores its layout and no boundary', async () => {
    const app = await openFilledLotForm();
    await drawBoundary(app, TRIANGLE_TAPS);

    await pressControl('Lanes');
    await typeText('Lane count', '4');
    await typeText('Lane length', '120');

    expect(await saveLot(app)).toMatchObject({
      boundary: null,
      laneCount: 4,
      laneWidthM: 1.5,
      laneLengthM: 120,
    });
  });

  test('the mode and the lane layout are fixed after the first session', async () => {
    const app = new FakeApp();
    const lot = seedLot(app.storage, LANE_LOT_OVERRIDES);
    await seedSession(app.storage, lot, generatePasses(lot, [{}]));
    await renderApp(app);

    await openRoute('LotForm', { layerId: lot.layerId, lotId: lot.id });

    expect(getControl('Area (GPS)')).toBeDisabled();
    expect(screen.getByLabelText('Lane count')).toHaveProp('readOnly', true);
  });
});

describe('boundary', () => {
  test('GPS corners become the boundary', async () => {
    const app = await openFilledLotForm();
    await pressControl('Set boundary');

    for (const corner of RECTANGLE) {
      await emitPhoneFix(app, corner);
      await pressControl('Add GPS corner');
    }

    expect(await saveBoundary(app)).toEqual(RECTANGLE);
  });

  test('typed corners become the boundary without a fix', async () => {
    const app = await openFilledLotForm();
    await pressControl('Set boundary');

    for (const { lat, lng } of RECTANGLE) {
      await typeCorner(`${lat}, ${lng}`);
    }

    expect(await saveBoundary(app)).toEqual(RECTANGLE);
  });

  test('a typed corner moves the map from the position of the phone to the site', async () => {
    const app = await openFilledLotForm();
    await pressControl('Set boundary');
    await emitPhoneFix(app, SITE_ORIGIN);

    await typeCorner('53.55, 9.99');
    await tapMap(TRIANGLE_TAPS[0]);
    await tapMap(TRIANGLE_TAPS[1]);

    expect((await saveBoundary(app))[2]).toEqual({
      lat: expect.closeTo(53.55, 2),
      lng: expect.closeTo(9.99, 2),
    });
  });

  test('typed text that is no position is refused with an example', async () => {
    await openFilledLotForm();
    await pressControl('Set boundary');

    await typeCorner('678100, 5341000');

    expect(screen.getByText(/^Enter a latitude and a longitude/)).toBeOnTheScreen();
  });

  test('a fix worse than 5 m cannot become a corner', async () => {
    const app = await openFilledLotForm();
    await pressControl('Set boundary');

    await emitPhoneFix(app, SITE_ORIGIN, 5.1);

    expect(getControl('Add GPS corner')).toBeDisabled();
  });

  test('a selected corner moves to the next tap', async () => {
    const app = await openFilledLotForm();

    await drawBoundary(app, [
      ...TRIANGLE_TAPS,
      TRIANGLE_TAPS[2],
      { x: TRIANGLE_TAPS[0].x, y: 100 },
    ]);

    const { boundary } = await saveLot(app);
    expect(boundary).toHaveLength(3);
    expect(boundary[2].lng).toBeCloseTo(boundary[0].lng, 7);
  });

  test('Undo reverts the last corner', async () => {
    const app = await openFilledLotForm();
    await pressControl('Set boundary');
    await emitPhoneFix(app, SITE_ORIGIN);
    await tapMap(TRIANGLE_TAPS[0]);
    await tapMap(TRIANGLE_TAPS[1]);

    await pressControl('Undo');

    expect(screen.getByText('1 corner')).toBeOnTheScreen();
  });

  test('the boundary of a lot in another layer can be copied', async () => {
    const app = new FakeApp();
    const { projectId } = seedLot(app.storage, { boundary: RECTANGLE });
    await openFilledLotForm({ projectId }, app);
    await pressControl('Set boundary');

    await pressControl('Copy');
    await pressControl('West half');

    expect(await saveBoundary(app)).toEqual(RECTANGLE);
  });

  test('an imported boundary is previewed before the lot is saved', async () => {
    const app = await importText(`lon,lat\n${CSV_ROWS}`);

    expect(screen.getByText('4 corners · 300 m²')).toBeOnTheScreen();
    expect(app.storage.repository.listRecords('lots')).toEqual([]);
  });

  test('an import without a header asks for the column order', async () => {
    const app = await importText(CSV_ROWS);

    await pressControl('Longitude first');

    expect(await saveBoundary(app)).toEqual(RECTANGLE);
  });

  test('an oversized import names the limit', async () => {
    await importText('0'.repeat(6_000_000));

    expect(screen.getByText(/larger than 5 MB/)).toBeOnTheScreen();
  });
});
