import {fireEvent, screen} from '@testing-library/react-native';
import {buildEntitlement, buildProfile} from '../../../test/builders';
import {createFakeServices} from '../../../test/createFakeServices';
import {TEST_RECEIPT} from '../../../test/FakeBilling';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
  runAction,
} from '../../../test/renderApp';
import {renderSettingsRow} from '../../../test/renderSettingsRow';

function renderPaywall(services) {
  return renderSettingsRow(/^Errand Pro/, services);
}

async function renderMessagesPaywall() {
  const services = await renderApp(
    createFakeServices({profiles: [buildProfile()]}),
  );
  await pressButton(/^Instagram/);
  await pressControl('radio', /^Messages/);
  return services;
}

describe('the offer', () => {
  test('shows the localized price', async () => {
    const services = createFakeServices();
    services.billing.localizedPrice = '₩3,900';

    await renderPaywall(services);

    expect(screen.getByText('₩3,900 a month')).toBeOnTheScreen();
  });

  test.each([
    ['ios', 'Renews until you cancel in the App Store.'],
    ['android', 'Renews until you cancel in Google Play.'],
  ])('states the renewal terms on %s', async (os, expectedText) => {
    await renderPaywall(createFakeServices({}, os));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ['Terms', 'Terms of use'],
    ['Privacy', 'Privacy policy'],
  ])('links to %s', async (label, expectedHeading) => {
    await renderPaywall();

    await pressButton(label);

    expect(
      screen.getByRole('heading', {name: expectedHeading}),
    ).toBeOnTheScreen();
  });

  test('disables Buy until the price is known', async () => {
    const services = createFakeServices();
    services.billing.pauseCalls('getLocalizedPrice');

    await renderPaywall(services);

    expect(screen.getByRole('button', {name: 'Buy Pro'})).toBeDisabled();
  });

  test('says when the store is unavailable', async () => {
    const services = createFakeServices({}, 'android');
    services.billing.setStoreAvailable(false);

    await renderPaywall(services);

    expect(screen.getByText('Can’t reach Google Play')).toBeOnTheScreen();
  });

  test('loads the price on Retry', async () => {
    const services = createFakeServices();
    services.billing.setStoreAvailable(false);
    await renderPaywall(services);
    services.billing.setStoreAvailable(true);

    await pressButton('Retry');

    expect(screen.getByText('$2.99 a month')).toBeOnTheScreen();
  });
});

describe('Buy', () => {
  test('continues to the purpose that the user tapped', async () => {
    await renderMessagesPaywall();

    await pressButton('Buy Pro');

    expect(
      screen.getByRole('button', {name: 'Open Messages'}),
    ).toBeOnTheScreen();
  });

  test('buys once on a double tap', async () => {
    const services = await renderPaywall();
    const button = screen.getByRole('button', {name: 'Buy Pro'});

    await runAction(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(services.api.receiptRequests).toEqual([TEST_RECEIPT]);
  });

  test.each([
    ['pending', 'Waiting for approval'],
    ['failed', 'The purchase didn’t go through'],
  ])('reports a %s purchase', async (outcome, expectedText) => {
    const services = await renderPaywall();
    services.billing.setPurchaseOutcome(outcome);

    await pressButton('Buy Pro');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('reports no failure when the user cancels', async () => {
    const services = await renderPaywall();
    services.billing.setPurchaseOutcome('cancelled');

    await pressButton('Buy Pro');

    expect(screen.queryByText('The purchase didn’t go through')).toBeNull();
  });

  test('is disabled while a purchase is pending', async () => {
    const services = await renderPaywall();
    services.billing.setPurchaseOutcome('pending');

    await pressButton('Buy Pro');

    expect(screen.getByRole('button', {name: 'Buy Pro'})).toBeDisabled();
  });

  test('continues when a pending purchase completes', async () => {
    const services = await renderMessagesPaywall();
    services.billing.setPurchaseOutcome('pending');
    await pressButton('Buy Pro');

    await runAction(() => services.billing.deliverReceipt());

    expect(
      screen.getByRole('button', {name: 'Open Messages'}),
    ).toBeOnTheScreen();
  });

  test('reports a receipt that the server refuses', async () => {
    const services = await renderPaywall();
    services.api.entitlement = null;

    await pressButton('Buy Pro');

    expect(
      screen.getByText('That purchase couldn’t be confirmed'),
    ).toBeOnTheScreen();
  });

  test('is not offered again while the server is down', async () => {
    const services = await renderPaywall();
    services.api.fault = 'http500';

    await pressButton('Buy Pro');

    expect(screen.getByText('Your subscription is safe')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Buy Pro'})).toBeNull();
  });

  test('continues without a tap when the server is back', async () => {
    const services = await renderMessagesPaywall();
    services.api.fault = 'http500';
    await pressButton('Buy Pro');
    services.api.fault = null;

    await advanceTime(30_000);

    expect(
      screen.getByRole('button', {name: 'Open Messages'}),
    ).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  test('continues to the purpose that the user tapped', async () => {
    const services = await renderMessagesPaywall();
    services.billing.setRestorableReceipt(TEST_RECEIPT);

    await pressButton('Restore');

    expect(
      screen.getByRole('button', {name: 'Open Messages'}),
    ).toBeOnTheScreen();
  });

  test('says when there is no purchase', async () => {
    await renderPaywall();

    await pressButton('Restore');

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  test('says when the subscription is not active', async () => {
    const services = await renderPaywall();
    services.billing.setRestorableReceipt(TEST_RECEIPT);
    services.api.entitlement.pro = false;

    await pressButton('Restore');

    expect(
      screen.getByText('That subscription isn’t active'),
    ).toBeOnTheScreen();
  });

  test('says when the store is unavailable', async () => {
    const services = await renderPaywall(createFakeServices({}, 'ios'));
    services.billing.setStoreAvailable(false);

    await pressButton('Restore');

    expect(screen.getByText('Can’t reach the App Store')).toBeOnTheScreen();
  });
});

test('a subscriber can open the store’s subscription settings', async () => {
  const services = await renderPaywall(
    createFakeServices({entitlement: buildEntitlement()}),
  );

  await pressButton('Manage subscription');

  expect(services.billing.subscriptionManagementOpenCount).toBe(1);
});
