import { readdirSync } from 'node:fs';
import { DOMParser } from '@xmldom/xmldom';
import { name as appName } from '../../app.json';
import { readProjectFile, resolveProjectPath } from './support/projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const manifestText = readProjectFile(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
const manifest = new DOMParser().parseFromString(manifestText, 'text/xml');
const rootGradle = readProjectFile('android/build.gradle');
const appGradle = readProjectFile('android/app/build.gradle');
const mainActivity = readProjectFile(`${MAIN_DIRECTORY}/java/com/rollmap/app/MainActivity.kt`);

function getAttributes(tagName, name) {
  const element = Array.from(manifest.getElementsByTagName(tagName)).find(
    candidate => candidate.getAttribute('android:name') === name,
  );
  return (
    element && Object.fromEntries(Array.from(element.attributes, node => [node.name, node.value]))
  );
}

function getPermission(name) {
  return getAttributes('uses-permission', `android.permission.${name}`);
}

describe('manifest', () => {
  test.each([
    'INTERNET',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_CONNECTED_DEVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'POST_NOTIFICATIONS',
  ])('declares %s for every API level', name => {
    expect(getPermission(name)).not.toHaveProperty('android:maxSdkVersion');
    expect(getPermission(name)).not.toHaveProperty('tools:node');
  });

  test.each(['BLUETOOTH', 'BLUETOOTH_ADMIN'])('declares %s up to API level 30', name => {
    expect(getPermission(name)).toHaveProperty('android:maxSdkVersion', '30');
  });

  test.each(['SCHEDULE_EXACT_ALARM', 'WRITE_EXTERNAL_STORAGE'])('removes %s', name => {
    expect(getPermission(name)).toHaveProperty('tools:node', 'remove');
  });

  test("replaces the type of Notifee's foreground service", () => {
    expect(getAttributes('service', 'app.notifee.core.ForegroundService')).toMatchObject({
      'android:foregroundServiceType': 'location|connectedDevice',
      'tools:replace': 'android:foregroundServiceType',
    });
  });

  test('takes the Maps key from the build settings', () => {
    expect(getAttributes('meta-data', 'com.google.android.geo.API_KEY')).toHaveProperty(
      'android:value',
      '${googleMapsApiKey}',
    );
    expect(appGradle).toContain('manifestPlaceholders["googleMapsApiKey"]');
    expect(appGradle).toContain("readBuildSetting('GOOGLE_MAPS_API_KEY')");
  });

  test.each([
    ['android:allowBackup', 'false'],
    ['android:dataExtractionRules', '@xml/data_extraction_rules'],
    ['android:usesCleartextTraffic', '${usesCleartextTraffic}'],
  ])('sets %s to %s', (attributeName, expectedValue) => {
    expect(getAttributes('application', '.MainApplication')[attributeName]).toBe(expectedValue);
  });

  test('keeps the activity through a rotation or a theme change', () => {
    expect(getAttributes('activity', '.MainActivity')['android:configChanges'].split('|')).toEqual(
      expect.arrayContaining(['orientation', 'screenSize', 'uiMode']),
    );
  });
});

describe('Gradle', () => {
  test('gives both location libraries the version that react-native-maps requires', () => {
    const mapsGradle = readProjectFile('node_modules/react-native-maps/android/build.gradle');
    const [, version] = mapsGradle.match(/'googlePlayServicesLocationVersion', '([\d.]+)'/);

    expect(rootGradle).toContain(`playServicesLocationVersion = "${version}"`);
    expect(rootGradle).toContain(`googlePlayServicesLocationVersion = "${version}"`);
  });

  test("resolves Notifee's core from its package only", () => {
    expect(rootGradle).toMatch(
      /exclusiveContent.*@notifee\/react-native\/android\/libs.*includeGroup\("app\.notifee"\)/s,
    );
  });

  test('never signs a release with the debug key', () => {
    expect(appGradle.match(/signingConfigs\.\w+/g)).toEqual(['signingConfigs.release']);
  });
});

test('every referenced image and XML resource exists', () => {
  const referenceText = [
    manifestText,
    readProjectFile(`${MAIN_DIRECTORY}/res/values/styles.xml`),
    readProjectFile(`${MAIN_DIRECTORY}/res/mipmap-anydpi-v26/ic_launcher.xml`),
    '@drawable/ic_notification',
  ].join();
  const resourceNames = readdirSync(resolveProjectPath(`${MAIN_DIRECTORY}/res`), {
    recursive: true,
  }).map(filePath => filePath.replace(/^([a-z]+).*\/(\w+)\.\w+$/, '@$1/$2'));

  expect(resourceNames).toEqual(
    expect.arrayContaining(referenceText.match(/@(drawable|mipmap|xml)\/\w+/g)),
  );
});

test('the activity installs the fragment factory of react-native-screens before onCreate', () => {
  expect(mainActivity).toMatch(/fragmentFactory = RNScreensFragmentFactory\(\)\s+super\.onCreate/);
});

test('the activity starts the registered component', () => {
  expect(mainActivity).toContain(`getMainComponentName(): String = "${appName}"`);
});

test('only a debug build loads the dev entry point', () => {
  expect(readProjectFile(`${MAIN_DIRECTORY}/java/com/rollmap/app/MainApplication.kt`)).toContain(
    'if (BuildConfig.DEBUG) "dev/index" else "index"',
  );
});
