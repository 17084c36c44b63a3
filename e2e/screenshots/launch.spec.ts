import {captureScreen} from '../support/captureScreen';
import {test} from '../support/preview';

const LAUNCH_STATES = {
  'storage-failure': {settings: {storage: 'readFailure'}},
  'newer-version': {storageItems: {'errand.drafts': '{"version":2,"data":[]}'}},
  'damaged-data': {storageItems: {'errand.drafts': '{"version":1,"da'}},
};

for (const [name, options] of Object.entries(LAUNCH_STATES)) {
  test(name, async ({page, preview}) => {
    await preview.openApp(options);
    await captureScreen(page, `launch-${name}`);
  });
}

test('failed write', async ({page, preview}) => {
  await preview.openApp({settings: {storage: 'writeFailure'}});
  await page.getByRole('button', {name: 'Edit platforms'}).click();
  await page.getByRole('button', {name: 'Remove YouTube'}).click();
  await captureScreen(page, 'launch-failed-write');
});

test('render error', async ({page, preview}) => {
  await preview.openApp();
  await page.evaluate(() => {
    delete Intl.DateTimeFormat.prototype.format;
  });
  await page.getByRole('tab', {name: 'Limits'}).click();
  await page.getByRole('button', {name: 'Restart'}).waitFor();
  await captureScreen(page, 'launch-render-error');
});
