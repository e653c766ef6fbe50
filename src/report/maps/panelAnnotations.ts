import { RADIANS_PER_DEGREE } from '../../domain/geometry/localProjection';
import { calculateDistance } from '../../domain/geometry/polygon';
import type { Point } from '../../domain/geometry/types';
import { listMultiples } from '../../graphics/map/gridLines';
import { LIGHT_COLORS } from '../../theme/tokens';
import { markup, type Markup } from '../layout/markup';
import { STRIP_WIDTH, toPanelPoint, type MapPanel } from './mapPanel';
import { formatPoint, renderLabel } from './svgElements';

const NORTH_ARROW_MARGIN = 14;
const MIN_LANE_LABEL_SPACING = 10;
const CORNER_LABEL_OFFSET = 10;
const MIN_CORNER_LABEL_SPACING = 24;
const MAX_CORNER_LABEL_COUNT = 12;

/** A centred label closer than this to the left edge would be cut. */
const MIN_CENTERED_TICK_POSITION = 24;

export function formatCornerName(cornerIndex: number): string {
  return `P${cornerIndex + 1}`;
}

export function renderNorthArrow({ rotationRad, viewport }: MapPanel, label: string): Markup {
  const center = {
    x: Math.min(viewport.width, STRIP_WIDTH) + NORTH_ARROW_MARGIN,
    y: Math.min(viewport.height / 2, NORTH_ARROW_MARGIN),
  };
  const transform = `translate(${formatPoint(center)}) rotate(${(-rotationRad / RADIANS_PER_DEGREE).toFixed(1)})`;
  return markup`<path transform="${transform}" d="M0 -9L4 0H1V8H-1V0H-4Z" fill="${LIGHT_COLORS.text}"/>
    ${renderLabel(label, { x: center.x + 16, y: center.y }, { color: 'text', isStrong: true })}`;
}

export function renderDistanceAxis({ viewport, distanceTicks }: MapPanel): Markup[] {
  return (distanceTicks ?? []).map(({ position: x, label }) => {
    const anchor = x < MIN_CENTERED_TICK_POSITION ? 'start' : 'middle';
    return markup`<path d="M${formatPoint({ x, y: viewport.height })}v3" stroke="${LIGHT_COLORS.muted}"/>
      ${renderLabel(label, { x, y: viewport.height + 8 }, { anchor })}`;
  });
}

/** Skips lane labels where they would overlap. */
export function renderLanes(
  { viewport: { width, height } }: MapPanel,
  laneCount: number,
  formatLane: (laneNumber: number) => string,
): Markup {
  const laneHeight = height / laneCount;
  const edges = listMultiples(1, 0, laneCount).map(
    index => `M0 ${(index * laneHeight).toFixed(1)}H${width}`,
  );
  const labels = listMultiples(
    Math.ceil(MIN_LANE_LABEL_SPACING / laneHeight),
    0,
    laneCount - 1,
  ).map(laneIndex =>
    renderLabel(
      formatLane(laneIndex + 1),
      { x: width + 5, y: (laneIndex + 0.5) * laneHeight },
      { anchor: 'start' },
    ),
  );
  return markup`<path d="${edges}" stroke="${LIGHT_COLORS.text}" stroke-width="0.5"/>${labels}`;
}

/** Ties the map to the table of coordinates. A detailed boundary gets a selection of labels. */
export function renderCornerLabels(panel: MapPanel, outline: readonly Point[]): Markup[] {
  const { width, height } = panel.viewport;
  const cornerStep = Math.ceil(outline.length / MAX_CORNER_LABEL_COUNT);
  const labelPoints: Point[] = [];
  return listMultiples(cornerStep, 0, outline.length - 1).flatMap(cornerIndex => {
    const corner = toPanelPoint(panel, outline[cornerIndex]);
    const labelPoint = {
      x: corner.x + Math.sign(corner.x - width / 2) * CORNER_LABEL_OFFSET,
      y: corner.y + Math.sign(corner.y - height / 2) * CORNER_LABEL_OFFSET,
    };
    if (
      labelPoints.some(other => calculateDistance(other, labelPoint) < MIN_CORNER_LABEL_SPACING)
    ) {
      return [];
    }
    labelPoints.push(labelPoint);
    return markup`<circle transform="translate(${formatPoint(corner)})" r="2" fill="${LIGHT_COLORS.text}"/>
      ${renderLabel(formatCornerName(cornerIndex), labelPoint)}`;
  });
}
