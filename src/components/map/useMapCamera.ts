import { useState } from 'react';
import type { Point } from '../../domain/geometry/types';
import {
  getDetailScale,
  moveCamera,
  resolveViewport,
  zoomCamera,
  type Camera,
  type CameraFrame,
  type ScreenMotion,
} from '../../graphics/map/camera';
import type { Viewport } from '../../graphics/map/viewport';

interface MapCamera {
  viewport: Viewport;
  isFollowing: boolean;
  selectMode(mode: 'fit' | 'follow'): void;
  showPoint(center: Point): void;
  applyZoom(zoomFactor: number): void;
  applyMotion(motion: ScreenMotion): void;
  /** Keeps the current view of a fitted map when its content changes. */
  stopFitting(): void;
}

export function useMapCamera(frame: CameraFrame, isFollowingInitially: boolean): MapCamera {
  const [camera, setCamera] = useState<Camera>({ mode: isFollowingInitially ? 'follow' : 'fit' });
  const viewport = resolveViewport(camera, frame);

  return {
    viewport,
    isFollowing: camera.mode === 'follow',
    selectMode: mode => setCamera(current => (current.mode === mode ? current : { mode })),
    showPoint(center) {
      const scale = Math.max(viewport.scaleY, getDetailScale(frame));
      setCamera({ mode: 'manual', center, scale });
    },
    applyZoom: zoomFactor => setCamera(current => zoomCamera(current, frame, zoomFactor)),
    applyMotion: motion => setCamera(current => moveCamera(current, frame, motion)),
    stopFitting() {
      if (camera.mode === 'fit') {
        setCamera({ mode: 'manual', center: viewport.center, scale: viewport.scaleY });
      }
    },
  };
}
