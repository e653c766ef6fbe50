import type { LocationClient, LocationFailure, PhoneFix } from '../../src/platform/locationClient';
import type { Unsubscribe } from '../../src/platform/subscription';

interface LocationWatch {
  onFix(fix: PhoneFix): void;
  onFailure(failure: LocationFailure): void;
}

export class FakeLocationClient implements LocationClient {
  private failure: LocationFailure | null = null;
  private readonly watches = new Set<LocationWatch>();

  watchLocation(
    onFix: (fix: PhoneFix) => void,
    onFailure: (failure: LocationFailure) => void,
  ): Unsubscribe {
    const watch = { onFix, onFailure };
    this.watches.add(watch);
    if (this.failure !== null) {
      onFailure(this.failure);
    }
    return () => {
      this.watches.delete(watch);
    };
  }

  isWatching(): boolean {
    return this.watches.size > 0;
  }

  emitFix(fix: PhoneFix): void {
    this.watches.forEach(watch => watch.onFix(fix));
  }

  /** Reports `failure` to the active watches, and to each new watch until it is set to null. */
  setFailure(failure: LocationFailure | null): void {
    this.failure = failure;
    if (failure !== null) {
      this.watches.forEach(watch => watch.onFailure(failure));
    }
  }
}
