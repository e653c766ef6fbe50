import type { Lot } from '../../../src/domain/records';
import {
  ASPHALT_LAYER_OVERRIDES,
  ASPHALT_LOT_OVERRIDES,
  getSitePosition,
  LANE_LOT_OVERRIDES,
  seedLayer,
  seedLot,
} from '../../fixtures/recordFixtures';
import type { Scenario, ScenarioContext } from '../scenario';

const BOUNDARY = [
  getSitePosition(0, 0),
  getSitePosition(14, -6),
  getSitePosition(34, 30),
  getSitePosition(20, 38),
];

async function openNewLot({ app, openRoute }: ScenarioContext): Promise<void> {
  await openRoute('LotForm', { layerId: seedLayer(app.storage, ASPHALT_LAYER_OVERRIDES).id });
}

async function openLot(
  { app, openRoute }: ScenarioContext,
  overrides: Partial<Lot>,
): Promise<void> {
  const { id: lotId, layerId } = seedLot(app.storage, { ...ASPHALT_LOT_OVERRIDES, ...overrides });
  await openRoute('LotForm', { layerId, lotId });
}

async function openEditor(
  context: ScenarioContext,
  boundary = BOUNDARY,
  accuracyM = 2.4,
): Promise<void> {
  await openLot(context, { boundary });
  await context.pressControl('Edit boundary');
  context.app.services.locationClient.emitFix({
    ...getSitePosition(26, 4),
    accuracyM,
    speedKmh: 0,
    headingDeg: null,
  });
}

async function importText(context: ScenarioContext, text: string): Promise<void> {
  context.app.services.documentPicker.selectedFile = { fileName: 'survey.csv', text };
  await openEditor(context);
  await context.pressControl('Import');
}

export const lotScenarios: Scenario[] = [
  { name: 'lot-form-new', prepareState: openNewLot },
  {
    name: 'lot-form-error',
    async prepareState(context) {
      await openNewLot(context);
      await context.typeText('Min. temp.', '150');
      await context.typeText('Max. temp.', '120');
      await context.pressControl('Save');
      await context.revealText('Judge temperature');
    },
  },
  {
    name: 'lot-form-boundary',
    async prepareState(context) {
      await openLot(context, { boundary: BOUNDARY });
      await context.revealText('Edit boundary');
    },
  },
  {
    name: 'lot-form-lanes',
    async prepareState(context) {
      await openLot(context, LANE_LOT_OVERRIDES);
      await context.revealText('Lane length');
    },
  },
  { name: 'boundary-editor-drawn', prepareState: context => openEditor(context) },
  {
    name: 'boundary-editor-invalid',
    prepareState: context =>
      openEditor(context, [BOUNDARY[0], BOUNDARY[2], BOUNDARY[1], BOUNDARY[3]], 14),
  },
  {
    name: 'boundary-editor-permission',
    async prepareState(context) {
      context.app.services.permissionClient.states.location = 'denied';
      await openNewLot(context);
      await context.pressControl('Set boundary');
    },
  },
  {
    name: 'boundary-editor-coordinates',
    async prepareState(context) {
      await openEditor(context);
      await context.pressControl('Type in');
    },
  },
  {
    name: 'boundary-import-choice',
    prepareState: context =>
      importText(context, BOUNDARY.map(({ lat, lng }) => `${lat},${lng}`).join('\n')),
  },
  {
    name: 'boundary-import-error',
    prepareState: context =>
      importText(context, 'x,y\n678100,5341000\n678150,5341000\n678150,5341050'),
  },
];
