import { emitLocationError, emitPosition, locationModule } from './doubles/locationModuleDouble';
import { PositionError } from 'react-native-geolocation-service';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { createNativeLocationClient } from '../../src/platform/native/nativeLocationClient';
import { describeBothPlatforms, describePlatform } from './support/platforms';

const clock = new FakeClock();
const client = createNativeLocationClient(clock);
const onFix = jest.fn();
const onFailure = jest.fn();
let stopWatch;

function emitCurrentPosition(coords = {}) {
  emitPosition(coords, clock.getUnixTimeMs());
}

beforeEach(() => {
  jest.clearAllMocks();
  stopWatch = client.watchLocation(onFix, onFailure);
});

afterEach(async () => {
  stopWatch();
  await clock.advanceTime(1000);
});

describeBothPlatforms(() => {
  test('replaces the default distance filter of 100 m and interval of 10 s', () => {
    expect(locationModule.startObserving).toHaveBeenCalledWith(
      expect.objectContaining({ distanceFilter: 0, interval: 1000 }),
    );
  });

  test('converts a position to a fix', () => {
    emitCurrentPosition();

    expect(onFix).toHaveBeenCalledWith({
      lat: 50,
      lng: 8,
      accuracyM: 3,
      speedKmh: 3.6,
      headingDeg: 90,
    });
  });

  test.each([-1, 0])('drops a position whose accuracy is %i', accuracy => {
    emitCurrentPosition({ accuracy });

    expect(onFix).not.toHaveBeenCalled();
  });

  test('reports a denied permission', () => {
    emitLocationError(PositionError.PERMISSION_DENIED);

    expect(onFailure).toHaveBeenCalledWith('permissionDenied');
  });

  test('stops the native watch only with the last watcher', async () => {
    client.watchLocation(jest.fn(), jest.fn())();
    await clock.advanceTime(1000);
    expect(locationModule.stopObserving).not.toHaveBeenCalled();

    stopWatch();
    await clock.advanceTime(1000);
    expect(locationModule.stopObserving).toHaveBeenCalledTimes(1);
  });

  test('keeps the native watch when a watcher is replaced immediately', async () => {
    stopWatch();
    stopWatch = client.watchLocation(onFix, onFailure);
    await clock.advanceTime(1000);

    expect(locationModule.stopObserving).not.toHaveBeenCalled();
  });
});

describePlatform('android', () => {
  test('treats a heading of 0 as unknown', () => {
    emitCurrentPosition({ heading: 0, speed: 0 });

    expect(onFix).toHaveBeenCalledWith(expect.objectContaining({ headingDeg: null, speedKmh: 0 }));
  });

  test('accepts a position whose timestamp disagrees with the phone', () => {
    emitPosition({}, clock.getUnixTimeMs() - 60_000);

    expect(onFix).toHaveBeenCalledTimes(1);
  });

  test('reports disabled location services', () => {
    emitLocationError(PositionError.POSITION_UNAVAILABLE);

    expect(onFailure).toHaveBeenCalledWith('servicesOff');
  });

  test('restarts a failed watch that has two watchers', async () => {
    const stopSecondWatch = client.watchLocation(jest.fn(), jest.fn());

    emitLocationError(PositionError.POSITION_UNAVAILABLE);
    await clock.advanceTime(2000);
    stopSecondWatch();

    expect(locationModule.startObserving).toHaveBeenCalledTimes(2);
  });

  test('does not restart a watch that its failure listener stopped', async () => {
    onFailure.mockImplementationOnce(stopWatch);

    emitLocationError(PositionError.POSITION_UNAVAILABLE);
    await clock.advanceTime(2000);

    expect(locationModule.startObserving).toHaveBeenCalledTimes(1);
  });
});

describePlatform('ios', () => {
  test('treats a speed and heading of -1 as unknown', () => {
    emitCurrentPosition({ heading: -1, speed: -1 });

    expect(onFix).toHaveBeenCalledWith(
      expect.objectContaining({ headingDeg: null, speedKmh: null }),
    );
  });

  test('drops a cached position', () => {
    emitPosition({}, clock.getUnixTimeMs() - 60_000);

    expect(onFix).not.toHaveBeenCalled();
  });

  test.each([
    ['Location service is turned off', 'servicesOff'],
    ['Unable to retrieve location', 'unavailable'],
  ])('reports "%s" as %s', (message, expectedFailure) => {
    emitLocationError(PositionError.POSITION_UNAVAILABLE, message);

    expect(onFailure).toHaveBeenCalledWith(expectedFailure);
  });

  test('keeps the watch through a failure, since a locked phone cannot start one', async () => {
    emitLocationError(PositionError.POSITION_UNAVAILABLE);
    await clock.advanceTime(10_000);

    expect(locationModule.stopObserving).not.toHaveBeenCalled();
  });
});
