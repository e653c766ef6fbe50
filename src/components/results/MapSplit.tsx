import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/themes';
import { useLayout } from '../../theme/useLayout';

const STACKED_CLASS_NAMES = {
  hidden: { map: 'hidden', content: 'flex-1' },
  half: { map: 'h-1/2 pb-2', content: 'flex-1' },
  remaining: { map: 'flex-1 pb-2', content: 'shrink' },
};

interface MapSplitProps {
  map: ReactNode;
  /** The height of the map where it is above the content instead of beside it. */
  stackedMapHeight: keyof typeof STACKED_CLASS_NAMES;
  tabs?: ReactNode;
  /** Pinned below `children`. */
  footer?: ReactNode;
  children: ReactNode;
}

export function useIsMapBeside(): boolean {
  const { hasSidePane, isLandscape } = useLayout();
  return hasSidePane || isLandscape;
}

/** The map stays mounted in every arrangement, so it keeps its camera. */
export function MapSplit({
  map,
  stackedMapHeight,
  tabs,
  footer,
  children,
}: MapSplitProps): ReactElement {
  const { tw } = useTheme();
  const isMapBeside = useIsMapBeside();
  const classNames = isMapBeside
    ? { map: 'flex-1 pb-3 pr-0', content: 'w-2/5 min-w-90' }
    : STACKED_CLASS_NAMES[stackedMapHeight];
  const tabBar = tabs && <View style={tw`px-4 pb-2 pt-1`}>{tabs}</View>;
  return (
    <View style={tw.style('flex-1', isMapBeside && 'flex-row')}>
      {!isMapBeside && tabBar}
      <View style={tw.style('gap-2 pl-4 pr-4 pt-1', classNames.map)}>{map}</View>
      <View style={tw.style(classNames.content)}>
        {isMapBeside && tabBar}
        {children}
        {footer && <View style={tw`flex-row gap-2 px-4 pb-3 pt-2`}>{footer}</View>}
      </View>
    </View>
  );
}
