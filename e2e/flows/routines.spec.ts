import {PLATFORM_IDS} from '../../src/types/identifiers';
import {buildPlatform} from '../../test/builders';
import {expect, test} from '../support/preview';

test.use({viewport: {width: 320, height: 568}});

test('Save scrolls to an error below the visible area', async ({
  page,
  preview,
}) => {
  const platforms = PLATFORM_IDS.map((id, order) => buildPlatform({id, order}));
  await preview.openApp({data: {platforms}});
  await page.getByRole('tab', {name: 'Limits'}).click();
  await page.getByRole('button', {name: 'New routine'}).click();

  await page.getByRole('button', {name: 'Save routine'}).click();

  await expect(
    page.getByText('Choose at least one platform or app.'),
  ).toBeInViewport();
});
