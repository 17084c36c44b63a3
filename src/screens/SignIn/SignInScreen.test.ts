import {screen} from '@testing-library/react-native';
import {buildPlatform, buildProfile, NOW} from '../../../test/builders';
import {
  createFakeServices,
  readCollection,
} from '../../../test/createFakeServices';
import {
  advanceTime,
  pressButton,
  pressControl,
  relaunchApp,
  runAction,
} from '../../../test/renderApp';
import {
  addProfile,
  followLink,
  getHeading,
  INSTAGRAM_HOME_URL,
  MINUTE_MS,
  renderProfiles,
  RESULTS_URL,
  SECOND_MS,
  setForeground,
  startSearch,
  startSignIn,
} from '../../../test/sessionActions';
import {createRange} from '../../lib/arrays';

const SIGN_IN_URL = 'https://www.instagram.com/accounts/login/';
const TWO_FACTOR_URL = 'https://www.instagram.com/accounts/two_factor';

async function renderSignInPage(services = createFakeServices()) {
  await renderProfiles(services);
  await startSignIn('Studio');
  return services;
}

describe('the profile name', () => {
  test.each([
    [[], 'Personal'],
    [[buildProfile()], 'Account 2'],
  ])(
    'has a default that is not in use (%#)',
    async (profiles, expectedLabel) => {
      await renderProfiles(createFakeServices({profiles}));

      await pressButton('Add a profile for Instagram');

      expect(screen.getByLabelText('Profile name')).toHaveDisplayValue(
        expectedLabel,
      );
    },
  );

  test.each([
    [' ', 'Give this profile a name.'],
    ['a'.repeat(41), 'Use at most 40 characters.'],
    ['personal ', 'Another profile here already has that name.'],
  ])('“%s” is refused with its cause', async (label, expectedError) => {
    await renderProfiles(createFakeServices({profiles: [buildProfile()]}));

    await startSignIn(label);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });
});

describe('another profile', () => {
  test('is refused after ten', async () => {
    const profiles = createRange(1, 10).map(index =>
      buildProfile({id: `profile-${index}`, containerId: `container-${index}`}),
    );
    await renderProfiles(createFakeServices({profiles}));

    await pressButton('Add a profile for Instagram');

    expect(
      screen.getByText(/^A platform can have 10 profiles/),
    ).toBeOnTheScreen();
  });

  test('is refused after one without isolation', async () => {
    const services = createFakeServices({profiles: [buildProfile()]});
    services.webContainers.setIsolationSupported(false);
    await renderProfiles(services);

    await pressButton('Add a profile for Instagram');

    expect(getHeading('One profile per platform')).toBeOnTheScreen();
  });
});

