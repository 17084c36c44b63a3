import {test as base} from '@playwright/test';
import type {Page} from '@playwright/test';
import type {NavigationPolicyOptions} from '../../src/lib/blocking/navigationPolicy';
import {parsePageMessage} from '../../src/lib/blocking/pageMessages';
import {buildPageScript} from '../../src/lib/blocking/pageScript';
import type {PlatformId} from '../../src/types/identifiers';
import {buildPolicy} from '../../test/blocking/buildPolicy';
import {serveMockSites} from '../support/mockSites';

export const test = base.extend({
  context: async ({context}, runTest) => {
    await serveMockSites(context);
    await runTest(context);
  },
});

/**
 * Injects the page script at document start, as the web view does. Returns a
 * list that receives the reason, or else the action, of each of its messages.
 */
export async function injectPageScript(
  page: Page,
  platformId: PlatformId,
  options: Partial<NavigationPolicyOptions> = {},
): Promise<string[]> {
  const policy = buildPolicy(platformId, options);
  const reports: string[] = [];
  await page.exposeFunction(
    'receivePageMessage',
    (data: string, origin: string) => {
      const decision = parsePageMessage(data, origin, policy);
      reports.push(
        decision?.action === 'block'
          ? decision.reason
          : (decision?.action ?? 'invalid'),
      );
    },
  );
  await page.addInitScript(
    `window.ReactNativeWebView = {postMessage: data => receivePageMessage(data, location.origin)};
    ${buildPageScript(policy)}`,
  );
  return reports;
}

/** Serves `body` for every URL that matches the glob `url`, instead of the mock site. */
export async function serveHtml(
  page: Page,
  url: string,
  body: string,
  headers: Record<string, string> = {},
): Promise<void> {
  await page.route(url, route =>
    route.fulfill({
      contentType: 'text/html; charset=utf-8',
      headers,
      body: `<!doctype html><body>${body}`,
    }),
  );
}

/**
 * Counts, across documents, the frames that start with an element of `selector`
 * visible. Chromium runs animation callbacks before each paint, so no painted
 * frame is missed. The returned function waits for pending frames.
 */
export async function countVisibleFrames(
  page: Page,
  selector: string,
): Promise<() => Promise<number>> {
  let frameCount = 0;
  await page.exposeFunction('countVisibleFrame', () => frameCount++);
  await page.addInitScript(`
    requestAnimationFrame(function checkFrame() {
      const elements = [...document.querySelectorAll(${JSON.stringify(selector)})];
      if (elements.some(element => element.checkVisibility())) countVisibleFrame();
      requestAnimationFrame(checkFrame);
    });`);
  return async () => {
    await waitForFrames(page);
    return frameCount;
  };
}

export async function waitForFrames(page: Page, frameCount = 5): Promise<void> {
  await page.evaluate(async count => {
    for (let index = 0; index < count; index++) {
      await new Promise(requestAnimationFrame);
    }
  }, frameCount);
}
