import type { Bounds, Point } from '../../domain/geometry/types';
import { fitViewport } from '../../graphics/map/viewport';
import { CONTENT_WIDTH } from '../layout/styleSheet';
import { calculatePrincipalAngle, createLotAxis, type LotAxis } from './lotAxis';
import { calculateRotatedBounds, STRIP_WIDTH, type MapLayout, type MapPanel } from './mapPanel';
import { addDistanceTicks, findStripPanels, type DistanceRange, type PanelOptions } from './strips';

/** Leaves room for the labels of the boundary corners. */
const WHOLE_LOT_PADDING = 22;
const STRIP_PADDING_Y = 4;

/** North stays up unless a rotation enlarges the lot by this factor. */
const MIN_ROTATION_GAIN = 1.25;

function layoutWholeLot(
  outline: readonly Point[],
  rotationRad: number,
  { maxPanelHeight, minPanelHeight = 0 }: PanelOptions,
): MapPanel {
  const bounds = calculateRotatedBounds(outline, rotationRad);
  const viewport = fitViewport(
    bounds,
    { width: STRIP_WIDTH - WHOLE_LOT_PADDING, height: maxPanelHeight },
    WHOLE_LOT_PADDING,
  );
  const lotHeight = Math.round((bounds.maxY - bounds.minY) * viewport.scaleY);
  const height = Math.max(lotHeight + 2 * WHOLE_LOT_PADDING, minPanelHeight);
  return {
    rotationRad,
    viewport: { ...viewport, width: CONTENT_WIDTH, height },
    distanceTicks: null,
  };
}

interface Strip {
  range: DistanceRange;
  /** Makes the chord of the strip horizontal. */
  rotationRad: number;
  /** After the rotation. */
  bounds: Bounds;
}

function measureStrip(axis: LotAxis, range: DistanceRange): Strip {
  const start = axis.locatePoint(range.startM);
  const end = axis.locatePoint(range.endM);
  const rotationRad = -Math.atan2(end.y - start.y, end.x - start.x);
  const corners = axis.listPartCorners(range.startM, range.endM);
  return { range, rotationRad, bounds: calculateRotatedBounds(corners, rotationRad) };
}

/** All strips have the same scale. */
async function layoutStrips(
  axis: LotAxis,
  ranges: DistanceRange[],
  { formatter, yieldWhenDue }: PanelOptions,
): Promise<MapPanel[]> {
  const strips: Strip[] = [];
  for (const range of ranges) {
    strips.push(measureStrip(axis, range));
    await yieldWhenDue();
  }
  const scale = STRIP_WIDTH / Math.max(...strips.map(({ bounds }) => bounds.maxX - bounds.minX));
  return strips.map(({ range, rotationRad, bounds }) => {
    const size = {
      width: Math.round((bounds.maxX - bounds.minX) * scale),
      height: Math.ceil((bounds.maxY - bounds.minY) * scale) + 2 * STRIP_PADDING_Y,
    };
    const viewport = { ...fitViewport(bounds, size), scaleX: scale, scaleY: scale };
    return addDistanceTicks({ rotationRad, viewport }, range, axis.locatePoint, formatter);
  });
}

export async function layoutAreaPanels(
  outline: readonly Point[],
  options: PanelOptions,
): Promise<MapLayout> {
  const angleRad = calculatePrincipalAngle(outline);
  const northUpPanel = layoutWholeLot(outline, 0, options);
  const rotatedPanel = layoutWholeLot(outline, -angleRad, options);
  const rotationGain = rotatedPanel.viewport.scaleX / northUpPanel.viewport.scaleX;
  const wholePanel = rotationGain < MIN_ROTATION_GAIN ? northUpPanel : rotatedPanel;
  await options.yieldWhenDue();

  const axis = createLotAxis(outline);
  const stripPanels = await findStripPanels(
    { startM: 0, endM: axis.lengthM },
    ranges => layoutStrips(axis, ranges, options),
    options,
  );
  return stripPanels !== null && stripPanels[0].viewport.scaleX > wholePanel.viewport.scaleX
    ? { panels: stripPanels, axisOrigin: axis.locatePoint(0) }
    : { panels: [wholePanel], axisOrigin: null };
}
