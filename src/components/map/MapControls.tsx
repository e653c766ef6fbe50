import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../theme/themes';
import { MAP_BUTTON_SIZE, MapButton } from './MapButton';

const BUTTON_ZOOM_FACTOR = 2;
const BUTTON_GAP = 8;
const BUTTON_PITCH = MAP_BUTTON_SIZE + BUTTON_GAP;

interface MapControlsProps {
  mapHeight: number;
  isLaneMap: boolean;
  canFollow: boolean;
  isFollowing: boolean;
  onZoom: (zoomFactor: number) => void;
  onModeChange: (mode: 'fit' | 'follow') => void;
  /** Further buttons, at the bottom edge. */
  children: ReactNode;
}

export function MapControls({
  mapHeight,
  isLaneMap,
  canFollow,
  isFollowing,
  onZoom,
  onModeChange,
  children,
}: MapControlsProps): ReactElement {
  const { t } = useLocalization();
  const { tw } = useTheme();
  const nextMode = canFollow && !isFollowing ? 'follow' : 'fit';
  const isModeButtonInColumn = mapHeight >= 3 * MAP_BUTTON_SIZE;
  const modeButton = (
    <MapButton
      icon={canFollow ? 'location-crosshairs' : 'expand'}
      label={t(`map.${nextMode}`)}
      isActive={canFollow && isFollowing}
      onPress={() => onModeChange(nextMode)}
    />
  );
  const hasRoomBelowColumn = mapHeight >= 4 * BUTTON_PITCH + BUTTON_GAP;
  return (
    <>
      <View
        pointerEvents="box-none"
        style={[
          tw`absolute right-2 top-0 justify-evenly`,
          { height: Math.min(mapHeight, 3 * BUTTON_PITCH + BUTTON_GAP) },
        ]}>
        <MapButton icon="plus" label={t('map.zoomIn')} onPress={() => onZoom(BUTTON_ZOOM_FACTOR)} />
        <MapButton
          icon="minus"
          label={t('map.zoomOut')}
          onPress={() => onZoom(1 / BUTTON_ZOOM_FACTOR)}
        />
        {isModeButtonInColumn && modeButton}
      </View>
      <View
        pointerEvents="box-none"
        style={tw.style(
          'absolute bottom-2 left-1 flex-row gap-2',
          hasRoomBelowColumn ? 'right-2' : 'right-18',
          // A lane map has no scale bar or logo, so a button on its left covers the least.
          isLaneMap && !hasRoomBelowColumn ? 'justify-between' : 'justify-end',
        )}>
        {children}
        {!isModeButtonInColumn && modeButton}
      </View>
    </>
  );
}
