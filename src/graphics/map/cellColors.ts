import type { CellClass } from '../../domain/grid/cellClasses';
import { MAP_COLORS } from '../../theme/tokens';

export const CELL_CLASS_COLORS: Record<CellClass, string> = {
  ...MAP_COLORS,
  noTarget: MAP_COLORS.above,
  cold: MAP_COLORS.above,
  hot: MAP_COLORS.farBelow,
  slow: MAP_COLORS.above,
  medium: MAP_COLORS.onTarget,
  fast: MAP_COLORS.below,
  tooFast: MAP_COLORS.farBelow,
  decreased: MAP_COLORS.farBelow,
  unchanged: MAP_COLORS.below,
  increased: MAP_COLORS.onTarget,
};

/** Merged cells show the class with the highest severity, so that a failing cell stays visible. */
export const CELL_CLASS_SEVERITIES: Record<CellClass, number> = {
  onTarget: 0,
  noTarget: 0,
  medium: 0,
  increased: 0,
  above: 1,
  slow: 1,
  notMeasured: 2,
  below: 3,
  hot: 3,
  fast: 3,
  unchanged: 3,
  farBelow: 4,
  cold: 4,
  tooFast: 4,
  decreased: 4,
  targetMissed: 5,
};
