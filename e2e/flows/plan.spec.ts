import {expect, test} from '../support/preview';

test('opens a check-in from its reminder', async ({page, preview}) => {
  await preview.openApp();
  await page.getByRole('tab', {name: 'Plan'}).click();
  await page.getByRole('button', {name: 'Plan your next check-in'}).click();
  await page.getByLabel('Note (optional)').fill('Answer comments');
  await page.getByRole('button', {name: 'Save check-in'}).click();
  await page.getByText(/^Errand will remind you/).waitFor();
  await preview.runControl('goToLauncher');

  await preview.runControl('fireNextReminder');
  await preview.notification.click();

  await expect(page.getByLabel('Note (optional)')).toHaveValue(
    'Answer comments',
  );
});
