import { useState, type ReactNode } from 'react';
import type { LatLng, Point } from '../../domain/geometry/types';
import { MAX_SCALE } from '../../graphics/map/camera';
import type { Viewport } from '../../graphics/map/viewport';
import { convertScaleToZoomLevel, convertZoomLevelToScale } from '../../graphics/map/webMercator';
import { useAppServices } from '../../hooks/useAppServices';
import { useSetting } from '../../hooks/useSetting';
import { useTheme } from '../../theme/themes';

/** Above it the SDK clamps its camera, and its tiles no longer align with the cells. */
const MAX_ZOOM_LEVEL = 20;

export type UnprojectPoint = (point: Point) => LatLng;

interface BaseMap {
  /** False without a Maps key and in a plane that has no geographic position. */
  isAvailable: boolean;
  /** The largest scale at which the current background can be shown. */
  maxScale: number;
  isVisibleAt(viewport: Viewport): boolean;
  /** The map has to stay mounted below the blank grid to load its tiles. */
  renderMap(viewport: Viewport): ReactNode;
}

export function useBaseMap(unprojectPoint: UnprojectPoint | undefined): BaseMap {
  const { GoogleMap } = useAppServices();
  const { isDark } = useTheme();
  const baseMapKind = useSetting('baseMapKind');
  const [hasTiles, setHasTiles] = useState(false);

  const isAvailable = GoogleMap !== null && unprojectPoint !== undefined;
  if (!isAvailable || baseMapKind === 'grid') {
    if (hasTiles) {
      setHasTiles(false);
    }
    return { isAvailable, maxScale: MAX_SCALE, isVisibleAt: () => false, renderMap: () => null };
  }

  const latitudeDeg = unprojectPoint({ x: 0, y: 0 }).lat;
  const maxScale = convertZoomLevelToScale(MAX_ZOOM_LEVEL, latitudeDeg);
  return {
    isAvailable,
    maxScale: hasTiles ? maxScale : MAX_SCALE,
    isVisibleAt: ({ scaleY }) => hasTiles && scaleY <= maxScale,
    renderMap: ({ center, scaleY }) => (
      <GoogleMap
        center={unprojectPoint(center)}
        zoomLevel={Math.min(convertScaleToZoomLevel(scaleY, latitudeDeg), MAX_ZOOM_LEVEL)}
        isSatellite={baseMapKind === 'satellite'}
        isDark={isDark}
        onTilesLoaded={() => setHasTiles(true)}
      />
    ),
  };
}
