import { calculateDistance } from '../../domain/geometry/polygon';
import type { Point } from '../../domain/geometry/types';
import type { Size } from '../../graphics/map/viewport';
import { LIGHT_COLORS } from '../../theme/tokens';
import { markup, type Markup } from '../layout/markup';
import { toPanelPoint, type MapPanel } from './mapPanel';
import { formatPoint, renderLabel } from './svgElements';

const BADGE_RADIUS = 7;
const BADGE_SPACING = 2 * BADGE_RADIUS + 2;

/** In order of preference. A badge is beside its point, so that it hides no weak cell. */
const BADGE_OFFSETS = [1, 2, 3].flatMap(distance =>
  [
    [1, -1],
    [-1, -1],
    [1, 1],
    [-1, 1],
    [1, 0],
    [-1, 0],
  ].map(([x, y]) => ({
    x: x * distance * BADGE_SPACING,
    y: y * BADGE_SPACING,
  })),
);

type MarkerKind = 'weakArea' | 'spotTest';

export interface ReportMarker {
  kind: MarkerKind;
  number: number;
  point: Point;
}

function isInside({ x, y }: Point, { width, height }: Size): boolean {
  return x >= 0 && x <= width && y >= 0 && y <= height;
}

function clampBadgeCoordinate(coordinate: number, extent: number): number {
  return Math.max(Math.min(coordinate, extent - BADGE_SPACING / 2), BADGE_SPACING / 2);
}

function findBadgeCenter(point: Point, occupiedPoints: readonly Point[], size: Size): Point {
  const candidates = BADGE_OFFSETS.map(offset => ({
    x: clampBadgeCoordinate(point.x + offset.x, size.width),
    y: clampBadgeCoordinate(point.y + offset.y, size.height),
  }));
  const freeCandidate = candidates.find(candidate =>
    occupiedPoints.every(other => calculateDistance(candidate, other) >= BADGE_SPACING),
  );
  return freeCandidate ?? candidates[0];
}

export function renderBadge(kind: MarkerKind, center: Point, label: string): Markup {
  const { card, text } = LIGHT_COLORS;
  const isWeakArea = kind === 'weakArea';
  return markup`<g transform="translate(${formatPoint(center)})">
    <rect x="${-BADGE_RADIUS}" y="${-BADGE_RADIUS}" width="${2 * BADGE_RADIUS}" height="${2 * BADGE_RADIUS}"
      rx="${isWeakArea ? BADGE_RADIUS : 2}" fill="${isWeakArea ? text : card}" stroke="${isWeakArea ? card : text}"/>
    ${renderLabel(label, { x: 0, y: 0 }, { color: isWeakArea ? 'card' : 'text', isStrong: true })}
  </g>`;
}

export function renderMarkers(panel: MapPanel, markers: readonly ReportMarker[]): Markup {
  const { text } = LIGHT_COLORS;
  const visibleMarkers = markers
    .map(marker => ({ ...marker, point: toPanelPoint(panel, marker.point) }))
    .filter(({ point }) => isInside(point, panel.viewport));
  const occupiedPoints = visibleMarkers.map(marker => marker.point);
  const leaders: Markup[] = [];
  const badges: Markup[] = [];
  for (const { kind, number, point } of visibleMarkers) {
    const center = findBadgeCenter(point, occupiedPoints, panel.viewport);
    occupiedPoints.push(center);
    leaders.push(markup`<path d="M${formatPoint(point)}L${formatPoint(center)}" stroke="${text}"/>
      <circle transform="translate(${formatPoint(point)})" r="1.4" fill="${text}"/>`);
    badges.push(renderBadge(kind, center, String(number)));
  }
  return markup`${leaders}${badges}`;
}