describe('the sign-in page', () => {
  test('is the platform’s own', async () => {
    const {browser} = await renderSignInPage();

    expect(browser.currentUrl).toBe(SIGN_IN_URL);
  });

  test('shows the current host', async () => {
    const services = await renderSignInPage();

    await followLink(services, 'https://m.facebook.com/login/');

    expect(screen.getByText('m.facebook.com')).toBeOnTheScreen();
  });

  test('has none of another profile’s cookies', async () => {
    const services = await renderProfiles();
    await addProfile(services, 'Personal');

    await startSignIn('Studio');

    const {containerId} = services.browser.props;
    expect(services.webContainers.getCookie(containerId, 'account')).toBeNull();
  });

  test('uses none of the daily limit', async () => {
    const services = await renderSignInPage();

    await advanceTime(2 * MINUTE_MS);
    await pressButton('Cancel');

    expect(readCollection(services, 'usage')).toEqual([]);
  });

  test('closes on any other page of the platform', async () => {
    const services = await renderSignInPage();

    await followLink(services, 'https://www.instagram.com/mira/');

    expect(getHeading('Profiles')).toBeOnTheScreen();
    expect(services.browser.isMounted).toBe(false);
  });

  test('stores a signed-in, just used profile when the site leaves it', async () => {
    const services = await renderSignInPage();
    const {containerId} = services.browser.props;

    await followLink(services, INSTAGRAM_HOME_URL);

    expect(readCollection(services, 'profiles')).toMatchObject([
      {
        label: 'Studio',
        containerId,
        signedIn: true,
        lastUsedAt: NOW.toISOString(),
      },
    ]);
  });

  test('writes the cookies to disk on completion', async () => {
    const services = await renderSignInPage();
    const {containerId} = services.browser.props;

    await followLink(services, INSTAGRAM_HOME_URL);

    expect(services.webContainers.flushedContainerIds).toEqual([containerId]);
  });

  test('survives 90 seconds in the background during two-factor approval', async () => {
    const services = await renderSignInPage();
    await followLink(services, TWO_FACTOR_URL);

    await setForeground(services, false);
    await advanceTime(90 * SECOND_MS);
    await setForeground(services, true);
    expect(services.browser.currentUrl).toBe(TWO_FACTOR_URL);

    await followLink(services, INSTAGRAM_HOME_URL);
    expect(readCollection(services, 'profiles')).toMatchObject([
      {signedIn: true},
    ]);
  });

  test('is unavailable when it redirects away before the user could sign in', async () => {
    const services = createFakeServices();
    services.browser.redirects.set(SIGN_IN_URL, INSTAGRAM_HOME_URL);

    await renderSignInPage(services);

    expect(getHeading('This page isn’t available right now')).toBeOnTheScreen();
  });

  test.each([
    ['Not yet', 0],
    ['Yes, I’m signed in', 1],
  ])(
    'asks about a link that leaves it, and “%s” stores %i profiles',
    async (answer, profileCount) => {
      const services = await renderSignInPage();
      await runAction(() =>
        services.browser.postMessage({
          source: 'errand',
          action: 'signInExit',
          trigger: 'link',
        }),
      );

      await pressButton(answer);

      expect(readCollection(services, 'profiles')).toHaveLength(profileCount);
    },
  );
});

describe('an abandoned sign-in', () => {
  test('leaves no profile after Cancel', async () => {
    const services = await renderSignInPage();

    await pressButton('Cancel');

    expect(readCollection(services, 'profiles')).toEqual([]);
  });

  test('leaves no profile when the app is killed', async () => {
    const services = await relaunchApp(await renderSignInPage());

    expect(readCollection(services, 'profiles')).toEqual([]);
  });

  test('clears its container', async () => {
    const {browser, webContainers} = await renderSignInPage();
    const {containerId} = browser.props;

    await pressButton('Cancel');

    expect(webContainers.clearedContainerIds).toEqual([containerId]);
  });

  test('does not clear the shared container without isolation', async () => {
    const services = createFakeServices();
    services.webContainers.setIsolationSupported(false);
    await renderSignInPage(services);

    await pressButton('Cancel');

    expect(services.webContainers.clearedContainerIds).toEqual([]);
  });
});

describe('Google', () => {
  async function renderRefusedSignIn() {
    const services = await renderProfiles();
    await startSignIn('Personal', 'YouTube');
    await followLink(
      services,
      'https://accounts.google.com/v3/signin/rejected',
    );
    return services;
  }

  test('gets the web view’s own user agent', async () => {
    const services = await renderProfiles(
      createFakeServices({platforms: [buildPlatform({id: 'tiktok'})]}),
    );
    await startSignIn('Personal', 'TikTok');

    await followLink(services, 'https://accounts.google.com/o/oauth2/auth');

    expect(services.browser.props).toMatchObject({
      startUrl: 'https://accounts.google.com/o/oauth2/auth',
      userAgent: 'webView',
    });
  });

  test('refusing the web view is explained', async () => {
    await renderRefusedSignIn();

    expect(getHeading('Sign-in was refused')).toBeOnTheScreen();
  });

  test('refusing the web view leaves signed-out search working', async () => {
    const {browser} = await renderRefusedSignIn();
    await pressButton('Continue signed out');
    await pressButton('Back');
    await pressControl('tab', 'Home');

    await startSearch();

    expect(browser.currentUrl).toBe(RESULTS_URL);
  });
});
