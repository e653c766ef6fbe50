import type { Unsubscribe } from './subscription';

export interface PhoneFix {
  lat: number;
  lng: number;
  accuracyM: number;
  speedKmh: number | null;
  headingDeg: number | null;
}

export type LocationFailure = 'permissionDenied' | 'servicesOff' | 'unavailable';

export interface LocationClient {
  /** High-accuracy fixes at about 1 Hz. An active watch keeps iOS from suspending the app. */
  watchLocation(
    onFix: (fix: PhoneFix) => void,
    onFailure: (failure: LocationFailure) => void,
  ): Unsubscribe;
}
