import {captureScreen} from '../support/captureScreen';
import {openSettingsRow} from '../support/openSettingsRow';
import {test} from '../support/preview';

test('about', async ({page, preview}) => {
  const backButton = page.getByRole('button', {name: 'Back', exact: true});
  await preview.openApp();
  await openSettingsRow(page, /^About/);
  await captureScreen(page, 'about');

  await page.getByRole('button', {name: 'Privacy policy'}).click();
  await captureScreen(page, 'about-privacy');
  await backButton.click();

  await page.getByRole('button', {name: 'Terms of use'}).click();
  await captureScreen(page, 'about-terms');
  await backButton.click();

  await page.getByRole('button', {name: 'Licenses'}).click();
  await captureScreen(page, 'about-licenses');

  await page.getByRole('button', {name: 'Show license: OFL-1.1'}).click();
  await captureScreen(page, 'about-license-text');
});
