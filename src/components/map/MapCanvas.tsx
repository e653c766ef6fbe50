import { useImperativeHandle, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import type { Bounds, Point } from '../../domain/geometry/types';
import { buildGridPath, getGridSpacing } from '../../graphics/map/gridLines';
import { toPlanePoint, type Size, type Viewport } from '../../graphics/map/viewport';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../theme/themes';
import { BaseMapButton } from './BaseMapButton';
import { MapControls } from './MapControls';
import { MapScaleBar } from './MapScaleBar';
import { useBaseMap, type UnprojectPoint } from './useBaseMap';
import { useMapCamera } from './useMapCamera';
import { useMapGestures } from './useMapGestures';

export interface MapHandle {
  showPoint(point: Point): void;
  startFollowing(): void;
}

/** The props that a specialized map passes through. */
export interface MapFrameProps {
  ref?: Ref<MapHandle>;
  isFollowingInitially?: boolean;
  /** Covers the top of the map, beside the buttons. */
  topContent?: ReactNode;
  extraButtons?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

interface MapCanvasProps extends MapFrameProps {
  /** Read by screen readers. */
  label: string;
  /** Fitted until the user moves or taps the map, and again by the fit button. */
  contentBounds: Bounds;
  /** Enables the Google base map. */
  unprojectPoint?: UnprojectPoint;
  followedPoint?: Point | null;
  isLaneMap?: boolean;
  onTap?: (point: Point, viewport: Viewport) => void;
  /** Returns SVG elements in screen coordinates. */
  renderShapes: (viewport: Viewport) => ReactNode;
  footer?: ReactNode;
}

export function MapCanvas({
  ref,
  label,
  contentBounds,
  unprojectPoint,
  followedPoint = null,
  isFollowingInitially = false,
  isLaneMap = false,
  onTap,
  renderShapes,
  topContent,
  extraButtons,
  footer,
  style,
}: MapCanvasProps): ReactElement {
  const { formatter } = useLocalization();
  const { tw, colors } = useTheme();
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const baseMap = useBaseMap(unprojectPoint);
  const camera = useMapCamera(
    { size, contentBounds, followedPoint, isLaneMap, maxAutomaticScale: baseMap.maxScale },
    isFollowingInitially,
  );
  const { viewport } = camera;
  const hasSize = size.width > 0 && size.height > 0;
  const isGridVisible = !baseMap.isVisibleAt(viewport);
  const gridSpacing = getGridSpacing(viewport, formatter);

  const gesture = useMapGestures({
    onMove: camera.applyMotion,
    onTap(screenPoint) {
      if (onTap) {
        // A tap can change contentBounds, and the map must not move under the finger.
        camera.stopFitting();
        onTap(toPlanePoint(viewport, screenPoint), viewport);
      }
    },
  });
  useImperativeHandle(ref, () => ({
    showPoint: camera.showPoint,
    startFollowing: () => camera.selectMode('follow'),
  }));

  return (
    <View style={[tw`flex-1 overflow-hidden rounded-card border border-outline bg-inset`, style]}>
      <View
        testID="mapCanvas"
        style={tw`flex-1 overflow-hidden`}
        onLayout={({ nativeEvent: { layout } }) =>
          setSize({ width: layout.width, height: layout.height })
        }>
        {hasSize && baseMap.renderMap(viewport)}
        <GestureDetector gesture={gesture}>
          <View
            accessible
            role="img"
            aria-label={label}
            style={tw.style('absolute inset-0', isGridVisible && 'bg-inset')}>
            {hasSize && (
              <Svg {...size} pointerEvents="none">
                {isGridVisible && (
                  <Path
                    testID="mapGrid"
                    d={buildGridPath(viewport, gridSpacing.lengthM, isLaneMap)}
                    stroke={colors.outline}
                  />
                )}
                {renderShapes(viewport)}
              </Svg>
            )}
          </View>
        </GestureDetector>
        {hasSize && !isLaneMap && <MapScaleBar {...gridSpacing} isAboveLogo={!isGridVisible} />}
        <MapControls
          mapHeight={size.height}
          isLaneMap={isLaneMap}
          canFollow={followedPoint !== null}
          isFollowing={camera.isFollowing}
          onZoom={camera.applyZoom}
          onModeChange={camera.selectMode}>
          {extraButtons}
          {baseMap.isAvailable && <BaseMapButton />}
        </MapControls>
        <View
          pointerEvents="box-none"
          style={tw`absolute inset-y-2 left-2 right-18 items-start gap-2`}>
          {topContent}
        </View>
      </View>
      {footer}
    </View>
  );
}
