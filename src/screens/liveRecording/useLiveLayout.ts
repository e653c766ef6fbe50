import { useHasViewTabs } from '../../components/map/MapViewTabs';
import { BREAKPOINTS } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';

const MAX_PANE_WIDTH = 404;
const MAX_LOW_PANE_WIDTH = 344;
const MIN_WIDTH_FOR_FULL_TEXT = 380;
const HORIZONTAL_MARGINS = 24;

interface LiveLayout {
  /** Width of the tiles and controls beside the map. Null when they are below it. */
  paneWidth: number | null;
  isPaneTall: boolean;
  controlsWidth: number;
  hasViewTabs: boolean;
  hasLargeMap: boolean;
  /** True in a low portrait window, where the controls leave little height for the map. */
  isLow: boolean;
  /** True when the map column has no room for secondary words and icons at the font scale. */
  isNarrow: boolean;
}

export function useLiveLayout(): LiveLayout {
  const { width, height, fontScale, isLandscape } = useLayout();
  const hasViewTabs = useHasViewTabs();
  const hasLargeMap = Math.min(width, height) >= BREAKPOINTS.twoColumns;
  const isPaneTall = isLandscape && hasLargeMap;
  const maxPaneWidth = isPaneTall ? MAX_PANE_WIDTH : MAX_LOW_PANE_WIDTH;
  const paneWidth = isLandscape ? Math.min(width / 2, maxPaneWidth) : null;
  return {
    paneWidth,
    isPaneTall,
    controlsWidth: paneWidth ?? width - HORIZONTAL_MARGINS,
    hasViewTabs,
    hasLargeMap,
    isLow: !isLandscape && !hasViewTabs,
    isNarrow: (width - (paneWidth ?? 0)) / fontScale < MIN_WIDTH_FOR_FULL_TEXT,
  };
}
