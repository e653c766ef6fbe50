import fc from 'fast-check';
import { EARTHWORK_LOT_FIELDS, getSitePosition } from '../../../dev/fixtures/recordFixtures';
import { isPointInPolygon, listEdges } from '../geometry/polygon';
import { getCellCenter } from './cellLookup';
import { createLotContext } from './lotContext';

const SEED = 20270512;
const CELL_INDICES = Array.from({ length: 84 }, (_, index) => index - 42);
const CELL_POSITIONS = CELL_INDICES.flatMap(row => CELL_INDICES.map(column => ({ column, row })));

const starContextArbitrary = fc
  .array(fc.integer({ min: 1000, max: 10_000 }), { minLength: 3, maxLength: 12 })
  .map(radiiMm => {
    const boundary = radiiMm.map((radiusMm, index) => {
      const angleRad = (2 * Math.PI * index) / radiiMm.length;
      return getSitePosition(
        (radiusMm / 1000) * Math.cos(angleRad),
        (radiusMm / 1000) * Math.sin(angleRad),
      );
    });
    return createLotContext({ ...EARTHWORK_LOT_FIELDS, boundary });
  });

function assertForStarShapedLots(checkContext) {
  fc.assert(fc.property(starContextArbitrary, checkContext), { seed: SEED, numRuns: 25 });
}

function listMaskCells(mask) {
  return CELL_POSITIONS.filter(({ column, row }) => mask.containsCell(column, row));
}

it('contains the cells whose centre is in the boundary', () => {
  assertForStarShapedLots(({ geometry, mask }) => {
    expect(listMaskCells(mask)).toEqual(
      CELL_POSITIONS.filter(cell =>
        isPointInPolygon(getCellCenter(geometry, cell), listEdges(geometry.outline)),
      ),
    );
  });
});

it('counts the cells that it contains', () => {
  assertForStarShapedLots(({ mask }) => {
    expect(mask.cellCount).toBe(listMaskCells(mask).length);
  });
});

it('contains the points that are in the boundary', () => {
  const points = CELL_POSITIONS.map(({ column, row }) => ({ x: column * 0.47, y: row * 0.29 }));
  assertForStarShapedLots(({ geometry, mask }) => {
    expect(points.filter(({ x, y }) => mask.findRegion(x, y).isInside)).toEqual(
      points.filter(point => isPointInPolygon(point, listEdges(geometry.outline))),
    );
  });
});
