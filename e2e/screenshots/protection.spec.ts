import {
  buildDraft,
  buildProtectedApp,
  buildRoutine,
  buildSettings,
  buildUsageDay,
  TODAY,
} from '../../test/builders';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/preview';

const INSTAGRAM = buildProtectedApp();
const TIKTOK = buildProtectedApp({
  packageName: 'com.zhiliaoapp.musically',
  label: 'TikTok',
});
const REDDIT = buildProtectedApp({
  packageName: 'com.reddit.frontpage',
  label: 'Reddit',
});
const CHESS = buildProtectedApp({
  packageName: 'com.example.chess',
  label: 'Chess',
});

/** Instagram is ready, TikTok is at its limit, and a routine pauses Reddit. */
const PROTECTED_DATA = {
  settings: buildSettings({protectionEnabled: true, strictMode: true}),
  protectedApps: [INSTAGRAM, TIKTOK, REDDIT, CHESS],
  routines: [
    buildRoutine({platformIds: [], protectedAppIds: [REDDIT.packageName]}),
  ],
  usage: [
    buildUsageDay({targetId: 'instagram', secondsUsed: 540, interceptCount: 3}),
    buildUsageDay({targetId: 'tiktok', secondsUsed: 1800}),
  ],
};

function openProtectedApp(preview, data = {}) {
  return preview.openApp({
    data: {...PROTECTED_DATA, ...data},
    settings: {accessibility: 'granted'},
  });
}

async function openAppProtection(page) {
  await page.getByRole('tab', {name: 'Settings'}).click();
  await page.getByRole('button', {name: /^App Protection/}).click();
}

test('setup', async ({page, preview}) => {
  await preview.openApp();
  await openAppProtection(page);
  await captureScreen(page, 'protection-off');

  await page.getByRole('button', {name: 'Choose apps'}).click();
  await page.getByRole('checkbox', {name: 'Instagram'}).click();
  await page.getByRole('checkbox', {name: 'TikTok'}).click();
  await captureScreen(page, 'protection-picker');

  await page.getByLabel('Search apps').fill('c');
  await captureScreen(page, 'protection-picker-search');

  await page.getByLabel('Search apps').fill('weather');
  await captureScreen(page, 'protection-picker-no-match');

  await page.getByRole('button', {name: /^Save/}).click();
  await page.getByRole('switch', {name: 'Protect my apps'}).click();
  await captureScreen(page, 'protection-disclosure');

  await page.getByRole('button', {name: 'Agree and continue'}).click();
  await preview.runControl('returnToApp');
  await captureScreen(page, 'protection-not-granted');

  await page.getByRole('button', {name: /^Not working/}).click();
  await captureScreen(page, 'protection-help');
});

test('granted', async ({page, preview}) => {
  await openProtectedApp(preview);
  await openAppProtection(page);
  await captureScreen(page, 'protection-granted');

  await preview.runControl('updateSettings', {accessibility: 'disconnected'});
  await captureScreen(page, 'protection-disconnected');

  await page.getByRole('button', {name: /^Chess/}).click();
  await page.getByRole('radio', {name: '45 min'}).click();
  await captureScreen(page, 'protection-app-limit');

  await page.getByRole('button', {name: 'Save limit'}).click();
  await captureScreen(page, 'protection-pending-change');
});

test('stopped', async ({page, preview}) => {
  await preview.openApp({
    data: PROTECTED_DATA,
    settings: {accessibility: 'disconnected'},
  });
  await captureScreen(page, 'protection-home-warning');
});

test('intercepts', async ({page, preview}) => {
  await openProtectedApp(preview);
  for (const [name, {packageName}] of Object.entries({
    'intercept-ready': INSTAGRAM,
    'intercept-limit': TIKTOK,
    'intercept-routine': REDDIT,
    'intercept-no-platform': CHESS,
  })) {
    await preview.runControl('launchNativeApp', packageName);
    await captureScreen(page, name);
  }
});

test('backoff', async ({page, preview}) => {
  await openProtectedApp(preview, {
    backoffCounts: {date: TODAY, gracePeriod: 2, overLimitSession: 0},
  });
  await preview.runControl('launchNativeApp', INSTAGRAM.packageName);
  await page.getByText(/\(in \d s\)/).waitFor();
  await captureScreen(page, 'intercept-backoff');
});

for (const platformId of ['instagram', 'reddit']) {
  test(`a draft for the protected ${platformId} app`, async ({
    page,
    preview,
  }) => {
    await openProtectedApp(preview, {drafts: [buildDraft({platformId})]});
    await page.getByRole('tab', {name: 'Plan'}).click();
    await page.getByRole('radio', {name: 'Drafts'}).click();
    await page.getByRole('button', {name: /Market day/}).click();
    await page.getByRole('button', {name: 'Open official app'}).click();
    await captureScreen(page, `protection-draft-${platformId}`);
  });
}
