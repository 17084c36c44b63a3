import {createSampleData} from '../../dev/sampleData';
import {NOW} from '../../test/builders';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/preview';

test('settings', async ({page, preview}) => {
  await preview.openApp({
    data: createSampleData(NOW),
    settings: {accessibility: 'granted'},
  });
  await page.getByRole('tab', {name: 'Settings'}).click();
  await captureScreen(page, 'settings');
  await page.getByRole('button', {name: 'Delete all data'}).click();
  await captureScreen(page, 'settings-delete-all');
  await page.getByRole('button', {name: 'Cancel'}).click();
  await page.getByRole('button', {name: /^Language/}).click();
  await captureScreen(page, 'settings-language');
});
