import {expect} from '@playwright/test';
import {evaluateNavigation} from '../../src/lib/blocking/evaluateNavigation';
import {bundledConfig} from '../../src/lib/config/bundledConfig';
import {PLATFORM_IDS} from '../../src/types/identifiers';
import {buildPolicy} from '../../test/blocking/buildPolicy';
import {listMockUrls} from '../support/mockSites';
import {
  countVisibleFrames,
  injectPageScript,
  serveHtml,
  test,
} from './fixtures';

const SUBSCRIPTIONS_URL = 'https://m.youtube.com/feed/subscriptions';
const COMMUNITY_URL = 'https://www.reddit.com/r/pottery/';
const SHORTS_SHELF = '<ytm-reel-shelf-renderer>Shelf</ytm-reel-shelf-renderer>';
const POPULAR_LINK = '<p id="popular-posts">Popular</p>';

const BUILT_IN_SELECTORS = bundledConfig.platforms.flatMap(
  ({hidingRules, pager}) =>
    [...hidingRules, pager].flatMap(({selectors}) => selectors),
);

async function openHtml(page, url, body, headers = {}) {
  await serveHtml(page, url, body, headers);
  await page.goto(url);
}

function buildSelectorRules(...patterns) {
  return {
    customRules: patterns.map(pattern => ({
      platformId: 'reddit',
      kind: 'cssSelector',
      pattern,
      enabled: true,
    })),
  };
}

for (const platformId of PLATFORM_IDS) {
  test(`every page of the ${platformId} mock shows only what it should`, async ({
    page,
  }) => {
    await injectPageScript(page, platformId);
    const mismatches = [];

    for (const url of listMockUrls(platformId)) {
      await page.goto(url);
      const isAllowed =
        evaluateNavigation(url, buildPolicy(platformId)).action === 'allow';
      const markup = await page
        .locator('[data-mock-expect]')
        .evaluateAll(
          (elements, isPageAllowed) =>
            elements
              .filter(
                element =>
                  element.checkVisibility() !==
                  (isPageAllowed && element.dataset.mockExpect === 'visible'),
              )
              .map(element => element.cloneNode().outerHTML),
          isAllowed,
        );
      mismatches.push(...markup.map(html => `${url} ${html}`));
      await page.evaluate('sessionStorage.clear()');
    }

    expect(mismatches).toEqual([]);
  });
}

test('every built-in selector is valid', async ({page}) => {
  const invalidSelectors = await page.evaluate(
    selectors =>
      selectors.filter(selector => !CSS.supports(`selector(${selector})`)),
    BUILT_IN_SELECTORS,
  );

  expect(invalidSelectors).toEqual([]);
});

test('no built-in selector reads a translated attribute', () => {
  const translatedAttribute = /\[(aria-label|alt|placeholder|(tab-)?title)\b/;

  expect(
    BUILT_IN_SELECTORS.filter(selector => translatedAttribute.test(selector)),
  ).toEqual([]);
});

for (const [language, reelsLabel, messagesLabel] of [
  ['fr', 'Réels', 'Discussions'],
  ['ko', '릴스', '메시지'],
  ['zh', '短视频', '消息'],
]) {
  test(`the same tab is hidden on a page in ${language}`, async ({page}) => {
    await injectPageScript(page, 'instagram');

    await openHtml(
      page,
      'https://www.instagram.com/mira/',
      `<nav lang="${language}"><a href="/reels/">${reelsLabel}</a><a href="/direct/inbox/">${messagesLabel}</a></nav>`,
    );

    await expect(page.getByRole('link')).toHaveText([messagesLabel]);
  });
}

test('a Shorts shelf inserted after load is never painted', async ({page}) => {
  await injectPageScript(page, 'youtube');
  const getFrameCount = await countVisibleFrames(
    page,
    'ytm-reel-shelf-renderer',
  );
  await page.goto(SUBSCRIPTIONS_URL);

  await page.evaluate(
    html => document.body.insertAdjacentHTML('afterbegin', html),
    SHORTS_SHELF,
  );

  expect(await getFrameCount()).toBe(0);
});

test('a long video with a secondary Shorts link stays visible', async ({
  page,
}) => {
  await injectPageScript(page, 'youtube');

  await page.goto('https://m.youtube.com/results?search_query=pottery');

  await expect(
    page.locator('ytm-video-with-context-renderer', {hasText: 'Related Short'}),
  ).toBeVisible();
});

test('elements are hidden under a strict Content Security Policy', async ({
  page,
}) => {
  await injectPageScript(page, 'youtube');

  await openHtml(page, SUBSCRIPTIONS_URL, SHORTS_SHELF, {
    'Content-Security-Policy':
      "default-src 'none'; require-trusted-types-for 'script'",
  });

  await expect(page.getByText('Shelf')).toHaveCSS('display', 'none');
});

for (const [name, script] of Object.entries({
  replaces: 'document.adoptedStyleSheets = []',
  empties:
    "document.adoptedStyleSheets.length = 0; document.body.append('Video')",
})) {
  test(`elements stay hidden when the site ${name} the list of stylesheets`, async ({
    page,
  }) => {
    await injectPageScript(page, 'youtube');
    await openHtml(page, SUBSCRIPTIONS_URL, SHORTS_SHELF);

    await page.evaluate(script);

    await expect(page.getByText('Shelf')).toHaveCSS('display', 'none');
  });
}

for (const [name, body] of Object.entries({
  declarative: `<nav><template shadowrootmode="open">${POPULAR_LINK}</template></nav>`,
  scripted: `<nav></nav><script>
    setTimeout(() => {
      const root = document.querySelector('nav').attachShadow({mode: 'open'});
      root.adoptedStyleSheets = [new CSSStyleSheet()];
      root.innerHTML = '${POPULAR_LINK}';
    }, 200);
  </script>`,
})) {
  test(`an element in a ${name} shadow root is hidden`, async ({page}) => {
    await injectPageScript(page, 'reddit');

    await openHtml(page, COMMUNITY_URL, body);

    await expect(page.getByText('Popular')).toHaveCSS('display', 'none');
  });
}

test('a scoped selector stops applying when the route changes', async ({
  page,
}) => {
  await injectPageScript(page, 'pinterest');
  await openHtml(
    page,
    'https://www.pinterest.com/pin/1/',
    '<div role="listitem"><a href="/pin/2/">Tile</a></div>',
  );
  await expect(page.getByText('Tile')).toBeHidden();

  await page.evaluate("history.pushState(null, '', '/mira/glazes/')");

  await expect(page.getByText('Tile')).toBeVisible();
});

test('nothing is hidden on a sign-in route', async ({page}) => {
  await injectPageScript(page, 'reddit', buildSelectorRules('form'));

  await openHtml(page, 'https://www.reddit.com/login/', '<form>Sign in</form>');

  await expect(page.getByText('Sign in')).toBeVisible();
});

for (const pattern of [
  'p[title="',
  'b /*',
  'b{} p',
  'p{display:none} b',
  '@media all',
  '"]});document.write("<plaintext>");//',
]) {
  test(`the stored selector ${pattern} has no effect on the page or the next rule`, async ({
    page,
  }) => {
    await injectPageScript(
      page,
      'reddit',
      buildSelectorRules(pattern, '.promo'),
    );

    await openHtml(
      page,
      COMMUNITY_URL,
      '<p>Post</p><p class="promo">Promotion</p>',
    );

    await expect(page.getByRole('paragraph')).toHaveText(['Post']);
  });
}
