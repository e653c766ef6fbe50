import type { Lot } from '../../domain/records';
import type { Formatter } from '../../i18n/formatter';
import { getGridSpacing, listMultiples } from './gridLines';
import { getVisibleBounds, toScreenPoint, type Viewport } from './viewport';

const MIN_LANE_LABEL_SPACING = 18;

export interface AxisTick {
  /** Screen x for a lane, screen y for a distance. */
  position: number;
  label: string;
}

/** Skips lane numbers where they would overlap. Empty on an area lot. */
export function listLaneTicks(viewport: Viewport, { laneCount, laneWidthM }: Lot): AxisTick[] {
  if (laneCount === null || laneWidthM === null) {
    return [];
  }
  const laneStep = Math.ceil(MIN_LANE_LABEL_SPACING / (laneWidthM * viewport.scaleX));
  return listMultiples(laneStep, 0, laneCount - 1).map(laneIndex => ({
    position: toScreenPoint(viewport, { x: (laneIndex + 0.5) * laneWidthM, y: 0 }).x,
    label: String(laneIndex + 1),
  }));
}

export function listDistanceTicks(viewport: Viewport, formatter: Formatter): AxisTick[] {
  const { minY, maxY } = getVisibleBounds(viewport);
  return listMultiples(getGridSpacing(viewport, formatter).lengthM, minY, maxY).map(distanceM => ({
    position: toScreenPoint(viewport, { x: 0, y: distanceM }).y,
    label: formatter.formatSetting(distanceM, 'distance'),
  }));
}
