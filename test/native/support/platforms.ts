import { Platform } from 'react-native';

type PlatformName = 'android' | 'ios';

export function describePlatform(platformName: PlatformName, defineTests: () => void) {
  describe(`on ${platformName}`, () => {
    beforeAll(() => {
      Platform.OS = platformName;
    });
    defineTests();
  });
}

export function describeBothPlatforms(defineTests: () => void) {
  describePlatform('android', defineTests);
  describePlatform('ios', defineTests);
}
