import throttle from 'lodash.throttle';
import { useEffect, useMemo, useRef } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import type { Point } from '../../domain/geometry/types';
import { appendPan, appendPinch, NO_MOTION, type ScreenMotion } from '../../graphics/map/camera';

const REDRAW_INTERVAL_MS = 32;

/** A gloved finger in a vibrating cab moves this far during a tap, in dp. */
const TAP_TOLERANCE = 14;

interface MapGestureHandlers {
  onMove: (motion: ScreenMotion) => void;
  onTap: (screenPoint: Point) => void;
}

/** Touch events arrive faster than the map can redraw, so `onMove` receives them combined. */
export function useMapGestures({ onMove, onTap }: MapGestureHandlers): ComposedGesture {
  const pendingMotionRef = useRef(NO_MOTION);
  const reportMotion = useMemo(
    () =>
      throttle((handleMove: MapGestureHandlers['onMove']) => {
        handleMove(pendingMotionRef.current);
        pendingMotionRef.current = NO_MOTION;
      }, REDRAW_INTERVAL_MS),
    [],
  );
  useEffect(() => reportMotion.cancel, [reportMotion]);

  const pan = usePanGesture({
    testID: 'mapPan',
    disableReanimated: true,
    minDistance: TAP_TOLERANCE,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      pendingMotionRef.current = appendPan(pendingMotionRef.current, { x: changeX, y: changeY });
      reportMotion(onMove);
    },
    onDeactivate: () => reportMotion.flush(),
  });
  const pinch = usePinchGesture({
    testID: 'mapPinch',
    disableReanimated: true,
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const focus = { x: focalX, y: focalY };
      pendingMotionRef.current = appendPinch(pendingMotionRef.current, scaleChange, focus);
      reportMotion(onMove);
    },
    onDeactivate: () => reportMotion.flush(),
  });
  const tap = useTapGesture({
    testID: 'mapTap',
    disableReanimated: true,
    maxDistance: TAP_TOLERANCE,
    onActivate: ({ x, y }) => onTap({ x, y }),
  });
  return useCompetingGestures(useSimultaneousGestures(pan, pinch), tap);
}
