import {expect, test} from '../support/preview';

test('protects an app from the setup to the end of a grace period', async ({
  page,
  preview,
}) => {
  await preview.openApp();
  await page.getByRole('tab', {name: 'Settings'}).click();
  await page.getByRole('button', {name: /^App Protection/}).click();
  await page.getByRole('button', {name: 'Choose apps'}).click();
  await page.getByRole('checkbox', {name: 'Instagram'}).click();
  await page.getByRole('button', {name: /^Save/}).click();
  await page.getByRole('switch', {name: 'Protect my apps'}).click();
  await page.getByRole('button', {name: 'Agree and continue'}).click();
  await preview.runControl('updateSettings', {accessibility: 'granted'});

  await preview.runControl('launchNativeApp', 'com.instagram.android');
  await page.getByRole('button', {name: 'Continue for 5 min'}).click();
  await page.getByRole('heading', {name: 'Mock Instagram app'}).waitFor();
  await preview.runControl('advanceTime', 300_000);

  await expect(page.getByText('2nd time today · 25 min left')).toBeVisible();
});
