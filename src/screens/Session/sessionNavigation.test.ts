import {screen} from '@testing-library/react-native';
import {
  buildCustomRule,
  buildEntitlement,
  buildPlatform,
} from '../../../test/builders';
import {
  createFakeServices,
  readCollection,
} from '../../../test/createFakeServices';
import {
  enterText,
  pressButton,
  renderApp,
  runAction,
} from '../../../test/renderApp';
import {
  followLink,
  getHeading,
  renderMessagesSession,
  renderSearchSession,
  RESULTS_URL,
  SHORT_URL,
  startSearch,
  VIDEO_URL,
  YOUTUBE_HOME_URL,
} from '../../../test/sessionActions';
import {bundledConfig} from '../../lib/config/bundledConfig';

const BLOCK_MESSAGE = {source: 'errand', action: 'block', reason: 'shortVideo'};
const CONSENT_URL = 'https://consent.youtube.com/m';
const HISTORY_URL = 'https://m.youtube.com/feed/history';

describe('a blocked page', () => {
  test('is named an endless feed when it is the home feed', async () => {
    const services = await renderSearchSession();

    await followLink(services, YOUTUBE_HOME_URL);

    expect(getHeading('Blocked: endless feed')).toBeOnTheScreen();
  });

  test('reminds the user of the query, as text', async () => {
    const services = await renderApp();
    await pressButton(/^YouTube/);
    await enterText('Search or paste a link', '<b>{{clay}} & glaze</b>');
    await pressButton(/^Search for up to/);

    await followLink(services, SHORT_URL);

    expect(screen.getByText('“<b>{{clay}} & glaze</b>”')).toBeOnTheScreen();
  });

  test('gives one haptic', async () => {
    const services = await renderSearchSession();

    await followLink(services, SHORT_URL);

    expect(services.device.hapticCount).toBe(1);
  });

  test('loses its web view when it commits without a request', async () => {
    const {browser} = await renderSearchSession();

    await runAction(() => browser.commitUrl(SHORT_URL));

    expect(browser.isMounted).toBe(false);
  });

  test('is counted once when all three layers report it', async () => {
    const services = await renderSearchSession();

    await runAction(() => {
      services.browser.postMessage(BLOCK_MESSAGE);
      services.browser.followLink(SHORT_URL);
      services.browser.commitUrl(SHORT_URL);
    });
    await pressButton('End');

    expect(readCollection(services, 'usage')).toMatchObject([
      {blockedCount: 1},
    ]);
  });

  test('is counted again after Back', async () => {
    const services = await renderSearchSession();
    await followLink(services, SHORT_URL);
    await pressButton('Back');

    await followLink(services, SHORT_URL);
    await pressButton('End');

    expect(readCollection(services, 'usage')).toMatchObject([
      {blockedCount: 2},
    ]);
  });

  test('raises no notice from a subframe', async () => {
    const {browser} = await renderSearchSession();

    await runAction(() => browser.requestSubframe(SHORT_URL));

    expect(browser.currentUrl).toBe(RESULTS_URL);
  });
});

test('a regular video loads', async () => {
  const services = await renderSearchSession();

  await followLink(services, VIDEO_URL);

  expect(services.browser.currentUrl).toBe(VIDEO_URL);
});

test('an app scheme opens nothing', async () => {
  const services = await renderSearchSession();

  await followLink(services, 'intent://share');

  expect(services.links.openedUrls).toEqual([]);
  expect(services.browser.currentUrl).toBe(RESULTS_URL);
});

describe('a custom rule', () => {
  test('blocks its path with Pro', async () => {
    const services = await renderSearchSession(
      createFakeServices({
        customRules: [buildCustomRule()],
        entitlement: buildEntitlement(),
      }),
    );

    await followLink(services, HISTORY_URL);

    expect(getHeading('Blocked by your rule')).toBeOnTheScreen();
  });

  test('is inactive without Pro', async () => {
    const services = await renderSearchSession(
      createFakeServices({customRules: [buildCustomRule()]}),
    );

    await followLink(services, HISTORY_URL);

    expect(services.browser.currentUrl).toBe(HISTORY_URL);
  });
});

