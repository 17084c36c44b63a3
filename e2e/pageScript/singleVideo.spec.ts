import {expect} from '@playwright/test';
import {
  countVisibleFrames,
  injectPageScript,
  serveHtml,
  test,
  waitForFrames,
} from './fixtures';

const CHAT_URL = 'https://www.instagram.com/direct/t/7101/';
const TIKTOK_VIDEO_URL = 'https://www.tiktok.com/@mira/video/7101';
/** Longer than a scroll-snap animation. */
const SETTLE_FRAME_COUNT = 40;

async function swipeUp(page) {
  const session = await page.context().newCDPSession(page);
  for (const y of [650, 630, 550, 450, 350, 250, 150]) {
    await session.send('Input.dispatchTouchEvent', {
      type: y === 650 ? 'touchStart' : 'touchMove',
      touchPoints: [{x: 195, y}],
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

async function turnWheel(page) {
  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, 800);
}

const PAGING_INPUTS = {
  'a swipe': swipeUp,
  'the wheel': turnWheel,
  'a key': page => page.locator('.mock-pager').press('ArrowDown'),
  'the end of the video': page =>
    page
      .locator('video')
      .first()
      .evaluate(async video => {
        await video.play();
        video.playbackRate = 8;
        await new Promise(resolve => video.addEventListener('pause', resolve));
      }),
};

async function openChatViewer(page) {
  await page.goto(CHAT_URL);
  await page.getByRole('button', {name: 'Play reel'}).click();
  await waitForPlayback(page);
}

/** A pager that moves by script and transform instead of scrolling. */
async function openScriptedPager(page) {
  await page.goto(TIKTOK_VIDEO_URL);
  await waitForPlayback(page);
  const videoUrl = await page
    .locator('video')
    .first()
    .evaluate(video => video.currentSrc);
  await serveHtml(
    page,
    TIKTOK_VIDEO_URL,
    `<div class="mock-pager css-1-DivSwiperContainer" tabindex="0" style="position: fixed; inset: 0; touch-action: none">
      <video src="${videoUrl}" autoplay muted style="display: block; height: 101vh; width: 100%"></video>
      <div data-mock-slide="1">Next video</div>
    </div>
    <script>
      const pager = document.querySelector('.mock-pager');
      const showNext = () => (pager.style.transform = 'translateY(-100vh)');
      let startY;
      pager.addEventListener('touchstart', event => (startY = event.touches[0].clientY));
      pager.addEventListener('touchend', event => startY - event.changedTouches[0].clientY > 50 && showNext());
      document.onwheel = document.onkeydown = document.querySelector('video').onended = showNext;
    </script>`,
  );
  await page.reload();
  await waitForPlayback(page);
}

async function waitForPlayback(page) {
  await page.waitForFunction(
    "document.querySelector('video')?.currentTime > 0",
  );
}

const PAGERS = [
  {
    name: 'the reel viewer in a chat',
    platformId: 'instagram',
    openPager: openChatViewer,
  },
  {
    name: 'a scripted TikTok pager',
    platformId: 'tiktok',
    openPager: openScriptedPager,
  },
];

for (const {name, platformId, openPager} of PAGERS) {
  for (const [inputName, sendInput] of Object.entries(PAGING_INPUTS)) {
    test(`without the script, ${inputName} advances ${name}`, async ({
      page,
    }) => {
      await openPager(page);

      await sendInput(page);

      await expect(page.locator('[data-mock-slide="1"]')).toBeInViewport();
    });

    test(`${inputName} does not advance ${name}`, async ({page}) => {
      await injectPageScript(page, platformId);
      await openPager(page);

      await sendInput(page);
      await waitForFrames(page, SETTLE_FRAME_COUNT);

      await expect(page.locator('video').first()).toBeInViewport({ratio: 0.95});
    });
  }
}

test('a pager that the site scrolls returns to the chosen reel', async ({
  page,
}) => {
  await injectPageScript(page, 'instagram');
  await openChatViewer(page);

  const scrollTopAtNextFrame = await page
    .locator('.mock-pager')
    .evaluate(async pager => {
      pager.scrollTo({top: pager.clientHeight, behavior: 'instant'});
      await new Promise(requestAnimationFrame);
      return pager.scrollTop;
    });

  expect(scrollTopAtNextFrame).toBe(0);
});

test('a key does not reach the site while the focus is outside the viewer', async ({
  page,
}) => {
  await injectPageScript(page, 'instagram');
  await openChatViewer(page);
  await page.evaluate(
    'window.receivedKeys = []; void (document.onkeydown = event => receivedKeys.push(event.key))',
  );

  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Escape');

  expect(await page.evaluate('receivedKeys')).toEqual(['Escape']);
});

test('a comment on a single video can contain paging keys', async ({page}) => {
  await injectPageScript(page, 'tiktok');
  await serveHtml(page, TIKTOK_VIDEO_URL, '<video></video><input>');
  await page.goto(TIKTOK_VIDEO_URL);

  await page.getByRole('textbox').pressSequentially('a joke');

  await expect(page.getByRole('textbox')).toHaveValue('a joke');
});

test('a queued video that starts off screen is paused', async ({page}) => {
  await injectPageScript(page, 'instagram');
  await openChatViewer(page);
  const queuedVideo = page.locator('video').nth(1);

  await queuedVideo.evaluate(video => video.play().catch(() => {}));
  await waitForFrames(page);

  expect(await queuedVideo.evaluate(video => video.paused)).toBe(true);
});

test('a second video in the same element is blocked', async ({page}) => {
  const reports = await injectPageScript(page, 'instagram');
  await openChatViewer(page);

  await page
    .locator('video')
    .first()
    .evaluate(video => (video.src = `${video.currentSrc}?next`));

  await expect.poll(() => reports).toEqual(['shortVideo']);
});

test('another reel plays after the viewer was closed', async ({page}) => {
  await injectPageScript(page, 'instagram');
  await openChatViewer(page);
  await page.getByRole('button', {name: 'Close reel'}).tap();

  await page.getByRole('button', {name: 'Play reel'}).tap();
  await waitForPlayback(page);

  await expect(page.locator('video').first()).toBeVisible();
});

test('the comments on a single video still scroll', async ({page}) => {
  await injectPageScript(page, 'tiktok');
  await serveHtml(
    page,
    TIKTOK_VIDEO_URL,
    `<div class="css-1-DivSwiperContainer"><video></video>
      <ul style="position: fixed; inset: 0; overflow-y: auto"><li style="height: 300vh">Comment</li></ul>
    </div>`,
  );
  await page.goto(TIKTOK_VIDEO_URL);

  await swipeUp(page);

  await expect(page.getByRole('list')).not.toHaveJSProperty('scrollTop', 0);
});

test('a chat that contains a video still scrolls', async ({page}) => {
  await injectPageScript(page, 'instagram');
  await serveHtml(
    page,
    CHAT_URL,
    '<ul style="position: fixed; inset: 0; overflow-y: auto"><li style="height: 300vh"><video></video></li></ul>',
  );
  await page.goto(CHAT_URL);

  await swipeUp(page);

  await expect(page.getByRole('list')).not.toHaveJSProperty('scrollTop', 0);
});

test('a reel linked in a chat opens', async ({page}) => {
  await injectPageScript(page, 'instagram');
  await page.goto(CHAT_URL);

  await page.getByRole('link', {name: 'Link to a reel'}).click();

  await expect(page.locator('video').first()).toBeVisible();
});

test('a reel from a chat stays allowed across document loads', async ({
  page,
}) => {
  await injectPageScript(page, 'instagram');
  await page.goto(CHAT_URL);

  await page.goto('https://www.instagram.com/reel/7101/');
  await page.reload();

  await expect(page.locator('video').first()).toBeVisible();
});

test('a second video in a new document is never painted', async ({page}) => {
  await injectPageScript(page, 'tiktok');
  await page.goto(TIKTOK_VIDEO_URL);
  const getFrameCount = await countVisibleFrames(page, 'video');

  await page.goto('https://www.tiktok.com/@mira/video/7102');

  expect(await getFrameCount()).toBe(0);
});
