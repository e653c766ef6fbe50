import { readdirSync, readFileSync } from 'node:fs';
import plist from 'plist';
import { name as appName } from '../../app.json';
import { readProjectFile, resolveProjectPath } from './support/projectFiles';

const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const infoPlist = plist.parse(readProjectFile('ios/Rollmap/Info.plist'));
const xcodeProject = readProjectFile('ios/Rollmap.xcodeproj/project.pbxproj');
const appDelegate = readProjectFile('ios/Rollmap/AppDelegate.swift');
const podfile = readProjectFile('ios/Podfile');
const usageKeys = Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'));
const fontNames = readdirSync(resolveProjectPath('assets/fonts')).filter(name =>
  name.endsWith('.ttf'),
);

function readLocalizedStrings(language) {
  const text = readProjectFile(`ios/Rollmap/${language}.lproj/InfoPlist.strings`);
  return Object.fromEntries(
    Array.from(text.matchAll(/^"(\w+)" = "([^"]+)";$/gm), match => match.slice(1)),
  );
}

describe('Info.plist', () => {
  test.each(['NSBluetoothAlwaysUsageDescription', 'NSLocationWhenInUseUsageDescription'])(
    'declares %s',
    key => {
      expect(infoPlist[key]).toContain('Rollmap');
    },
  );

  test.each(usageKeys)('%s has an English and a German text', key => {
    expect(readLocalizedStrings('en')[key]).toBe(infoPlist[key]);
    expect([undefined, infoPlist[key]]).not.toContain(readLocalizedStrings('de')[key]);
  });

  test('declares the background modes of a recording', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['bluetooth-central', 'location']);
  });

  test('permits no HTTP connection', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  test.each(['UISupportedInterfaceOrientations', 'UISupportedInterfaceOrientations~ipad'])(
    '%s includes landscape',
    key => {
      expect(infoPlist[key].filter(orientation => orientation.includes('Landscape'))).toHaveLength(
        2,
      );
    },
  );

  test('names the scene delegate', () => {
    const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;

    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
    ]);
  });

  test.each([...fontNames, 'FontAwesome6_Solid.ttf'])('registers %s', fontName => {
    expect(infoPlist.UIAppFonts).toContain(fontName);
  });
});

describe('Xcode project', () => {
  test.each([...fontNames, 'InfoPlist.strings', 'PrivacyInfo.xcprivacy'])('bundles %s', name => {
    expect(xcodeProject).toContain(`/* ${name} in Resources */,`);
  });

  test('compiles the scene delegate', () => {
    expect(xcodeProject).toContain('/* SceneDelegate.swift in Sources */,');
  });

  test('passes the Maps key from the build settings to the SDK', () => {
    expect(xcodeProject).toContain('scripts/configureInfoPlist.sh');
    expect(readProjectFile('scripts/configureInfoPlist.sh')).toContain('-replace GoogleMapsApiKey');
    expect(appDelegate).toMatch(/"GoogleMapsApiKey".*GMSServices\.provideAPIKey/s);
  });
});

describe('Podfile', () => {
  test('adds Google Maps before autolinking', () => {
    expect(podfile).toMatch(/pod 'react-native-maps\/Google'.*use_native_modules!/s);
  });

  test.each(['Bluetooth', 'LocationAccuracy', 'LocationWhenInUse', 'Notifications'])(
    'sets up the %s permission handler',
    name => {
      expect(podfile.match(/^setup_permissions\(.*\)$/m)[0]).toContain(`'${name}'`);
    },
  );
});

test('the scene starts the registered component', () => {
  expect(readProjectFile('ios/Rollmap/SceneDelegate.swift')).toContain(
    `withModuleName: "${appName}"`,
  );
});

test('only a debug build loads the dev entry point', () => {
  expect(appDelegate).toMatch(/#if DEBUG\n.*"dev\/index"\)\n#else\n.*"main".*\n#endif/);
});

test('the app icon has no alpha channel', () => {
  const png = readFileSync(
    resolveProjectPath('ios/Rollmap/Images.xcassets/AppIcon.appiconset/AppIcon.png'),
  );

  expect(png[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
});

test.each(['EmailAddress', 'PreciseLocation'])('the privacy manifest declares %s', dataType => {
  const privacyManifest = plist.parse(readProjectFile('ios/Rollmap/PrivacyInfo.xcprivacy'));

  expect(privacyManifest.NSPrivacyCollectedDataTypes).toContainEqual(
    expect.objectContaining({
      NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    }),
  );
});
