import {expect} from '@playwright/test';
import {injectPageScript, serveHtml, test} from './fixtures';

// A route with a pager, where the script has the most to do.
const CHAT_URL = 'https://www.instagram.com/direct/t/7101/';

const SPY_SCRIPT = `
  const requestFrame = requestAnimationFrame;
  window.waitForFrames = async count => {
    while (count--) await new Promise(resolve => requestFrame(resolve));
  };
  window.calls = [];
  function spyOn(owner, name) {
    const original = owner[name];
    owner[name] = function (...parameters) {
      calls.push(name);
      return original.apply(this, parameters);
    };
  }
  spyOn(document, 'querySelectorAll');
  for (const name of ['requestAnimationFrame', 'requestIdleCallback', 'setTimeout', 'setInterval']) {
    spyOn(window, name);
  }`;

// Each await lets a MutationObserver run between two mutations.
const MUTATION_SCRIPT = `(async () => {
  for (let index = 0; index < 1000; index++) {
    await document.body.appendChild(document.createElement('p'));
  }
})()`;

async function openChat(page, body) {
  await page.addInitScript(SPY_SCRIPT);
  await injectPageScript(page, 'instagram');
  await serveHtml(page, CHAT_URL, body);
  await page.goto(CHAT_URL);
}

/** Returns the calls made since the previous invocation, after `frameCount` more frames. */
function takeCalls(page, frameCount = 5) {
  return page.evaluate(
    `waitForFrames(${frameCount}).then(() => calls.splice(0))`,
  );
}

test('1,000 mutations in one frame of a loading page cause one scan', async ({
  page,
}) => {
  await openChat(
    page,
    `<script>
      calls.length = 0;
      var frameCalls = ${MUTATION_SCRIPT}.then(() => waitForFrames(1)).then(() => [...calls]);
    </script>`,
  );

  const calls = await page.evaluate('frameCalls');

  expect(calls.filter(name => name === 'querySelectorAll')).toHaveLength(1);
});

test('1,000 mutations of a loaded page cause no scan or timer', async ({
  page,
}) => {
  await openChat(page, 'Chat');
  await takeCalls(page);

  await page.evaluate(MUTATION_SCRIPT);

  expect(await takeCalls(page)).toEqual([]);
});

test('the script starts no timer', async ({page}) => {
  await openChat(page, 'Chat');

  expect(new Set(await takeCalls(page))).toEqual(
    new Set(['requestAnimationFrame', 'querySelectorAll']),
  );
});

test('an idle page causes no work', async ({page}) => {
  await openChat(page, 'Chat');
  await takeCalls(page);

  expect(await takeCalls(page, 90)).toEqual([]);
});
