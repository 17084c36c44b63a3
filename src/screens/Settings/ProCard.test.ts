import {screen} from '@testing-library/react-native';
import {buildEntitlement} from '../../../test/builders';
import {createFakeServices} from '../../../test/createFakeServices';
import {TEST_RECEIPT} from '../../../test/FakeBilling';
import {pressControl, renderApp} from '../../../test/renderApp';

test.each([
  ['Messages, posts, your own rules', null],
  [
    'Active until February 11',
    buildEntitlement({expiresAt: new Date(2027, 1, 11, 10).toISOString()}),
  ],
  [
    'Your subscription has ended',
    buildEntitlement({expiresAt: '2026-12-11T10:00:00.000Z'}),
  ],
])('shows the status "%s"', async (expectedText, entitlement) => {
  await renderApp(createFakeServices({entitlement}));

  await pressControl('tab', 'Settings');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows a purchase that the server has not confirmed', async () => {
  const services = createFakeServices();
  services.billing.setCurrentReceipt(TEST_RECEIPT);
  services.api.fault = 'http500';
  await renderApp(services);

  await pressControl('tab', 'Settings');

  expect(screen.getByText('Confirming your subscription')).toBeOnTheScreen();
});
