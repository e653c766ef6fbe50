import { Platform } from 'react-native';
import Geolocation, {
  type GeoCoordinates,
  type GeoError,
  type GeoPosition,
  type GeoWatchOptions,
  PositionError,
} from 'react-native-geolocation-service';
import type { CancelTimer, Clock } from '../clock';
import type { LocationClient, LocationFailure, PhoneFix } from '../locationClient';

const KMH_PER_MPS = 3.6;
const RESTART_DELAY_MS = 2000;
const MAX_FIX_AGE_MS = 3000;

/** Android starts a watch asynchronously, and an earlier stop leaves the GPS on permanently. */
const STOP_DELAY_MS = 1000;

const WATCH_OPTIONS: GeoWatchOptions = {
  accuracy: { android: 'high', ios: 'best' },
  distanceFilter: 0,
  interval: 1000,
  fastestInterval: 500,
  // GPS alone is sufficient, so do not require Google's network-based location.
  showLocationDialog: false,
  forceRequestLocation: true,
  showsBackgroundLocationIndicator: true,
};

interface Watcher {
  onFix(fix: PhoneFix): void;
  onFailure(failure: LocationFailure): void;
}

/** An unknown speed or heading is -1 on iOS and 0 on Android. */
function convertToFix({ latitude, longitude, accuracy, speed, heading }: GeoCoordinates): PhoneFix {
  const unknownHeading = Platform.OS === 'ios' ? -1 : 0;
  return {
    lat: latitude,
    lng: longitude,
    accuracyM: accuracy,
    speedKmh: speed === null || speed < 0 ? null : speed * KMH_PER_MPS,
    headingDeg: heading === unknownHeading ? null : heading,
  };
}

function classifyError({ code, message }: GeoError): LocationFailure {
  if (code === PositionError.PERMISSION_DENIED) {
    return 'permissionDenied';
  }
  // iOS also uses POSITION_UNAVAILABLE for a missing fix; only the message differs.
  const areServicesOff =
    code === PositionError.POSITION_UNAVAILABLE &&
    (Platform.OS === 'android' || message.includes('turned off'));
  return areServicesOff ? 'servicesOff' : 'unavailable';
}

/** All watchers share one native watch, which the library can restart only when it has no other. */
export function createNativeLocationClient(clock: Clock): LocationClient {
  const watchers = new Set<Watcher>();
  let watchId: number | null = null;
  let cancelRestart: CancelTimer | null = null;
  let cancelStop: CancelTimer | null = null;

  function handlePosition({ coords, timestamp }: GeoPosition): void {
    // iOS starts with its cached position. Android's timestamp can come from another clock.
    const isCached = Platform.OS === 'ios' && clock.getUnixTimeMs() - timestamp > MAX_FIX_AGE_MS;
    if (coords.accuracy > 0 && !isCached) {
      watchers.forEach(watcher => watcher.onFix(convertToFix(coords)));
    }
  }

  function handleError(error: GeoError): void {
    // An Android watch that failed to start stays inactive; an iOS watch recovers by itself.
    if (Platform.OS === 'android') {
      cancelRestart?.();
      cancelRestart = clock.startTimeout(() => {
        stopWatch();
        startWatch();
      }, RESTART_DELAY_MS);
    }
    watchers.forEach(watcher => watcher.onFailure(classifyError(error)));
  }

  function startWatch(): void {
    watchId ??= Geolocation.watchPosition(handlePosition, handleError, WATCH_OPTIONS);
  }

  function stopWatch(): void {
    cancelRestart?.();
    if (watchId !== null) {
      Geolocation.clearWatch(watchId);
      watchId = null;
    }
  }

  return {
    watchLocation(onFix, onFailure) {
      const watcher = { onFix, onFailure };
      watchers.add(watcher);
      cancelStop?.();
      startWatch();
      return () => {
        if (watchers.delete(watcher) && watchers.size === 0) {
          cancelStop = clock.startTimeout(stopWatch, STOP_DELAY_MS);
        }
      };
    },
  };
}
