import type { Lot } from '../records';
import type { ColorThresholds } from '../settings';
import { calculateRolledAreaM2 } from './cellArea';
import {
  CELL_CLASSES_BY_VIEW,
  classifyChange,
  classifyPassCount,
  classifySpeed,
  classifyStiffnessCode,
  classifyTemperatureCode,
  type CellClass,
  type MapView,
} from './cellClasses';
import { NOT_MEASURED } from './cellEncoding';
import {
  createCellTargets,
  meetsStiffnessTarget,
  meetsTemperatureTarget,
  type CellTargets,
  type LotTargets,
} from './cellTargets';
import { assertTile, TILE_CELL_COUNT, type Tile } from './Tile';
import type { CellTile } from './types';

export const UNCOVERED_CLASS_INDEX = 255;

export interface ClassificationOptions {
  view: MapView;
  lot: LotTargets & Pick<Lot, 'verificationRules'>;
  thresholds: ColorThresholds;
}

/** A class index refers to `CELL_CLASSES_BY_VIEW[view]`. */
export interface TileClassification {
  /** By cell index. */
  classIndices: Uint8Array;
  /** By class index. */
  areasM2: number[];
}

function classifyMeasurements(
  stiffnessCode: number,
  temperatureCode: number,
  targets: CellTargets,
): CellClass<'targets'> {
  const meetsStiffness = meetsStiffnessTarget(stiffnessCode, targets);
  const meetsTemperature = meetsTemperatureTarget(temperatureCode, targets);
  if (meetsStiffness && meetsTemperature) {
    return 'onTarget';
  }
  const hasFailingValue =
    (!meetsStiffness && stiffnessCode !== NOT_MEASURED) ||
    (!meetsTemperature && temperatureCode !== NOT_MEASURED);
  return hasFailingValue ? 'targetMissed' : 'notMeasured';
}

function createCellClassifier(
  tile: Tile,
  { view, lot, thresholds }: ClassificationOptions,
): (cellIndex: number) => CellClass {
  const targets = createCellTargets(lot);
  const { passCounts, lastStiffnessCodes, lastTemperatureCodes, evaluatedTemperatureCodes } = tile;
  switch (view) {
    case 'targets':
      return index =>
        passCounts[index] < targets.passCount
          ? classifyPassCount(passCounts[index], lot, thresholds)
          : classifyMeasurements(
              lastStiffnessCodes[index],
              evaluatedTemperatureCodes[index],
              targets,
            );
    case 'stiffness':
      return index => classifyStiffnessCode(lastStiffnessCodes[index], targets, thresholds);
    case 'passes':
      return index => classifyPassCount(passCounts[index], lot, thresholds);
    case 'lastTemperature':
      return index => classifyTemperatureCode(lastTemperatureCodes[index], targets);
    case 'evaluatedTemperature':
      return index => classifyTemperatureCode(evaluatedTemperatureCodes[index], targets);
    case 'speed':
      return index => classifySpeed(tile.getMeanSpeedKmh(index), thresholds);
    case 'change':
      return index => classifyChange(tile.getStiffnessChangePct(index), lot);
  }
}

export function classifyTile(tile: CellTile, options: ClassificationOptions): TileClassification {
  assertTile(tile);
  const { minUnrolledWidthsMm, cellWidthM } = tile;
  const classifyCell = createCellClassifier(tile, options);
  const cellClasses = CELL_CLASSES_BY_VIEW[options.view];
  const classIndices = new Uint8Array(TILE_CELL_COUNT).fill(UNCOVERED_CLASS_INDEX);
  const cellCounts = cellClasses.map(() => 0);
  const unrolledWidthsMm = cellClasses.map(() => 0);
  tile.listCoveredCellIndices().forEach(cellIndex => {
    const classIndex = cellClasses.indexOf(classifyCell(cellIndex));
    classIndices[cellIndex] = classIndex;
    cellCounts[classIndex]++;
    unrolledWidthsMm[classIndex] += minUnrolledWidthsMm[cellIndex];
  });
  const areasM2 = cellCounts.map((cellCount, classIndex) =>
    calculateRolledAreaM2(cellCount, unrolledWidthsMm[classIndex], cellWidthM),
  );
  return { classIndices, areasM2 };
}
