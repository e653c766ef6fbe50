import { createTestLocalization } from '../../../dev/fixtures/localizationFixtures';
import { RADIANS_PER_DEGREE } from '../../domain/geometry/localProjection';
import { calculateDistance, listEdges } from '../../domain/geometry/polygon';
import { rotatePoint } from '../../domain/geometry/rotatePoint';
import { createRectangle } from '../../domain/grid/lotGeometry';
import { layoutAreaPanels } from './areaPanels';
import { sumPanelHeights, toPanelPoint } from './mapPanel';

const OPTIONS = {
  maxHeight: 720,
  maxPanelHeight: 720,
  formatter: createTestLocalization().formatter,
  yieldWhenDue: async () => {},
};

function createRoad(widthM, lengthM, bearingDeg) {
  return createRectangle({ x: 0, y: 0 }, { x: widthM, y: lengthM }).map(corner =>
    rotatePoint(corner, -bearingDeg * RADIANS_PER_DEGREE),
  );
}

/** `locatePoint` maps an offset across the road and a distance along it to the plane. */
function createCurvedRoad(locatePoint) {
  const [leftEdge, rightEdge] = [0, 4].map(offsetM =>
    Array.from({ length: 201 }, (_, index) => locatePoint(offsetM, 10 * index)),
  );
  return [...leftEdge, ...rightEdge.reverse()];
}

function createArc(radiusM) {
  return createCurvedRoad((offsetM, distanceM) =>
    rotatePoint({ x: radiusM + offsetM, y: 0 }, distanceM / radiusM),
  );
}

function sampleOutline(outline) {
  return listEdges(outline).flatMap(({ start, end }) => {
    const stepCount = Math.ceil(2 * calculateDistance(start, end));
    return Array.from({ length: stepCount }, (_, index) => ({
      x: start.x + ((end.x - start.x) * index) / stepCount,
      y: start.y + ((end.y - start.y) * index) / stepCount,
    }));
  });
}

/** Panel sizes are rounded to whole pixels. */
function isVisible(panel, point) {
  const { x, y } = toPanelPoint(panel, point);
  return x > -0.5 && x < panel.viewport.width + 0.5 && y > 0 && y < panel.viewport.height;
}

const ROADS = [
  ...[0, 37, 90, 135, 200, 315].map(bearingDeg => [
    `at a bearing of ${bearingDeg}°`,
    createRoad(4, 2000, bearingDeg),
  ]),
  ['with a radius of 1 km', createArc(1000)],
  [
    'with an S-curve',
    createCurvedRoad((offsetM, distanceM) => ({
      x: distanceM,
      y: offsetM + 60 * Math.sin(distanceM / 300),
    })),
  ],
];

const OTHER_SHAPES = [
  ['that is almost a ring', createArc(340)],
  [
    'with a right angle',
    [
      [0, 0],
      [900, 0],
      [900, 600],
      [894, 600],
      [894, 6],
      [0, 6],
    ].map(([x, y]) => ({ x, y })),
  ],
  ['that is as wide as it is long', createRoad(400, 400, 20)],
];

test.each(ROADS)('a 2 km × 4 m road %s is at least 3 mm wide on one page', async (_, outline) => {
  const { panels } = await layoutAreaPanels(outline, OPTIONS);

  expect((4 * panels[0].viewport.scaleY * 25.4) / 96).toBeGreaterThan(3);
  expect(sumPanelHeights(panels)).toBeLessThanOrEqual(OPTIONS.maxHeight);
});

test.each([...ROADS, ...OTHER_SHAPES])(
  'every point of a lot %s is in a panel',
  async (_, outline) => {
    const { panels } = await layoutAreaPanels(outline, OPTIONS);

    expect(
      sampleOutline(outline).filter(point => !panels.some(panel => isVisible(panel, point))),
    ).toEqual([]);
  },
);

test.each(ROADS)('distances on a road %s start at its first corner', async (_, outline) => {
  const { axisOrigin } = await layoutAreaPanels(outline, OPTIONS);

  expect(calculateDistance(axisOrigin, outline[0])).toBeLessThan(5);
});

test('distances follow a curve', async () => {
  const { panels } = await layoutAreaPanels(createArc(1000), OPTIONS);

  expect(panels.at(-1).distanceTicks.at(-1).label).toBe('2,000\u00A0m');
});

test('a compact lot is drawn in one piece with north up', async () => {
  expect((await layoutAreaPanels(createRoad(40, 45, 10), OPTIONS)).panels).toMatchObject([
    { rotationRad: 0 },
  ]);
});
