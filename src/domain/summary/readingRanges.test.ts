import { EARTHWORK_LOT_FIELDS, getSitePosition } from '../../../dev/fixtures/recordFixtures';
import { BASE_SAMPLE } from '../../../dev/fixtures/sessionFixtures';
import { isPointInPolygon, listEdges } from '../geometry/polygon';
import { createLotContext } from '../grid/lotContext';
import { createSampleTable } from '../sampleTable';
import { listReadingRanges } from './readingRanges';

const NOTCHED_BOUNDARY = [
  getSitePosition(0, 0),
  getSitePosition(30, -40),
  getSitePosition(35, 50),
  getSitePosition(15, 5),
  getSitePosition(-10, 45),
];

const { geometry, mask } = createLotContext({
  ...EARTHWORK_LOT_FIELDS,
  boundary: NOTCHED_BOUNDARY,
});

/** Each item has the fields of a sample and its point. The default point is inside the lot. */
function listRanges(items) {
  const table = createSampleTable(items.map(item => ({ ...BASE_SAMPLE, ...item })));
  const points = { xs: items.map(({ x = 20 }) => x), ys: items.map(({ y = 1.2 }) => y) };
  return listReadingRanges(table, points, mask).map(range => [range.startIndex, range.endIndex]);
}

it('selects the points of a spiral that are inside a concave boundary', () => {
  const points = Array.from({ length: 10_000 }, (_, index) => ({
    x: 15 + (index / 200) * Math.cos(index / 100),
    y: 5 + (index / 200) * Math.sin(index / 100),
  }));
  expect(listRanges(points).flatMap(range => points.slice(...range))).toEqual(
    points.filter(point => isPointInPolygon(point, listEdges(geometry.outline))),
  );
});

it.each([{ y: null }, { speedKmh: null }, { speedKmh: 0.499 }])(
  'omits a sample with %j',
  fields => {
    expect(listRanges([{}, fields, {}])).toEqual([
      [0, 1],
      [2, 3],
    ]);
  },
);

it('starts a new range when the mode changes', () => {
  expect(listRanges([{}, {}, { vibMode: 'static' }])).toEqual([
    [0, 2],
    [2, 3],
  ]);
});
