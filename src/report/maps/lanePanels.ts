import { getLotBounds } from '../../graphics/map/lotBounds';
import type { LotCompaction } from '../../storage/compaction/types';
import { DISTANCE_AXIS_HEIGHT, STRIP_WIDTH, type MapPanel } from './mapPanel';
import { addDistanceTicks, findStripPanels, type DistanceRange, type PanelOptions } from './strips';

/** The distance runs to the right, and the first lane is at the top. */
const LANE_ROTATION_RAD = -Math.PI / 2;
const MIN_STRIP_LANE_HEIGHT = 12;
const MAX_LANE_HEIGHT = 32;

export async function layoutLanePanels(
  compaction: LotCompaction,
  options: PanelOptions,
): Promise<MapPanel[]> {
  const { maxHeight, maxPanelHeight, minPanelHeight = 0, formatter } = options;
  const { maxX: lotWidthM, minY, maxY } = getLotBounds(compaction);
  const laneCount = Math.round(lotWidthM / compaction.geometry.cellWidthM);

  function getStripHeight(stripCount: number): number {
    const availableHeight =
      Math.min(Math.floor(maxHeight / stripCount), maxPanelHeight) - DISTANCE_AXIS_HEIGHT;
    const minHeight =
      stripCount > 1 ? laneCount * MIN_STRIP_LANE_HEIGHT : minPanelHeight - DISTANCE_AXIS_HEIGHT;
    return Math.max(Math.min(availableHeight, laneCount * MAX_LANE_HEIGHT), minHeight);
  }

  function layoutStrips(ranges: DistanceRange[]): MapPanel[] {
    const height = getStripHeight(ranges.length);
    const scaleX = STRIP_WIDTH / Math.max(...ranges.map(({ startM, endM }) => endM - startM));
    return ranges.map(range => {
      const viewport = {
        width: Math.round((range.endM - range.startM) * scaleX),
        height,
        center: { x: (range.startM + range.endM) / 2, y: -lotWidthM / 2 },
        scaleX,
        scaleY: height / lotWidthM,
      };
      return addDistanceTicks(
        { rotationRad: LANE_ROTATION_RAD, viewport },
        range,
        y => ({ x: 0, y }),
        formatter,
      );
    });
  }

  const lotRange = { startM: minY, endM: maxY };
  return (await findStripPanels(lotRange, layoutStrips, options)) ?? layoutStrips([lotRange]);
}
