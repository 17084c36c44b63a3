import {TEST_CODE, TEST_PASSWORD} from '../../dev/mockSites/testLogins';
import {expect, test} from '../support/preview';
import {
  expectHeading,
  openProfiles,
  pressButton,
  submitSearch,
} from '../support/sessionActions';

test('two profiles show their own accounts, and deleting one leaves the other signed in', async ({
  page,
  preview,
}) => {
  const {site} = preview;

  async function submitCredentials(label: string, username: string) {
    await pressButton(page, 'Add a profile for Instagram');
    await page.getByLabel('Profile name').fill(label);
    await pressButton(page, 'Continue');
    await site.getByLabel('Username').fill(username);
    await site.getByLabel('Password').fill(TEST_PASSWORD);
    await site.getByRole('button', {name: 'Sign in'}).click();
  }

  async function expectSessionAccount(label: string, username: string) {
    await page.getByRole('tab', {name: 'Home'}).click();
    await pressButton(page, /^Instagram/);
    await pressButton(page, /^Profile: /);
    await page.getByRole('radio', {name: label}).click();
    await submitSearch(page);
    await expect(site.getByText(`Signed in as ${username}`)).toBeVisible();
    await pressButton(page, 'End');
  }

  await preview.openApp();
  await openProfiles(page);
  await submitCredentials('Personal', 'personal');
  await submitCredentials('Studio', 'work');
  await site.getByLabel('Security code').fill(TEST_CODE);
  await site.getByRole('button', {name: 'Confirm'}).click();
  await expectHeading(page, 'Profiles');
  await pressButton(page, 'Back');

  await expectSessionAccount('Personal', 'personal');
  await expectSessionAccount('Studio', 'work');

  await openProfiles(page);
  await pressButton(page, 'Options for Studio on Instagram');
  await pressButton(page, 'Delete');
  await expectHeading(page, 'Delete “Studio”?');
  await pressButton(page, 'Delete');
  await expect(page.getByText('Deleted “Studio”')).toBeVisible();
  await pressButton(page, 'Back');
  await expectSessionAccount('Personal', 'personal');
});
