import {subMinutes} from 'date-fns/subMinutes';
import {createRange} from '../../src/lib/arrays';
import {buildPlatform, buildProfile, NOW} from '../../test/builders';
import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/preview';
import {openProfiles, pressButton} from '../support/sessionActions';

function getEarlierTimestamp(minuteCount: number) {
  return subMinutes(NOW, minuteCount).toISOString();
}

test('profiles and their actions', async ({page, preview}) => {
  await preview.openApp({
    data: {
      platforms: [
        buildPlatform({id: 'instagram'}),
        buildPlatform({id: 'youtube', order: 1}),
        buildPlatform({id: 'reddit', order: 2}),
      ],
      profiles: [
        buildProfile({lastUsedAt: getEarlierTimestamp(120)}),
        buildProfile({
          id: 'profile-2',
          containerId: 'container-2',
          label: 'Studio',
          lastUsedAt: getEarlierTimestamp(1440),
        }),
        buildProfile({
          id: 'profile-3',
          containerId: 'container-3',
          platformId: 'youtube',
          signedIn: false,
        }),
      ],
      guestContainers: [
        {
          platformId: 'youtube',
          containerId: 'guest-1',
          lastUsedAt: getEarlierTimestamp(20),
        },
      ],
    },
  });
  await openProfiles(page);
  await captureScreen(page, 'profiles');

  for (const [action, name] of [
    ['Sign out', 'profiles-sign-out'],
    ['Delete', 'profiles-delete'],
  ] as const) {
    await pressButton(page, 'Options for Studio on Instagram');
    await pressButton(page, action);
    await captureScreen(page, name);
    await pressButton(page, 'Cancel');
  }

  await pressButton(page, 'Options for Studio on Instagram');
  await captureScreen(page, 'profiles-options');
  await pressButton(page, 'Rename');
  await page.getByLabel('Profile name').fill('Personal');
  await pressButton(page, 'Save');
  await captureScreen(page, 'profiles-rename');
});

test('signing in', async ({page, preview}) => {
  const {site} = preview;
  await preview.openApp();
  await openProfiles(page);
  await captureScreen(page, 'profiles-empty');

  await pressButton(page, 'Add a profile for YouTube');
  await captureScreen(page, 'sign-in-label');
  await pressButton(page, 'Continue');
  await site.getByRole('link', {name: 'Refuse this web view'}).click();
  await captureScreen(page, 'sign-in-refused');
  await pressButton(page, 'Continue signed out');

  await pressButton(page, 'Add a profile for Instagram');
  await pressButton(page, 'Continue');
  await expect(site.getByLabel('Username')).toBeVisible();
  await captureScreen(page, 'sign-in');

  // The mock sign-in page has no link that leaves it.
  await site
    .locator('body')
    .evaluate(body =>
      body.insertAdjacentHTML('afterbegin', '<a href="/">Not now</a>'),
    );
  await site.getByRole('link', {name: 'Not now'}).click();
  await captureScreen(page, 'sign-in-confirmation');
});

test('no profile support', async ({page, preview}) => {
  await preview.openApp({
    data: {profiles: [buildProfile()]},
    settings: {webProfiles: 'unsupported'},
  });
  await openProfiles(page);
  await captureScreen(page, 'profiles-no-isolation');

  await pressButton(page, 'Add a profile for Instagram');
  await captureScreen(page, 'sign-in-no-isolation');
  await pressButton(page, 'Manage profiles');

  await pressButton(page, 'Options for Personal on Instagram');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'profiles-no-isolation-sign-out');
});

test('the profile limit', async ({page, preview}) => {
  const profiles = createRange(1, 10).map(index =>
    buildProfile({
      id: `profile-${index}`,
      containerId: `container-${index}`,
      label: `Account ${index}`,
    }),
  );
  await preview.openApp({data: {profiles}});
  await openProfiles(page);
  await pressButton(page, 'Add a profile for Instagram');
  await captureScreen(page, 'sign-in-profile-limit');
});

test('profiles without a platform', async ({page, preview}) => {
  await preview.openApp({data: {platforms: []}});
  await openProfiles(page);
  await captureScreen(page, 'profiles-no-platform');
});
