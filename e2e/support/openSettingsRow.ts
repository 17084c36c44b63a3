import type {Page} from '@playwright/test';

/** Starts from any tab. */
export async function openSettingsRow(page: Page, name: RegExp): Promise<void> {
  await page.getByRole('tab', {name: 'Settings'}).click();
  await page.getByRole('button', {name}).click();
}
