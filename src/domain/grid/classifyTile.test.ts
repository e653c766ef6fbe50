import {
  ASPHALT_LOT_OVERRIDES,
  EARTHWORK_LOT_FIELDS,
  LANE_LOT_OVERRIDES,
} from '../../../dev/fixtures/recordFixtures';
import { generatePasses } from '../../../dev/fixtures/sessionFixtures';
import { accumulateSessions } from '../../../dev/fixtures/trackFixtures';
import { DEFAULT_COLOR_THRESHOLDS } from '../settings';
import { CELL_CLASSES_BY_VIEW } from './cellClasses';
import { classifyTile, UNCOVERED_CLASS_INDEX } from './classifyTile';

const LOT = { ...EARTHWORK_LOT_FIELDS, ...ASPHALT_LOT_OVERRIDES };

function classifyPasses(view, passes, lot = LOT) {
  const samples = generatePasses(
    lot,
    passes.map(pass => ({ tempC: 130, endM: 10, ...pass })),
  );
  const [tile] = accumulateSessions(lot, { samples }).grid.listTiles();
  return classifyTile(tile, { view, lot, thresholds: DEFAULT_COLOR_THRESHOLDS });
}

function getCellClass(view, passes, lot) {
  return CELL_CLASSES_BY_VIEW[view][classifyPasses(view, passes, lot).classIndices[0]];
}

it.each([
  ['targets', 1, {}, 'farBelow'],
  ['targets', 2, {}, 'below'],
  ['targets', 3, {}, 'onTarget'],
  ['targets', 9, { stiffness: 200 }, 'onTarget'],
  ['targets', 3, { stiffness: 44.99 }, 'targetMissed'],
  ['targets', 3, { tempC: 99.9 }, 'targetMissed'],
  ['targets', 3, { stiffness: null, tempC: 99.9 }, 'targetMissed'],
  ['targets', 3, { stiffness: null }, 'notMeasured'],
  ['targets', 3, { tempC: null }, 'notMeasured'],
  ['stiffness', 1, { stiffness: 35.99 }, 'farBelow'],
  ['stiffness', 1, { stiffness: 36 }, 'below'],
  ['stiffness', 1, { stiffness: 45 }, 'onTarget'],
  ['stiffness', 1, { stiffness: 67.5 }, 'onTarget'],
  ['stiffness', 1, { stiffness: 67.51 }, 'above'],
  ['stiffness', 1, { stiffness: 0 }, 'notMeasured'],
  ['passes', 6, {}, 'onTarget'],
  ['passes', 7, {}, 'above'],
  ['lastTemperature', 1, { tempC: 99.9 }, 'cold'],
  ['lastTemperature', 1, { tempC: 100 }, 'onTarget'],
  ['lastTemperature', 1, { tempC: 160 }, 'onTarget'],
  ['lastTemperature', 1, { tempC: 160.1 }, 'hot'],
  ['lastTemperature', 1, { tempC: null }, 'notMeasured'],
  ['speed', 1, { speedKmh: 1.9 }, 'slow'],
  ['speed', 1, { speedKmh: 2 }, 'medium'],
  ['speed', 1, { speedKmh: 6 }, 'fast'],
  ['speed', 1, { speedKmh: 6.1 }, 'tooFast'],
  ['change', 1, {}, 'notMeasured'],
  ['change', 2, {}, 'unchanged'],
])('classifies the %s of %d passes with %j as %s', (view, passCount, pass, expectedClass) => {
  expect(getCellClass(view, Array(passCount).fill(pass))).toBe(expectedClass);
});

it.each([
  [47, 'decreased'],
  [47.5, 'unchanged'],
  [52.5, 'increased'],
])('classifies a change from 50 to %d as %s', (stiffness, expectedClass) => {
  expect(getCellClass('change', [{ stiffness: 50 }, { stiffness }])).toBe(expectedClass);
});

it('shows a cool finishing pass only in the last temperature', () => {
  const passes = [{}, {}, {}, { tempC: 70 }];
  expect(getCellClass('lastTemperature', passes)).toBe('cold');
  expect(getCellClass('evaluatedTemperature', passes)).toBe('onTarget');
});

it.each(['stiffness', 'lastTemperature'])('does not judge the %s without a target', view => {
  expect(getCellClass(view, [{}], { ...EARTHWORK_LOT_FIELDS, targetStiffness: null })).toBe(
    'noTarget',
  );
});

it('gives no class to a cell that is not covered', () => {
  expect(classifyPasses('passes', [{}]).classIndices[3]).toBe(UNCOVERED_CLASS_INDEX);
});

it('sums the area of each class', () => {
  expect(classifyPasses('passes', [{}, { endM: 4 }]).areasM2).toEqual([9, 6, 0, 0]);
});

it('counts only the area that the drum covers in a wide lane', () => {
  const lot = { ...LOT, ...LANE_LOT_OVERRIDES, laneWidthM: 3 };
  expect(classifyPasses('passes', [{}], lot).areasM2).toEqual([15, 0, 0, 0]);
});
