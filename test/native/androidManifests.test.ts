import {execFileSync} from 'node:child_process';
import {existsSync, readFileSync} from 'node:fs';
import {XML} from 'expo/config-plugins';

const APP_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const PROTECTION_DIRECTORY = 'modules/app-protection/android/src/main';

/** Manifests of Maven artifacts are not in node_modules, so their permissions are listed here. */
const PERMISSIONS_BY_MAVEN_GROUP = {
  'com.android.installreferrer': [
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ],
  'com.google.firebase': [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.WAKE_LOCK',
    'com.google.android.c2dm.permission.RECEIVE',
  ],
  'io.github.hyochan.openiap': ['com.android.vending.BILLING'],
  'me.leolin': [
    'android.permission.READ_APP_BADGE',
    'com.anddoes.launcher.permission.UPDATE_COUNT',
    'com.htc.launcher.permission.READ_SETTINGS',
    'com.htc.launcher.permission.UPDATE_SHORTCUT',
    'com.huawei.android.launcher.permission.CHANGE_BADGE',
    'com.huawei.android.launcher.permission.READ_SETTINGS',
    'com.huawei.android.launcher.permission.WRITE_SETTINGS',
    'com.majeur.launcher.permission.UPDATE_BADGE',
    'com.oppo.launcher.permission.READ_SETTINGS',
    'com.oppo.launcher.permission.WRITE_SETTINGS',
    'com.sec.android.provider.badge.permission.READ',
    'com.sec.android.provider.badge.permission.WRITE',
    'com.sonyericsson.home.permission.BROADCAST_BADGE',
    'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
    'com.vivo.notification.permission.BADGE_ICON',
    'me.everything.badger.permission.BADGE_COUNT_READ',
    'me.everything.badger.permission.BADGE_COUNT_WRITE',
  ],
};

const MAVEN_GROUPS_WITHOUT_PERMISSIONS = [
  'androidx',
  'com.facebook',
  'com.google.android.material',
  'com.google.code.gson',
  'com.squareup',
  'commons-codec',
  'commons-io',
  'io.github.lukmccall.pika',
  'org.brotli',
  'org.jetbrains',
];

function runAutolinking(command) {
  const args = [
    require.resolve('expo/bin/autolinking'),
    command,
    '--platform=android',
    '--json',
  ];
  return JSON.parse(execFileSync(process.execPath, args, {encoding: 'utf8'}));
}

function listGradleProjects() {
  const expoProjects = runAutolinking('resolve').modules.flatMap(
    ({projects}) => projects,
  );
  const reactNativeProjects = Object.values(
    runAutolinking('react-native-config').dependencies,
  ).map(({platforms}) => platforms.android);
  return [
    'android/app',
    ...[...expoProjects, ...reactNativeProjects].map(
      ({sourceDir}) => sourceDir,
    ),
  ];
}

const GRADLE_PROJECTS = listGradleProjects();

function findProjectFiles(...relativePaths) {
  return GRADLE_PROJECTS.flatMap(directory =>
    relativePaths.map(path => `${directory}/${path}`),
  ).filter(existsSync);
}

async function readXmlRoot(path) {
  return Object.values(await XML.parseXMLAsync(readFileSync(path, 'utf8')))[0];
}

function readAllManifests() {
  const paths = findProjectFiles(
    'src/main/AndroidManifest.xml',
    'src/main/AndroidManifestNew.xml',
    'src/release/AndroidManifest.xml',
  );
  return Promise.all(paths.map(readXmlRoot));
}

function getChildren(elements, tagName) {
  return elements.flatMap(element => element[tagName] ?? []);
}

function getName(element) {
  return element.$['android:name'];
}

