import {spawnSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import appConfig from '../../app.json';

const GRADLE_PATH = 'android/app/build.gradle';
const XCODE_PROJECT_PATH = 'ios/Errand.xcodeproj/project.pbxproj';

test.each([
  ['https://api.example.com', 0],
  ['https://example.com:8443/errand/', 0],
  [undefined, 1],
  ['http://api.example.com', 1],
  ['api.example.com', 1],
  ['https://api.example.com ', 1],
  ['https://api.example.com?key=1', 1],
  ['https://:443', 1],
])('checkServerUrl.js given %j exits with %d', (serverUrl, expectedStatus) => {
  const {status} = spawnSync(process.execPath, ['scripts/checkServerUrl.js'], {
    env: {EXPO_PUBLIC_SERVER_URL: serverUrl},
  });

  expect(status).toBe(expectedStatus);
});

test.each([GRADLE_PATH, XCODE_PROJECT_PATH])(
  '%s checks the server URL',
  path => {
    expect(readFileSync(path, 'utf8')).toContain('/scripts/checkServerUrl.js');
  },
);

test.each([
  [GRADLE_PATH, /versionName "(.+)"/g],
  [XCODE_PROJECT_PATH, /MARKETING_VERSION = (.+);/g],
])('%s has the version of app.json', (path, pattern) => {
  const matches = [...readFileSync(path, 'utf8').matchAll(pattern)];

  expect(new Set(matches.map(([, version]) => version))).toEqual(
    new Set([appConfig.expo.version]),
  );
});
