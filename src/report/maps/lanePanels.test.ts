import { createTestLocalization } from '../../../dev/fixtures/localizationFixtures';
import { LANE_LOT_OVERRIDES } from '../../../dev/fixtures/recordFixtures';
import { measureTestLot } from '../../../dev/fixtures/resultFixtures';
import { layoutLanePanels } from './lanePanels';
import { toPanelPoint } from './mapPanel';

const OPTIONS = {
  maxHeight: 720,
  maxPanelHeight: 720,
  formatter: createTestLocalization().formatter,
  yieldWhenDue: async () => {},
};

function createLaneLot(laneLengthM) {
  return measureTestLot({ lotOverrides: { ...LANE_LOT_OVERRIDES, laneLengthM }, passes: [] });
}

test('the first lane is at the top, and the distance runs to the right', async () => {
  const compaction = await createLaneLot(20);

  const [panel] = await layoutLanePanels(compaction, OPTIONS);

  const { x, y } = toPanelPoint(
    panel,
    compaction.geometry.projectLocation({ laneIndex: 0, laneDistanceM: 15 }),
  );
  expect([x / panel.viewport.width, y / panel.viewport.height]).toEqual([
    expect.closeTo(3 / 4),
    expect.closeTo(1 / 8),
  ]);
});

test('long lanes are split into consecutive strips', async () => {
  const panels = await layoutLanePanels(await createLaneLot(300), OPTIONS);

  expect(panels.map(panel => panel.distanceTicks[0].label)).toEqual([
    '0\u00A0m',
    '100\u00A0m',
    '200\u00A0m',
  ]);
});
