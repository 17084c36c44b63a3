import {expect} from '@playwright/test';
import {PAUSE_MEDIA_SCRIPT} from '../../src/lib/blocking/pageScript';
import {injectPageScript, test, waitForFrames} from './fixtures';

const WATCH_URL = 'https://m.youtube.com/watch?v=7101';

test.beforeEach(async ({page}) => {
  await injectPageScript(page, 'youtube');
  await page.goto(WATCH_URL);
  await page.waitForFunction("document.querySelector('video').currentTime > 0");
});

async function playToEnd(page) {
  await page.locator('video').evaluate(async video => {
    // The mock's responses have no byte ranges, so only a local copy can seek.
    video.src = URL.createObjectURL(
      await (await fetch(video.currentSrc)).blob(),
    );
    await video.play();
    video.currentTime = video.duration - 0.2;
    await new Promise(resolve => video.addEventListener('pause', resolve));
  });
  await waitForFrames(page);
}

for (const [name, selector] of Object.entries({
  'related videos': '[section-identifier="related-items"]',
  'end screen': '#player-endscreen',
})) {
  test(`a long video plays without the ${name}`, async ({page}) => {
    await expect(page.locator(selector)).toHaveCSS('display', 'none');
  });
}

test('a finished video does not continue to a recommendation', async ({
  page,
}) => {
  await playToEnd(page);

  expect(page.url()).toBe(WATCH_URL);
});

test('nothing plays after autoplay was stopped', async ({page}) => {
  await playToEnd(page);

  await page.locator('video').evaluate(video => video.play().catch(() => {}));
  await waitForFrames(page);

  expect(await page.locator('video').evaluate(video => video.paused)).toBe(
    true,
  );
});

test('the user can open another video after one has finished', async ({
  page,
}) => {
  await playToEnd(page);

  await page.getByRole('heading', {level: 1}).tap();
  await page.evaluate("history.pushState(null, '', '/watch?v=7102')");

  await expect(page).toHaveURL('https://m.youtube.com/watch?v=7102');
});

test('entering a blocked route pauses the video', async ({page}) => {
  await page.evaluate("history.pushState(null, '', '/shorts/1')");

  await expect(page.locator('video')).toHaveJSProperty('paused', true);
});

test('the pause script pauses a video in a shadow root', async ({page}) => {
  await page.locator('video').evaluate(async video => {
    document.body
      .appendChild(document.createElement('div'))
      .attachShadow({mode: 'open'})
      .append(video);
    await video.play();
  });

  await page.evaluate(PAUSE_MEDIA_SCRIPT);

  await expect(page.locator('video')).toHaveJSProperty('paused', true);
});

test('nothing restarts the video after the pause script', async ({page}) => {
  await page.evaluate(PAUSE_MEDIA_SCRIPT);

  await page.locator('video').evaluate(video => video.play().catch(() => {}));
  await waitForFrames(page);

  await expect(page.locator('video')).toHaveJSProperty('paused', true);
});

test('a tap after the pause script lets the video play', async ({page}) => {
  await page.evaluate(PAUSE_MEDIA_SCRIPT);

  await page.getByRole('heading', {level: 1}).tap();
  await page.locator('video').evaluate(video => video.play());
  await waitForFrames(page);

  await expect(page.locator('video')).toHaveJSProperty('paused', false);
});

for (const [name, request, property] of [
  ['full screen', 'requestFullscreen', 'fullscreenElement'],
  ['picture-in-picture', 'requestPictureInPicture', 'pictureInPictureElement'],
]) {
  test(`the pause script leaves ${name}`, async ({page}) => {
    await page.evaluate(`document.querySelector('video').${request}()`);

    await page.evaluate(PAUSE_MEDIA_SCRIPT);

    await expect.poll(() => page.evaluate(`document.${property}`)).toBeNull();
  });
}
