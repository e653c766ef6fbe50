import { BREAKPOINTS } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';

const MIN_HEIGHT_FOR_TABS = 700;
const MAX_PANE_WIDTH = 404;
const MAX_LOW_PANE_WIDTH = 344;
const HORIZONTAL_MARGINS = 24;

interface LiveLayout {
  /** Width of the tiles and controls beside the map. Null when they are below it. */
  paneWidth: number | null;
  isPaneTall: boolean;
  controlsWidth: number;
  hasViewTabs: boolean;
  hasLargeMap: boolean;
}

export function useLiveLayout(): LiveLayout {
  const { width, height, isLandscape } = useLayout();
  const hasLargeMap = Math.min(width, height) >= BREAKPOINTS.twoColumns;
  const isPaneTall = isLandscape && hasLargeMap;
  const maxPaneWidth = isPaneTall ? MAX_PANE_WIDTH : MAX_LOW_PANE_WIDTH;
  const paneWidth = isLandscape ? Math.min(width / 2, maxPaneWidth) : null;
  return {
    paneWidth,
    isPaneTall,
    controlsWidth: paneWidth ?? width - HORIZONTAL_MARGINS,
    hasViewTabs: height >= MIN_HEIGHT_FOR_TABS,
    hasLargeMap,
  };
}
