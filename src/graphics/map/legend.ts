import type { CellClass, MapView } from '../../domain/grid/cellClasses';
import type { LayerKind, Lot } from '../../domain/records';
import type { Localization } from '../../i18n/localization';
import { CELL_CLASS_COLORS } from './cellColors';
import { getClassRanges, type LegendContext, type LegendOptions } from './legendRanges';

export interface LegendEntry {
  cellClass: CellClass;
  color: string;
  label: string;
  /** The values of the class, without the unit. Empty when it has none. */
  range: string;
}

export interface Legend {
  /** The name of the view and its unit. */
  title: string;
  unitSymbol: string;
  /** Omits the classes that cannot occur with the targets of the lot. */
  entries: LegendEntry[];
}

function getUnitSymbol({ view, lot, formatter }: LegendContext): string {
  const symbols: Record<MapView, string> = {
    targets: '',
    stiffness: lot.stiffnessUnit,
    passes: '',
    lastTemperature: formatter.getUnit('temperature').symbol,
    evaluatedTemperature: formatter.getUnit('temperature').symbol,
    speed: formatter.getUnit('speed').symbol,
    change: '%',
  };
  return symbols[view];
}

function getClassLabel(cellClass: CellClass, { view, t }: LegendContext): string {
  const isProgressClass =
    cellClass === 'farBelow' || cellClass === 'below' || cellClass === 'onTarget';
  if (view === 'targets' && isProgressClass) {
    return t(`map.progressClass.${cellClass}`);
  }
  return cellClass === 'notMeasured' ? t('common.notMeasured') : t(`map.cellClass.${cellClass}`);
}

export function buildLegend(options: LegendOptions, localization: Localization): Legend {
  const context = { ...options, ...localization };
  const ranges = getClassRanges(context);
  const entries = (Object.keys(ranges) as CellClass[]).flatMap(cellClass => {
    const range = ranges[cellClass];
    const label = getClassLabel(cellClass, context);
    return range === undefined
      ? []
      : { cellClass, color: CELL_CLASS_COLORS[cellClass], label, range };
  });
  const unitSymbol = getUnitSymbol(context);
  const viewName = localization.t(`map.view.${options.view}`);
  return { title: unitSymbol ? `${viewName}, ${unitSymbol}` : viewName, unitSymbol, entries };
}

/** The views of a result or report. */
export function listMapViews(lot: Lot, layerKind: LayerKind): MapView[] {
  const temperatureViews: MapView[] = lot.machineType === 'tandem' ? ['evaluatedTemperature'] : [];
  const changeViews: MapView[] = layerKind === 'earthwork' ? ['change'] : [];
  return ['targets', 'stiffness', 'passes', ...temperatureViews, 'speed', ...changeViews];
}

/** The views of a recording or its replay. */
export function listLiveMapViews(lot: Lot, layerKind: LayerKind): MapView[] {
  return listMapViews(lot, layerKind).map(view =>
    view === 'evaluatedTemperature' ? 'lastTemperature' : view,
  );
}
