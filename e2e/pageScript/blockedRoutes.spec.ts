import {expect} from '@playwright/test';
import {buildPageScript} from '../../src/lib/blocking/pageScript';
import {buildPolicy} from '../../test/blocking/buildPolicy';
import {
  countVisibleFrames,
  injectPageScript,
  serveHtml,
  test,
  waitForFrames,
} from './fixtures';

const ORIGIN = 'https://m.youtube.com';
const RESULTS_URL = `${ORIGIN}/results?search_query=pottery`;

// Its links render the feed at once and change the URL two frames later.
const EAGER_SITE = `
  <h1>Results</h1>
  <a href="/shorts/1">Plain link</a>
  <p id="open"></p>
  <p id="closed"></p>
  <script>
    function renderFeed() {
      document.body.insertAdjacentHTML('beforeend', '<div class="feed">Feed</div>');
    }
    function renderRoute() {
      if (location.pathname.startsWith('/shorts')) renderFeed();
    }
    function handleClick(event) {
      event.preventDefault();
      renderFeed();
      requestAnimationFrame(() => requestAnimationFrame(() => history.pushState(null, '', '/shorts/1')));
    }
    document.querySelector('a').onclick = handleClick;
    for (const mode of ['open', 'closed']) {
      const root = document.getElementById(mode).attachShadow({mode});
      root.innerHTML = '<a href="/shorts/1" style="display: block"><b>Link</b></a>';
      root.firstChild.onclick = handleClick;
    }
    addEventListener('popstate', renderRoute);
    renderRoute();
  </script>`;

const HISTORY_NAVIGATIONS = {
  'a link that renders before the URL changes': page =>
    page.getByText('Plain link').click(),
  'a link in an open shadow root': page => page.locator('#open').click(),
  'a link in a closed shadow root': page => page.locator('#closed').click(),
  pushState: page =>
    page.evaluate("renderFeed(); history.pushState(null, '', '/shorts/1')"),
  replaceState: page =>
    page.evaluate("history.replaceState(null, '', '/shorts/1'); renderFeed()"),
  'History.prototype.pushState': page =>
    page.evaluate(
      "History.prototype.pushState.call(history, null, '', new URL('/shorts/1', origin)); renderFeed()",
    ),
  'history back': async page => {
    await page.evaluate(
      "history.pushState(null, '', '/shorts/1'); history.pushState(null, '', '/watch?v=1')",
    );
    await page.goBack();
  },
  'a direct load': page => page.goto(`${ORIGIN}/shorts/1`),
};

const ALL_NAVIGATIONS = {
  ...HISTORY_NAVIGATIONS,
  'the Navigation API': page =>
    page.evaluate(`
      navigation.addEventListener('navigate', event => event.intercept({handler: async () => renderFeed()}));
      navigation.navigate('/shorts/1').finished.then(() => {}, () => {})`),
};

async function countFeedFrames(page, navigate) {
  const getFrameCount = await countVisibleFrames(page, '.feed');
  await serveHtml(page, `${ORIGIN}/**`, EAGER_SITE);
  await page.goto(RESULTS_URL);
  await expect(page.getByRole('heading')).toBeVisible();
  await navigate(page);
  return getFrameCount();
}

for (const [name, navigate] of Object.entries(ALL_NAVIGATIONS)) {
  test(`without the script, the detector sees the feed after ${name}`, async ({
    page,
  }) => {
    expect(await countFeedFrames(page, navigate)).toBeGreaterThan(0);
  });

  test(`no feed frame is painted after ${name}`, async ({page}) => {
    await injectPageScript(page, 'youtube');

    expect(await countFeedFrames(page, navigate)).toBe(0);
  });
}

for (const [name, navigate] of Object.entries(HISTORY_NAVIGATIONS)) {
  test(`no feed frame is painted after ${name} where the Navigation API is missing`, async ({
    page,
  }) => {
    await page.addInitScript('window.navigation = undefined');
    await injectPageScript(page, 'youtube');

    expect(await countFeedFrames(page, navigate)).toBe(0);
  });
}

