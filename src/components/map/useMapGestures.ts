import throttle from 'lodash.throttle';
import { useLayoutEffect, useRef, useState, type RefObject } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
  type PanGestureConfig,
  type PinchGestureConfig,
  type TapGestureConfig,
} from 'react-native-gesture-handler';
import type { Point } from '../../domain/geometry/types';
import { appendPan, appendPinch, NO_MOTION, type ScreenMotion } from '../../graphics/map/camera';

const REDRAW_INTERVAL_MS = 32;

/** A gloved finger in a vibrating cab moves this far during a tap, in dp. */
const TAP_TOLERANCE = 14;

interface MapGestureHandlers {
  /** Touch events arrive faster than the map can redraw, so one call combines several. */
  onMove: (motion: ScreenMotion) => void;
  onTap: (screenPoint: Point) => void;
}

interface GestureConfigs {
  pan: PanGestureConfig;
  pinch: PinchGestureConfig;
  tap: TapGestureConfig;
}

function createGestureConfigs(handlersRef: RefObject<MapGestureHandlers>): GestureConfigs {
  let pendingMotion = NO_MOTION;
  const reportMotion = throttle(() => {
    handlersRef.current.onMove(pendingMotion);
    pendingMotion = NO_MOTION;
  }, REDRAW_INTERVAL_MS);
  const motionConfig = { disableReanimated: true, onDeactivate: () => reportMotion.flush() };

  return {
    pan: {
      ...motionConfig,
      testID: 'mapPan',
      minDistance: TAP_TOLERANCE,
      averageTouches: true,
      onUpdate({ changeX, changeY }) {
        pendingMotion = appendPan(pendingMotion, { x: changeX, y: changeY });
        reportMotion();
      },
    },
    pinch: {
      ...motionConfig,
      testID: 'mapPinch',
      onUpdate({ scaleChange, focalX, focalY }) {
        pendingMotion = appendPinch(pendingMotion, scaleChange, { x: focalX, y: focalY });
        reportMotion();
      },
    },
    tap: {
      testID: 'mapTap',
      disableReanimated: true,
      maxDistance: TAP_TOLERANCE,
      onActivate: ({ x, y }) => handlersRef.current.onTap({ x, y }),
    },
  };
}

export function useMapGestures(handlers: MapGestureHandlers): ComposedGesture {
  const handlersRef = useRef(handlers);
  useLayoutEffect(() => {
    handlersRef.current = handlers;
  });
  // The library sends each new config to the native side, and a live map renders continuously.
  const [configs] = useState(() => createGestureConfigs(handlersRef));
  const motionGesture = useSimultaneousGestures(
    usePanGesture(configs.pan),
    usePinchGesture(configs.pinch),
  );
  return useCompetingGestures(motionGesture, useTapGesture(configs.tap));
}