test('the merged manifest requests only the listed permissions', async () => {
  const manifests = await readAllManifests();
  const requested = [
    ...getChildren(manifests, 'uses-permission').map(getName),
    ...getChildren(manifests, 'uses-permission-sdk-23').map(getName),
    ...Object.values(PERMISSIONS_BY_MAVEN_GROUP).flat(),
  ];
  const removed = (await readXmlRoot(APP_MANIFEST_PATH))['uses-permission']
    .filter(element => element.$['tools:node'] === 'remove')
    .map(getName);

  const merged = new Set(requested.filter(name => !removed.includes(name)));

  expect([...merged].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.SCHEDULE_EXACT_ALARM',
    'android.permission.VIBRATE',
    'com.android.vending.BILLING',
  ]);
});

test('the permissions of every Maven dependency are listed', () => {
  const dependencyPattern = /\b(?:api|implementation)[ (]+["']([\w.-]+):/g;

  const groups = findProjectFiles('build.gradle', 'build.gradle.kts')
    .flatMap(path => [
      ...readFileSync(path, 'utf8').matchAll(dependencyPattern),
    ])
    .map(([, group]) => group)
    .filter(
      group =>
        !MAVEN_GROUPS_WITHOUT_PERMISSIONS.some(prefix =>
          group.startsWith(prefix),
        ),
    );

  expect([...new Set(groups)].sort()).toEqual(
    Object.keys(PERMISSIONS_BY_MAVEN_GROUP).sort(),
  );
});

test('the accessibility service is the only service that the system binds', async () => {
  const applications = getChildren(await readAllManifests(), 'application');

  const bindPermissions = getChildren(applications, 'service').flatMap(
    service => service.$['android:permission'] ?? [],
  );

  expect(bindPermissions).toEqual([
    'android.permission.BIND_ACCESSIBILITY_SERVICE',
  ]);
});

test('the accessibility service receives window changes without window content', async () => {
  const config = await readXmlRoot(
    `${PROTECTION_DIRECTORY}/res/xml/app_protection_service.xml`,
  );

  expect(config.$).toEqual({
    'xmlns:android': 'http://schemas.android.com/apk/res/android',
    'android:accessibilityEventTypes': 'typeWindowStateChanged',
    'android:accessibilityFeedbackType': 'feedbackGeneric',
    'android:canRetrieveWindowContent': 'false',
    'android:description': '@string/app_protection_description',
    'android:isAccessibilityTool': 'false',
  });
});

test('no other app can start the intercept activity', async () => {
  const {application} = await readXmlRoot(
    `${PROTECTION_DIRECTORY}/AndroidManifest.xml`,
  );

  const activities = getChildren(application, 'activity');

  expect(activities.map(({$}) => $['android:exported'])).toEqual(['false']);
});

test.each(['android:allowBackup', 'android:usesCleartextTraffic'])(
  '%s is false',
  async attributeName => {
    const {application} = await readXmlRoot(APP_MANIFEST_PATH);

    expect(application[0].$[attributeName]).toBe('false');
  },
);

test.each(['cloud-backup', 'device-transfer'])(
  '%s excludes every storage domain',
  async sectionName => {
    const {application} = await readXmlRoot(APP_MANIFEST_PATH);
    const resourceName = application[0].$[
      'android:dataExtractionRules'
    ].replace('@', '');
    const rules = await readXmlRoot(
      `android/app/src/main/res/${resourceName}.xml`,
    );

    const excludedDomains = getChildren(rules[sectionName], 'exclude')
      .filter(({$}) => $.path === '.')
      .map(({$}) => $.domain);

    expect(excludedDomains).toEqual([
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
      'device_root',
      'device_file',
      'device_database',
      'device_sharedpref',
    ]);
  },
);

test.each(['values', 'values-ko', 'values-b+zh+Hans'])(
  '%s has the accessibility service strings',
  async directoryName => {
    const resources = await readXmlRoot(
      `${PROTECTION_DIRECTORY}/res/${directoryName}/strings.xml`,
    );

    expect(resources.string.map(({$}) => $.name)).toEqual([
      'app_protection_label',
      'app_protection_description',
    ]);
  },
);
