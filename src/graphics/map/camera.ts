import type { Bounds, Point } from '../../domain/geometry/types';
import { fitViewport, toPlanePoint, type Size, type Viewport } from './viewport';

/** `scale` is in dp per metre. A following camera uses the default scale until the user zooms. */
export type Camera =
  | { mode: 'fit' }
  | { mode: 'follow'; scale?: number }
  | { mode: 'manual'; scale: number; center: Point };

export interface CameraFrame {
  size: Size;
  contentBounds: Bounds;
  /** While null, a following camera fits the content. */
  followedPoint: Point | null;
  /** The lanes always fill the width: only the y axis pans and zooms. */
  isLaneMap: boolean;
  /** Limits the scales that the user did not choose. */
  maxAutomaticScale: number;
}

/** Moves the screen point p to p × zoomFactor + offset. */
export interface ScreenMotion {
  zoomFactor: number;
  offset: Point;
}

export const NO_MOTION: ScreenMotion = { zoomFactor: 1, offset: { x: 0, y: 0 } };
export const MAX_SCALE = 96;

const MIN_DETAIL_SCALE = 14;
const DETAIL_EXTENT_M = 28;
const MIN_SCALE = 0.002;

/** Keeps fitted content clear of the map buttons and the axis labels, in dp. */
const FIT_INSETS = { left: 62, right: 72, vertical: 28 };

function clampScale(scale: number): number {
  return Math.min(Math.max(scale, MIN_SCALE), MAX_SCALE);
}

function fitContent({ size, contentBounds, isLaneMap, maxAutomaticScale }: CameraFrame): Viewport {
  const width = Math.max(size.width - FIT_INSETS.left - FIT_INSETS.right, 1);
  const height = size.height - 2 * FIT_INSETS.vertical;
  const fitted = fitViewport(contentBounds, { width: isLaneMap ? Infinity : width, height });
  const scaleY = Math.min(fitted.scaleY, maxAutomaticScale);
  const scaleX = isLaneMap ? width / (contentBounds.maxX - contentBounds.minX) : scaleY;
  const centerX = fitted.center.x + (FIT_INSETS.right - FIT_INSETS.left) / 2 / scaleX;
  return { ...size, scaleX, scaleY, center: { x: centerX, y: fitted.center.y } };
}

/** A scale at which single cells can be told apart. */
export function getDetailScale({ size, maxAutomaticScale }: CameraFrame): number {
  const scale = Math.max(Math.min(size.width, size.height) / DETAIL_EXTENT_M, MIN_DETAIL_SCALE);
  return Math.min(scale, maxAutomaticScale);
}

export function resolveViewport(camera: Camera, frame: CameraFrame): Viewport {
  const fitted = fitContent(frame);
  const center = camera.mode === 'manual' ? camera.center : frame.followedPoint;
  if (camera.mode === 'fit' || center === null) {
    return fitted;
  }
  const scale = camera.scale ?? getDetailScale(frame);
  return frame.isLaneMap
    ? { ...fitted, scaleY: scale, center: { x: fitted.center.x, y: center.y } }
    : { ...frame.size, scaleX: scale, scaleY: scale, center };
}

/** Zooms around the centre of the map. A following camera keeps following. */
export function zoomCamera(camera: Camera, frame: CameraFrame, zoomFactor: number): Camera {
  const { center, scaleY } = resolveViewport(camera, frame);
  const scale = clampScale(scaleY * zoomFactor);
  return camera.mode === 'follow' && frame.followedPoint !== null
    ? { mode: 'follow', scale }
    : { mode: 'manual', scale, center };
}

export function moveCamera(camera: Camera, frame: CameraFrame, motion: ScreenMotion): Camera {
  const viewport = resolveViewport(camera, frame);
  const scale = viewport.scaleY * motion.zoomFactor;
  if (scale !== clampScale(scale)) {
    return zoomCamera(camera, frame, motion.zoomFactor);
  }
  const center = toPlanePoint(viewport, {
    x: (viewport.width / 2 - motion.offset.x) / motion.zoomFactor,
    y: (viewport.height / 2 - motion.offset.y) / motion.zoomFactor,
  });
  return { mode: 'manual', scale, center };
}

export function appendPan({ zoomFactor, offset }: ScreenMotion, change: Point): ScreenMotion {
  return { zoomFactor, offset: { x: offset.x + change.x, y: offset.y + change.y } };
}

/** `focus` is the screen point that the pinch leaves unchanged. */
export function appendPinch(motion: ScreenMotion, zoomFactor: number, focus: Point): ScreenMotion {
  return {
    zoomFactor: motion.zoomFactor * zoomFactor,
    offset: {
      x: focus.x + (motion.offset.x - focus.x) * zoomFactor,
      y: focus.y + (motion.offset.y - focus.y) * zoomFactor,
    },
  };
}
