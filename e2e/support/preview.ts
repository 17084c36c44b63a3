import {
  test as base,
  expect,
  type FrameLocator,
  type Locator,
  type Page,
} from '@playwright/test';
import {APP_KEY_PREFIX} from '../../dev/phone/localStorage';
import type {PhoneControls} from '../../dev/phone/PhoneControls';
import {type PhoneSetup, SETUP_KEY} from '../../dev/phone/phoneSetup';
import {
  COLLECTIONS,
  type CollectionName,
  type CollectionValues,
} from '../../src/lib/store/collections';
import {
  deserializeData,
  getStorageKey,
} from '../../src/lib/store/storageFormat';
import {ONBOARDED_DATA, NOW} from '../../test/builders';

const LAUNCH_TIMEOUT_MS = 90_000;

interface OpenOptions extends Omit<PhoneSetup, 'nowMs'> {
  /** The clock runs on from here. Defaults to NOW. */
  now?: Date;
  /** Stores nothing but `data`. By default, `data` is added to an onboarded user's. */
  isFirstLaunch?: boolean;
}

/** Operates the preview's phone. Tests find the app's elements on `page`. */
export class Preview {
  /** The page in the web view. */
  readonly site: FrameLocator;
  /** The banner of a delivered reminder. */
  readonly notification: Locator;
  private readonly page: Page;

  constructor(page: Page) {
    this.page = page;
    this.site = page.frameLocator('iframe[title="Mock site"]');
    this.notification = page.getByTestId('notification');
  }

  async openApp({
    now = NOW,
    isFirstLaunch = false,
    data,
    ...options
  }: OpenOptions = {}): Promise<void> {
    const setup: PhoneSetup = {
      ...options,
      nowMs: now.getTime(),
      data: isFirstLaunch ? data : {...ONBOARDED_DATA, ...data},
    };
    // Any document of the preview's origin gives access to its sessionStorage.
    await this.page.goto('/phone.css');
    await this.page.evaluate(
      ({key, json}) => sessionStorage.setItem(key, json),
      {
        key: SETUP_KEY,
        json: JSON.stringify(setup),
      },
    );
    await this.relaunchApp();
  }

  /** Kills the app without notice and launches it with the same data and device state. */
  async relaunchApp(): Promise<void> {
    const [bundle] = await Promise.all([
      this.page.waitForResponse(/index\.bundle/, {timeout: LAUNCH_TIMEOUT_MS}),
      this.page.goto('/phone.html'),
    ]);
    if (!bundle.ok()) {
      const {message} = await (
        await this.page.request.get(bundle.url())
      ).json();
      throw new Error(`Metro could not build the preview: ${message}`);
    }
    await expectNoPageErrors(this.page);
    await this.page.waitForFunction(
      () => window.phoneControls?.getStatus().isLaunched,
    );
  }

  /** Calls a method of PhoneControls in the page. */
  runControl<Name extends keyof PhoneControls>(
    name: Name,
    ...args: Parameters<PhoneControls[Name]>
  ): Promise<ReturnType<PhoneControls[Name]>> {
    return this.page.evaluate(
      `phoneControls.${name}(...${JSON.stringify(args)})`,
    );
  }

  async readCollection<Name extends CollectionName>(
    name: Name,
  ): Promise<CollectionValues[Name]> {
    const text = await this.page.evaluate(
      key => localStorage.getItem(key),
      APP_KEY_PREFIX + getStorageKey(name),
    );
    const value =
      text === null ? COLLECTIONS[name].initialValue : deserializeData(text);
    return value as CollectionValues[Name];
  }
}

export async function expectNoPageErrors(page: Page): Promise<void> {
  const errors = await page.pageErrors();
  expect(errors.map(String), 'uncaught page errors').toEqual([]);
}

export const test = base.extend<{preview: Preview}>({
  page: async ({page}, runTest) => {
    // Without Metro's sockets, a saved file cannot reload the page during a test.
    await page.routeWebSocket(/\/(hot|message)\b/, () => {});
    await page
      .context()
      .grantPermissions(['clipboard-read', 'clipboard-write']);
    await runTest(page);
    await expectNoPageErrors(page);
  },
  preview: ({page}, runTest) => runTest(new Preview(page)),
});

export {expect};
