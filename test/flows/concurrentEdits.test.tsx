import { screen } from '@testing-library/react-native';
import { FakeApp } from '../../dev/fakes/FakeApp';
import {
  ASPHALT_LAYER_OVERRIDES,
  ASPHALT_LOT_OVERRIDES,
  LANE_LOT_OVERRIDES,
  seedLayer,
  seedLot,
} from '../../dev/fixtures/recordFixtures';
import { seedLinearSpotTests } from '../../dev/fixtures/resultFixtures';
import { seedSessionRecord } from '../../dev/fixtures/sessionFixtures';
import { applyChange, openRoute, pressControl, renderApp, typeText } from '../support/renderApp';

async function openForm(lotOverrides, routeName = 'LotForm') {
  const app = new FakeApp();
  const { storage } = app;
  const lot = seedLot(storage, lotOverrides);
  await renderApp(app);
  await openRoute(routeName, { layerId: lot.layerId, lotId: lot.id });
  return {
    storage,
    lot,
    updateLot: changes =>
      applyChange(() => storage.repository.updateRecord('lots', lot.id, changes)),
    addSession: () => applyChange(() => seedSessionRecord(storage, lot)),
    addSpotTest: () => applyChange(() => seedLinearSpotTests(storage, lot, 1)),
    async saveLot() {
      await pressControl('Save');
      return storage.repository.getRecord('lots', lot.id);
    },
  };
}

test('a save keeps a concurrent edit of an independent field', async () => {
  const { updateLot, saveLot } = await openForm();
  await typeText('Passes', '6');

  await updateLot({ name: 'Renamed' });

  expect(await saveLot()).toMatchObject({ name: 'Renamed', targetPasses: 6 });
});

test('a save never mixes two temperature ranges', async () => {
  const { updateLot, saveLot } = await openForm(ASPHALT_LOT_OVERRIDES);
  await typeText('Min. temp.', '140');

  await updateLot({ targetTempMax: 120 });

  expect(await saveLot()).toMatchObject({ targetTempMin: 140, targetTempMax: 160 });
});

test('a stiffness target is saved with the unit that the form showed', async () => {
  const { updateLot, saveLot } = await openForm();
  await typeText('Min. stiffness', '50');

  await updateLot({ targetStiffness: 120, stiffnessUnit: 'MN/m²' });

  expect(await saveLot()).toMatchObject({ targetStiffness: 50, stiffnessUnit: 'CMV' });
});

test('a first session reverts an edited lane layout with a message', async () => {
  const { addSession, saveLot } = await openForm(LANE_LOT_OVERRIDES);
  await typeText('Lane count', '2');
  await typeText('Passes', '6');

  await addSession();

  expect(screen.getByText(/locked some fields/)).toBeOnTheScreen();
  expect(await saveLot()).toMatchObject({ laneCount: 4, targetPasses: 6 });
});

test('a first session reverts an edited mode', async () => {
  const { lot, addSession, saveLot } = await openForm();
  await pressControl('Lanes');
  await typeText('Lane count', '2');
  await typeText('Lane width', '2');

  await addSession();

  expect(await saveLot()).toEqual(lot);
});

test('a new lane length keeps the lanes that the driver split before recording', async () => {
  const { updateLot, addSession, saveLot } = await openForm(LANE_LOT_OVERRIDES);
  await typeText('Lane length', '80');

  await updateLot({ laneCount: 8 });
  await addSession();

  expect(await saveLot()).toMatchObject({ laneCount: 8, laneLengthM: 80 });
});

test('a first session reverts a move to a layer of another kind', async () => {
  const { storage, lot, addSession, saveLot } = await openForm();
  await applyChange(() =>
    seedLayer(storage, { ...ASPHALT_LAYER_OVERRIDES, projectId: lot.projectId }),
  );
  await pressControl(ASPHALT_LAYER_OVERRIDES.name);

  await addSession();

  expect((await saveLot()).layerId).toBe(lot.layerId);
});

test('a first spot test reverts an edited stiffness unit and its target', async () => {
  const { addSpotTest, saveLot } = await openForm();
  await pressControl('MN/m²');
  await typeText('Min. stiffness', '120');

  await addSpotTest();

  expect(await saveLot()).toMatchObject({ targetStiffness: 45, stiffnessUnit: 'CMV' });
});

test('a first spot test reverts an edited reference kind', async () => {
  const { addSpotTest, saveLot } = await openForm({}, 'VerificationRules');
  await pressControl('Density');

  await addSpotTest();

  expect((await saveLot()).verificationRules.referenceKind).toBe('plateLoadModulus');
});

test('a first lot reverts an edited layer kind', async () => {
  const app = new FakeApp();
  const layer = seedLayer(app.storage);
  const { id: layerId, projectId } = layer;
  await renderApp(app);
  await openRoute('LayerForm', { projectId, layerId });
  await pressControl('Asphalt');

  await applyChange(() => seedLot(app.storage, {}, layer));
  await pressControl('Save');

  expect(app.storage.repository.getRecord('layers', layerId).kind).toBe('earthwork');
});
