import {readdirSync, readFileSync} from 'node:fs';
import plist from 'plist';

const USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

function readPropertyList(fileName) {
  return plist.parse(readFileSync(`ios/Errand/${fileName}`, 'utf8'));
}

/** Returns the setting's value in each build configuration, Debug before Release. */
function readBuildSetting(name) {
  const project = readFileSync('ios/Errand.xcodeproj/project.pbxproj', 'utf8');
  const pattern = new RegExp(`\\b${name} = "?(.*?)"?;`, 'g');
  return [...project.matchAll(pattern)].map(([, value]) => value);
}

test('requests only the listed permissions', () => {
  const keys = Object.keys(readPropertyList('Info.plist'));

  expect(keys.filter(key => key.endsWith('UsageDescription'))).toEqual(
    USAGE_DESCRIPTION_KEYS,
  );
});

test.each(['en', 'ko', 'zh-Hans'])(
  'has every usage description in %s',
  language => {
    const strings = readFileSync(
      `ios/Errand/${language}.lproj/InfoPlist.strings`,
      'utf8',
    );

    const keys = [...strings.matchAll(/^"(\w+)" = ".+";$/gm)].map(
      ([, key]) => key,
    );

    expect(keys).toEqual(USAGE_DESCRIPTION_KEYS);
  },
);

test.each([
  'CFBundleURLTypes',
  'NSAppTransportSecurity',
  'UIBackgroundModes',
  'UIFileSharingEnabled',
])('does not declare %s in a release', key => {
  expect(readPropertyList('Info.plist')).not.toHaveProperty(key);
});

test('the debug property list adds only local networking', () => {
  expect(readPropertyList('Info-Debug.plist')).toEqual({
    ...readPropertyList('Info.plist'),
    NSAppTransportSecurity: {NSAllowsLocalNetworking: true},
  });
});

test('only the Debug configuration uses the debug property list', () => {
  expect(readBuildSetting('INFOPLIST_FILE')).toEqual([
    'Errand/Info-Debug.plist',
    'Errand/Info.plist',
  ]);
});

test('has no entitlements, so neither push nor iCloud', () => {
  expect(readBuildSetting('CODE_SIGN_ENTITLEMENTS')).toEqual([]);
});

test('targets iOS 17, which isolated data stores require', () => {
  expect(new Set(readBuildSetting('IPHONEOS_DEPLOYMENT_TARGET'))).toEqual(
    new Set(['17.0']),
  );
});

test('excludes AsyncStorage from backup', () => {
  expect(readPropertyList('Info.plist').RCTAsyncStorageExcludeFromBackup).toBe(
    true,
  );
});

test('registers every bundled font', () => {
  const fontFileNames = readdirSync('assets/fonts').filter(name =>
    name.endsWith('.ttf'),
  );

  expect(readPropertyList('Info.plist').UIAppFonts.sort()).toEqual(
    fontFileNames.sort(),
  );
});

test('the privacy manifest declares no tracking', () => {
  expect(readPropertyList('PrivacyInfo.xcprivacy').NSPrivacyTracking).toBe(
    false,
  );
});
