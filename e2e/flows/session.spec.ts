import {buildEntitlement, buildProfile} from '../../test/builders';
import {expect, test} from '../support/preview';
import {
  expectHeading,
  expectPlayback,
  pressButton,
  startMessages,
  startSearch,
} from '../support/sessionActions';

const LECTURE_LINK = {name: /The full lecture/};

test('acceptance 3: a regular video plays in a session that blocked a Short', async ({
  page,
  preview,
}) => {
  await preview.openApp();
  await startSearch(page);
  await preview.site.getByRole('link', {name: 'Related Short'}).click();
  await pressButton(page, 'Back');

  await preview.site.getByRole('link', LECTURE_LINK).first().click();

  await expectPlayback(preview.site.locator('video'));
});

test('a new user searches YouTube, meets a blocked Short, and finds the time on Home after a relaunch', async ({
  page,
  preview,
}) => {
  await preview.openApp({isFirstLaunch: true});
  await pressButton(page, 'Get started');
  await pressButton(page, 'Continue');
  await page.getByRole('checkbox', {name: 'YouTube'}).click();
  await pressButton(page, /^Continue with/);
  await pressButton(page, 'Start using Errand');

  await startSearch(page);
  await preview.site.getByRole('link', LECTURE_LINK).first().click();
  await expectPlayback(preview.site.locator('video'));
  await preview.runControl('advanceTime', 180_000);

  await preview.site.getByRole('link', {name: 'Watch the Short'}).click();
  await expectHeading(page, 'Blocked: short videos');
  await pressButton(page, 'Back');
  await expect(
    preview.site.getByRole('link', LECTURE_LINK).first(),
  ).toBeVisible();

  await pressButton(page, 'End');
  await preview.relaunchApp();
  await expect(
    page.getByRole('button', {name: /^YouTube, 3 of 30 min used/}),
  ).toBeVisible();
});

test('the video pauses when the timer ends', async ({page, preview}) => {
  await preview.openApp();
  await startSearch(page);
  await preview.site.getByRole('link', LECTURE_LINK).first().click();
  await expectPlayback(preview.site.locator('video'));

  await preview.runControl('advanceTime', 600_000);

  await expect(preview.site.locator('video')).toHaveJSProperty('paused', true);
});

test('a reel from a chat plays, and cannot page to the next', async ({
  page,
  preview,
}) => {
  await preview.openApp({
    data: {entitlement: buildEntitlement(), profiles: [buildProfile()]},
  });
  await startMessages(page);
  await preview.site.locator('a[href="/direct/t/7101/"]').click();
  await preview.site.getByRole('button', {name: 'Play reel'}).click();
  const pager = preview.site.locator('.mock-pager');
  const videos = pager.locator('video');
  await expectPlayback(videos.first());

  await pager.hover();
  await page.mouse.wheel(0, 2000);
  await pager.press('ArrowDown');
  await expect(videos.first()).toHaveJSProperty('ended', true);

  await expect(pager).toHaveJSProperty('scrollTop', 0);
  await expect(videos.nth(1)).toHaveJSProperty('currentTime', 0);
});
