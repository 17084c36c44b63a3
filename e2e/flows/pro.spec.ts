import {buildProfile} from '../../test/builders';
import {expect, test} from '../support/preview';

async function buyProFromPicker(page) {
  await page.getByRole('button', {name: /^Instagram/}).click();
  await page.getByRole('radio', {name: /^Messages/}).click();
  await page.getByRole('button', {name: 'Buy Pro'}).click();
}

test('Buy is verified by the server and unlocks Messages', async ({
  page,
  preview,
}) => {
  await preview.openApp({data: {profiles: [buildProfile()]}});
  const verification = page.waitForResponse('**/entitlement/verify');

  await buyProFromPicker(page);
  await page.getByRole('button', {name: 'Open Messages'}).click();

  expect(await (await verification).json()).toMatchObject({pro: true});
  await expect(preview.site.getByText('Signed in as personal')).toBeVisible();
});

test('Messages locks again when the clock passes the expiry', async ({
  page,
  preview,
}) => {
  await preview.openApp({data: {profiles: [buildProfile()]}});
  await buyProFromPicker(page);
  const openMessages = page.getByRole('button', {name: 'Open Messages'});
  await openMessages.waitFor();

  await preview.runControl('expireSubscription');
  await openMessages.waitFor({state: 'hidden'});
  await page.getByRole('radio', {name: /^Messages/}).click();

  await expect(
    page.getByRole('heading', {name: 'Pro has ended.'}),
  ).toBeVisible();
});

test('a purchase made while the server is down unlocks at the next launch', async ({
  page,
  preview,
}) => {
  await preview.openApp({settings: {network: 'serverDown'}});
  await buyProFromPicker(page);
  await page.getByText('Your subscription is safe').waitFor();

  await preview.runControl('updateSettings', {network: 'online'});
  await preview.relaunchApp();

  await expect
    .poll(() => preview.readCollection('entitlement'))
    .toMatchObject({pro: true});
});
