import {expect, test} from '../support/preview';

test('keeps the phone settings across a relaunch', async ({preview}) => {
  await preview.openApp();
  await preview.runControl('updateSettings', {notifications: 'denied'});

  await preview.relaunchApp();

  const {settings} = await preview.runControl('getStatus');
  expect(settings.notifications).toBe('denied');
});

test.describe('in a desktop window', () => {
  test.use({viewport: {width: 1280, height: 900}});

  test('leads from the root URL to controls that operate the phone', async ({
    page,
  }) => {
    await page.goto('/');

    await page.getByRole('button', {name: 'Leave Errand'}).click();

    await expect(
      page.frameLocator('#phone').getByRole('heading', {name: 'Mock launcher'}),
    ).toBeVisible();
  });
});
