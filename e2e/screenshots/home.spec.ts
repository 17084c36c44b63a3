import {createSampleData} from '../../dev/sampleData';
import {PLATFORM_IDS} from '../../src/types/identifiers';
import {buildPlatform, NOW} from '../../test/builders';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/preview';

test('onboarding', async ({page, preview}) => {
  await preview.openApp({isFirstLaunch: true});
  await captureScreen(page, 'onboarding-welcome');
  await page.getByRole('button', {name: 'Get started'}).click();
  await captureScreen(page, 'onboarding-purposes');
  await page.getByRole('button', {name: 'Continue'}).click();
  await captureScreen(page, 'onboarding-no-platform');
  for (const name of ['Instagram', 'YouTube', 'TikTok', 'Reddit']) {
    await page.getByRole('checkbox', {name}).click();
  }
  await captureScreen(page, 'onboarding-platforms');
  await page.getByRole('button', {name: 'Continue with 4'}).click();
  await captureScreen(page, 'onboarding-limit');
  await page.getByRole('button', {name: 'Daily limit: 30 min'}).click();
  await captureScreen(page, 'onboarding-limit-picker');
});

test('home with usage', async ({page, preview}) => {
  await preview.openApp({data: createSampleData(NOW)});
  await captureScreen(page, 'home');
  await page.getByRole('button', {name: 'Edit platforms'}).click();
  await captureScreen(page, 'home-edit-platforms');
});

test('home without platforms, then with one', async ({page, preview}) => {
  await preview.openApp({data: {platforms: []}});
  await captureScreen(page, 'home-empty');
  await page.getByRole('button', {name: 'Add a platform'}).click();
  await page.getByRole('button', {name: 'YouTube'}).click();
  await page.getByRole('button', {name: 'Done'}).click();
  await captureScreen(page, 'home-one-platform');
});

test('home with twelve platforms', async ({page, preview}) => {
  const platforms = PLATFORM_IDS.map((id, order) => buildPlatform({id, order}));
  await preview.openApp({data: {platforms}});
  await page
    .getByRole('button', {name: /^Xiaohongshu/})
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'home-twelve-platforms');
});
