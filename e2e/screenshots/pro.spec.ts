import {
  buildCustomRule,
  buildEntitlement,
  buildSettings,
} from '../../test/builders';
import {captureScreen} from '../support/captureScreen';
import {openSettingsRow} from '../support/openSettingsRow';
import {test} from '../support/preview';

const CUSTOM_RULES = [
  buildCustomRule({id: 'rule-1', pattern: '/gaming', enabled: false}),
  buildCustomRule({
    id: 'rule-2',
    kind: 'cssSelector',
    pattern: 'ytm-comment-section-renderer',
  }),
  buildCustomRule({id: 'rule-3', pattern: '/feed/history'}),
];

test('paywall outcomes', async ({page, preview}) => {
  const buyButton = page.getByRole('button', {name: 'Buy Pro'});
  await preview.openApp({settings: {purchaseOutcome: 'failed'}});
  await openSettingsRow(page, /^Errand Pro/);
  await captureScreen(page, 'paywall');

  await buyButton.click();
  await captureScreen(page, 'paywall-failed');

  await preview.runControl('updateSettings', {purchaseOutcome: 'pending'});
  await buyButton.click();
  await captureScreen(page, 'paywall-pending');

  await page.getByRole('button', {name: 'Restore'}).click();
  await captureScreen(page, 'paywall-nothing-to-restore');

  await preview.runControl('updateSettings', {store: 'slowPurchase'});
  await buyButton.click();
  await captureScreen(page, 'paywall-buying');
});

test('paywall without a price', async ({page, preview}) => {
  await preview.openApp({settings: {os: 'ios', store: 'unavailable'}});
  await openSettingsRow(page, /^Errand Pro/);
  await captureScreen(page, 'paywall-store-unavailable');

  await preview.runControl('updateSettings', {store: 'slowPrice'});
  await page.getByRole('button', {name: 'Retry'}).click();
  await captureScreen(page, 'paywall-price-loading');
});

test('subscription statuses', async ({page, preview}) => {
  async function captureStatus(heading, status) {
    await page.getByRole('heading', {name: heading}).waitFor();
    await captureScreen(page, `paywall-${status}`);
    await page.getByRole('button', {name: 'Close'}).click();
    await captureScreen(page, `settings-pro-${status}`);
    await openSettingsRow(page, /^Errand Pro/);
  }

  await preview.openApp({settings: {network: 'offline'}});
  await openSettingsRow(page, /^Errand Pro/);
  await page.getByRole('button', {name: 'Buy Pro'}).click();
  await captureStatus('Almost there.', 'unverified');

  await preview.runControl('updateSettings', {network: 'online'});
  await captureStatus('You have Pro.', 'active');

  await preview.runControl('expireSubscription');
  await captureStatus('Pro has ended.', 'expired');
});

test('theme', async ({page, preview}) => {
  await preview.openApp();
  await openSettingsRow(page, /^Theme/);
  await captureScreen(page, 'theme');

  await page.getByRole('radio', {name: /^Custom/}).click();
  await page.getByRole('radio', {name: 'Orange'}).click();
  await captureScreen(page, 'theme-custom-locked');

  await page.getByRole('button', {name: 'Use it with Pro'}).click();
  await page.getByRole('button', {name: 'Buy Pro'}).click();
  await page.getByRole('radio', {name: 'Violet'}).click();
  await page.getByText('Pro is unlocked.').waitFor({state: 'hidden'});
  await captureScreen(page, 'theme-custom');

  await page.getByRole('button', {name: 'Back', exact: true}).click();
  await page.getByRole('tab', {name: 'Home'}).click();
  await captureScreen(page, 'theme-custom-home');
});

test('block rules from free to the first rule', async ({page, preview}) => {
  await preview.openApp();
  await openSettingsRow(page, /^Custom block rules/);
  await captureScreen(page, 'rules-free');

  await page.getByRole('button', {name: 'Add rules with Pro'}).click();
  await page.getByRole('button', {name: 'Buy Pro'}).click();
  await page.getByRole('button', {name: 'Add a rule'}).waitFor();
  await page.getByText('Pro is unlocked.').waitFor({state: 'hidden'});
  await captureScreen(page, 'rules-empty');

  await page.getByRole('button', {name: 'Add a rule'}).click();
  await page.getByLabel('Link or path').fill('youtube.com/feed/history');
  await captureScreen(page, 'rules-editor');

  await page.getByRole('radio', {name: 'Hide a part'}).click();
  await page.getByLabel('CSS selector').fill('div {color: red}');
  await page.getByRole('button', {name: 'Save rule'}).click();
  await captureScreen(page, 'rules-editor-invalid');
});

test('block rules in strict mode and after expiry', async ({page, preview}) => {
  const entitlement = buildEntitlement();
  await preview.openApp({
    data: {
      entitlement,
      customRules: CUSTOM_RULES,
      settings: buildSettings({strictMode: true}),
    },
  });
  await openSettingsRow(page, /^Custom block rules/);
  await captureScreen(page, 'rules-list');

  await page.getByRole('switch', {name: 'Rule /feed/history'}).click();
  await captureScreen(page, 'rules-pending');

  await page.getByRole('button', {name: /^\/feed\/history/}).click();
  await captureScreen(page, 'rules-editor-pending');

  await page.getByRole('button', {name: 'Close'}).click();
  await preview.runControl('setClock', Date.parse(entitlement.expiresAt));
  await captureScreen(page, 'rules-expired');
});
