import {expect, type Locator, type Page} from '@playwright/test';

export async function pressButton(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  await page.getByRole('button', {name, exact: true}).click();
}

export async function expectHeading(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('heading', {name, exact: true})).toBeVisible();
}

/** Starts from Home. */
export async function startSearch(
  page: Page,
  platformName = 'YouTube',
): Promise<void> {
  await pressButton(page, new RegExp(`^${platformName}`));
  await submitSearch(page);
}

/** Starts from the Purpose Picker. */
export async function submitSearch(page: Page): Promise<void> {
  await page
    .getByLabel('Search or paste a link')
    .fill('linear algebra lecture 4');
  await pressButton(page, /^Search for up to/);
}

/** Starts from Home. Needs Pro and an Instagram profile. */
export async function startMessages(page: Page): Promise<void> {
  await pressButton(page, /^Instagram/);
  await page.getByRole('radio', {name: /^Messages/}).click();
  await pressButton(page, 'Open Messages');
}

export async function openProfiles(page: Page): Promise<void> {
  await page.getByRole('tab', {name: 'Settings'}).click();
  await pressButton(page, /^Profiles/);
}

export async function expectPlayback(video: Locator): Promise<void> {
  await expect
    .poll(() =>
      video.evaluate((element: HTMLVideoElement) => element.currentTime),
    )
    .toBeGreaterThan(0.2);
}
