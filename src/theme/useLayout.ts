import { useWindowDimensions } from 'react-native';
import { BREAKPOINTS, MAX_FONT_SCALE } from './tokens';

export interface Layout {
  width: number;
  height: number;
  fontScale: number;
  isLandscape: boolean;
  hasTwoColumns: boolean;
  hasSidePane: boolean;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    width,
    height,
    fontScale: Math.min(fontScale, MAX_FONT_SCALE),
    isLandscape: width > height,
    hasTwoColumns: width >= BREAKPOINTS.twoColumns,
    // A large phone in landscape is wide enough, but too low for a pane.
    hasSidePane: width >= BREAKPOINTS.sidePane && height >= BREAKPOINTS.sidePaneHeight,
  };
}