describe('a rule that is published during a session', () => {
  async function renderSessionAndPublish() {
    const services = await renderSearchSession();
    const version = bundledConfig.version + 1;
    const platforms = bundledConfig.platforms.map(platform => ({
      ...platform,
      routes: {
        ...platform.routes,
        feed: [...platform.routes.feed, '/feed/history'],
      },
    }));
    services.api.config = {...bundledConfig, version, platforms};
    await runAction(() => services.api.announceConfigVersion(version));
    return services;
  }

  test('does not change that session', async () => {
    const services = await renderSessionAndPublish();

    await followLink(services, HISTORY_URL);

    expect(services.browser.currentUrl).toBe(HISTORY_URL);
  });

  test('applies from the next session', async () => {
    const services = await renderSessionAndPublish();
    await pressButton('End');
    await startSearch();

    await followLink(services, HISTORY_URL);

    expect(getHeading('Blocked: endless feed')).toBeOnTheScreen();
  });
});

describe('a single video', () => {
  const REEL_URL = 'https://www.instagram.com/reel/first/';

  test('opens from a chat', async () => {
    const services = await renderMessagesSession();

    await followLink(services, REEL_URL);

    expect(services.browser.currentUrl).toBe(REEL_URL);
  });

  test('cannot page to the next', async () => {
    const services = await renderMessagesSession();
    await followLink(services, REEL_URL);

    await runAction(() =>
      services.browser.commitUrl('https://www.instagram.com/reel/second/'),
    );

    expect(getHeading('Blocked: short videos')).toBeOnTheScreen();
  });

  test('loads by its web URL when a TikTok tile requests the app', async () => {
    const services = await renderApp(
      createFakeServices({platforms: [buildPlatform({id: 'tiktok'})]}),
    );
    await startSearch('TikTok');

    await followLink(services, 'snssdk1233://aweme/detail/7101');

    expect(services.browser.scripts).toEqual([
      expect.stringContaining('https://www.tiktok.com/@/video/7101'),
    ]);
  });
});

describe('a consent page that ends on the home feed', () => {
  async function renderFinishedConsent() {
    const services = await renderSearchSession();
    await followLink(services, CONSENT_URL);
    await followLink(services, YOUTUBE_HOME_URL);
    return services;
  }

  test('returns to the start URL', async () => {
    const {browser} = await renderFinishedConsent();

    expect(browser.startUrls).toEqual([RESULTS_URL, RESULTS_URL]);
  });

  test('is not counted', async () => {
    const services = await renderFinishedConsent();

    await pressButton('End');

    expect(readCollection(services, 'sessions')).toMatchObject([
      {blockedCount: 0},
    ]);
  });
});

describe('a start URL that redirects to the feed', () => {
  function renderRedirectedSession() {
    const services = createFakeServices();
    services.browser.redirects.set(RESULTS_URL, YOUTUBE_HOME_URL);
    return renderSearchSession(services);
  }

  test('is unavailable after one attempt', async () => {
    const {browser} = await renderRedirectedSession();

    expect(getHeading('This page isn’t available right now')).toBeOnTheScreen();
    expect(browser.startUrls).toEqual([RESULTS_URL]);
  });

  test('loads on Retry once the redirect is gone', async () => {
    const {browser} = await renderRedirectedSession();
    browser.redirects.clear();

    await pressButton('Retry');

    expect(browser.currentUrl).toBe(RESULTS_URL);
  });

  test('is not counted', async () => {
    const services = await renderRedirectedSession();

    await pressButton('End session');

    expect(readCollection(services, 'sessions')).toMatchObject([
      {blockedCount: 0},
    ]);
  });
});