test('a reel in the Instagram results is reported once', async ({page}) => {
  const reports = await injectPageScript(page, 'instagram');
  await page.goto(
    'https://www.instagram.com/explore/search/keyword/?q=pottery',
  );

  await page.getByRole('link', {name: /Reel: wait for the ending/}).click();
  await waitForFrames(page);

  expect(reports).toEqual(['shortVideo']);
});

test('a script that is injected twice reports a blocked route once', async ({
  page,
}) => {
  const reports = await injectPageScript(page, 'youtube');
  await page.goto(RESULTS_URL);
  await page.evaluate(buildPageScript(buildPolicy('youtube')));

  await page.evaluate(
    "history.pushState(null, '', '/shorts'); history.replaceState(null, '', '/shorts/1')",
  );
  await waitForFrames(page);

  expect(reports).toEqual(['shortVideo']);
});

test('the page is visible again on an allowed route', async ({page}) => {
  await injectPageScript(page, 'youtube');
  await page.goto(RESULTS_URL);
  await page.evaluate("history.pushState(null, '', '/shorts/1')");

  await page.goBack();

  await expect(page.locator('body')).toBeVisible();
});

test('the Facebook home feed is blocked when all its markup has changed', async ({
  page,
}) => {
  await injectPageScript(page, 'facebook');
  const getFrameCount = await countVisibleFrames(page, '.x9z1');
  await serveHtml(
    page,
    'https://m.facebook.com/',
    '<div class="x9z1">Feed</div>',
  );

  await page.goto('https://m.facebook.com/');

  expect(await getFrameCount()).toBe(0);
});

test('a feed loaded at the end of sign-in is not reported as an attempt', async ({
  page,
}) => {
  const reports = await injectPageScript(page, 'instagram');
  await serveHtml(page, 'https://www.instagram.com/**', 'Page');
  await page.goto('https://www.instagram.com/accounts/login/');

  await page.goto('https://www.instagram.com/');

  await expect.poll(() => reports).toEqual(['signInExit']);
});

test('a TikTok redirector on a wildcard host is not reported as the feed', async ({
  page,
}) => {
  const reports = await injectPageScript(page, 'tiktok');
  await serveHtml(
    page,
    'https://www.tiktok.com/@mira',
    '<a href="https://www.tiktokv.eu/?redirect_url=a" onclick="return false">Tile</a>',
  );
  await page.goto('https://www.tiktok.com/@mira');

  await page.getByText('Tile').click();
  await waitForFrames(page);

  expect(reports).toEqual([]);
});

test('a confined Messages session reports any other page', async ({page}) => {
  const reports = await injectPageScript(page, 'instagram', {
    purpose: 'messages',
    confinement: 'messages',
  });
  await page.goto('https://www.instagram.com/direct/inbox/');

  await page.getByRole('link', {name: 'Activity'}).click();

  await expect.poll(() => reports).toEqual(['messagesOnly']);
});

test('a custom path rule applies to in-page navigation', async ({page}) => {
  const reports = await injectPageScript(page, 'youtube', {
    customRules: [
      {
        platformId: 'youtube',
        kind: 'pathPrefix',
        pattern: '/@mira',
        enabled: true,
      },
    ],
  });
  await page.goto(RESULTS_URL);

  await page.evaluate("history.pushState(null, '', '/@Mira/videos')");

  await expect.poll(() => reports).toEqual(['customRule']);
});

test('a subframe on a blocked route reports nothing', async ({page}) => {
  const reports = await injectPageScript(page, 'youtube');
  await serveHtml(page, `${ORIGIN}/watch`, '<iframe src="/shorts/1"></iframe>');

  await page.goto(`${ORIGIN}/watch`);
  await waitForFrames(page);

  expect(reports).toEqual([]);
});

for (const href of [
  'intent://share',
  'https://l.instagram.com/?u=https://example.org',
  'https://[',
]) {
  test(`a click on ${href} is left to the site and the app`, async ({page}) => {
    await injectPageScript(page, 'instagram');
    await serveHtml(
      page,
      'https://www.instagram.com/mira/',
      `<a href="${href}" onclick="this.append(' handled'); return false">Link</a>`,
    );
    await page.goto('https://www.instagram.com/mira/');

    await page.getByText('Link').click();

    await expect(page.getByText('Link handled')).toBeVisible();
  });
}
