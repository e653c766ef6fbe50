import { FakeApp } from '../../dev/fakes/FakeApp';
import { seedLayer, SITE_ORIGIN } from '../../dev/fixtures/recordFixtures';
import { tapMap } from './mapActions';
import { applyChange, openRoute, pressControl, renderApp, typeText } from './renderApp';

export const TRIANGLE_TAPS = [
  { x: 100, y: 300 },
  { x: 250, y: 300 },
  { x: 250, y: 100 },
];

/** Opens the form of a new lot and enters its name, passes and stiffness. */
export async function openFilledLotForm(layerOverrides = {}, app = new FakeApp()) {
  const layer = seedLayer(app.storage, layerOverrides);
  await renderApp(app);
  await openRoute('LotForm', { layerId: layer.id });
  await typeText('Lot name', 'Lot 1');
  await typeText('Passes', '4');
  await typeText('Min. stiffness', '45');
  return app;
}

export function emitPhoneFix(app, position, accuracyM = 2) {
  return applyChange(() =>
    app.services.locationClient.emitFix({ ...position, accuracyM, speedKmh: 0, headingDeg: null }),
  );
}

export async function drawBoundary(app, screenPoints) {
  await pressControl('Set boundary');
  await emitPhoneFix(app, SITE_ORIGIN);
  for (const screenPoint of screenPoints) {
    await tapMap(screenPoint);
  }
  await pressControl('Done');
}

export async function saveLot(app) {
  await pressControl('Save');
  return app.storage.repository.listRecords('lots').find(lot => lot.name === 'Lot 1');
}
