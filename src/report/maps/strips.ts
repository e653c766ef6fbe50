import type { Point } from '../../domain/geometry/types';
import { convertFromUnit } from '../../domain/units';
import { listMultiples } from '../../graphics/map/gridLines';
import { getScaleBar } from '../../graphics/map/scaleBar';
import type { Formatter } from '../../i18n/formatter';
import type { YieldWhenDue } from '../../platform/timeSlicer';
import { DISTANCE_AXIS_HEIGHT, sumPanelHeights, toPanelPoint, type MapPanel } from './mapPanel';

/** In metres or feet. */
const ROUND_STRIP_LENGTHS = [1, 10, 100].flatMap(factor =>
  [100, 120, 140, 160, 200, 250, 300, 400, 500, 600, 800].map(length => length * factor),
);

/** At this length a cell is about 0.8 mm wide on paper. */
const MIN_STRIP_LENGTH_M = 100;

/** Strips must enlarge the map by this factor. */
const MIN_ENLARGEMENT = 1.5;

/** A remainder below this share of a strip extends the last strip. */
const MAX_REMAINDER_RATIO = 0.03;
const MAX_TICK_SPACING = 170;

/** A tick this close beyond the end of a strip is still drawn. */
const TICK_TOLERANCE = 2;

export interface DistanceRange {
  startM: number;
  endM: number;
}

export interface PanelOptions {
  /** The height for all strips together. */
  maxHeight: number;
  maxPanelHeight: number;
  /** Applies to a lot that is drawn in one piece. */
  minPanelHeight?: number;
  formatter: Formatter;
  yieldWhenDue: YieldWhenDue;
}

function splitRange({ startM, endM }: DistanceRange, stripLengthM: number): DistanceRange[] {
  const stripCount = Math.ceil((endM - startM) / stripLengthM - MAX_REMAINDER_RATIO);
  return Array.from({ length: stripCount }, (_, index) => ({
    startM: startM + index * stripLengthM,
    endM: index === stripCount - 1 ? endM : startM + (index + 1) * stripLengthM,
  }));
}

/** The shortest strips of a round length that fit `maxHeight`, or null when there are none. */
export async function findStripPanels(
  range: DistanceRange,
  layoutStrips: (ranges: DistanceRange[]) => MapPanel[] | Promise<MapPanel[]>,
  { maxHeight, maxPanelHeight, formatter, yieldWhenDue }: PanelOptions,
): Promise<MapPanel[] | null> {
  const candidates = ROUND_STRIP_LENGTHS.map(length =>
    convertFromUnit(length, formatter.getUnit('distance')),
  )
    .filter(
      lengthM =>
        lengthM >= MIN_STRIP_LENGTH_M && lengthM * MIN_ENLARGEMENT < range.endM - range.startM,
    )
    .map(lengthM => splitRange(range, lengthM))
    .filter(ranges => ranges.length * DISTANCE_AXIS_HEIGHT < maxHeight);
  for (const ranges of candidates) {
    await yieldWhenDue();
    const panels = await layoutStrips(ranges);
    if (
      sumPanelHeights(panels) <= maxHeight &&
      panels.every(panel => panel.viewport.height <= maxPanelHeight)
    ) {
      return panels;
    }
  }
  return null;
}

export function addDistanceTicks(
  panel: Omit<MapPanel, 'distanceTicks'>,
  { startM, endM }: DistanceRange,
  locatePoint: (distanceM: number) => Point,
  formatter: Formatter,
): MapPanel {
  const { scaleX } = panel.viewport;
  const stepM = getScaleBar(scaleX, MAX_TICK_SPACING, formatter).lengthM;
  const toleranceM = TICK_TOLERANCE / scaleX;
  const distanceTicks = listMultiples(stepM, startM - toleranceM, endM + toleranceM).map(
    distanceM => ({
      position: toPanelPoint(panel, locatePoint(distanceM)).x,
      label: formatter.formatSetting(distanceM, 'distance'),
    }),
  );
  return { ...panel, distanceTicks };
}
