import { CELL_CLASSES_BY_VIEW } from '../../domain/grid/cellClasses';
import { getCellCenter } from '../../domain/grid/cellLookup';
import { classifyTile } from '../../domain/grid/classifyTile';
import { createRectangle } from '../../domain/grid/lotGeometry';
import { getCellIndex } from '../../domain/grid/TiledGrid';
import type { Cell, LotGeometry } from '../../domain/grid/types';
import { DEFAULT_COLOR_THRESHOLDS } from '../../domain/settings';
import type { LotCompaction } from '../../storage/compaction/types';
import type { Exporter } from './types';

/** About 1 mm. */
const COORDINATE_PRECISION = 1e8;
const VALUE_PRECISION = 1e3;
const COMPLIANT_CLASS_INDEX = CELL_CLASSES_BY_VIEW.targets.indexOf('onTarget');

function roundValue(value: number | null, precision = VALUE_PRECISION): number | null {
  return value === null ? null : Math.round(value * precision) / precision;
}

/** A closed, counter-clockwise ring of [longitude, latitude] positions, as RFC 7946 requires. */
function createPolygon({ column, row }: Cell, geometry: LotGeometry): object {
  const { cellWidthM, cellHeightM } = geometry;
  const positions = createRectangle(
    { x: column * cellWidthM, y: row * cellHeightM },
    { x: (column + 1) * cellWidthM, y: (row + 1) * cellHeightM },
  )
    .map(geometry.unprojectPoint)
    .filter(location => 'lat' in location)
    .map(({ lat, lng }) => [
      roundValue(lng, COORDINATE_PRECISION),
      roundValue(lat, COORDINATE_PRECISION),
    ]);
  return { type: 'Polygon', coordinates: [[...positions, positions[0]]] };
}

function createFeature(cell: Cell, isCompliant: boolean, { lot, geometry }: LotCompaction): object {
  const isLaneCell = geometry.mode === 'lane';
  return {
    type: 'Feature',
    geometry: isLaneCell ? null : createPolygon(cell, geometry),
    properties: {
      lane_number: isLaneCell ? cell.column + 1 : undefined,
      lane_distance_m: isLaneCell ? getCellCenter(geometry, cell).y : undefined,
      area_m2: roundValue(cell.areaM2),
      on_target: isCompliant,
      passes: cell.passCount,
      first_stiffness: cell.firstStiffness,
      last_stiffness: cell.lastStiffness,
      stiffness_unit: lot.stiffnessUnit,
      stiffness_change_pct: roundValue(cell.stiffnessChangePct),
      last_pass_change_pct: roundValue(cell.lastPassChangePct),
      judged_temperature_c: cell.evaluatedTempC,
      last_temperature_c: cell.lastTempC,
      mean_speed_kmh: roundValue(cell.meanSpeedKmh),
    },
  };
}

export const cellGeoJsonExporter: Exporter = {
  fileNameSuffix: 'cells.geojson',
  mimeType: 'application/geo+json',
  countItems: ({ summary }) => summary.coveredCellCount,

  async writeContent(output, { lot, compaction }) {
    let separator = '\n';
    await output.appendText('{"type":"FeatureCollection","features":[');
    for (const tile of compaction.grid.listTiles()) {
      // Compliance does not depend on the thresholds.
      const { classIndices } = classifyTile(tile, {
        view: 'targets',
        lot,
        thresholds: DEFAULT_COLOR_THRESHOLDS,
      });
      await output.appendItems(compaction.grid.listTileCells(tile), cell => {
        const isCompliant =
          classIndices[getCellIndex(cell.column, cell.row)] === COMPLIANT_CLASS_INDEX;
        const text = separator + JSON.stringify(createFeature(cell, isCompliant, compaction));
        separator = ',\n';
        return text;
      });
    }
    await output.appendText('\n]}\n');
  },
};
