import {screen} from '@testing-library/react-native';
import {buildProtectedApp} from '../builders';
import {
  createProtectedServices,
  INSTAGRAM_QUESTION,
  launchNativeApp,
  renderAppProtection,
} from '../protectionActions';
import {renderApp} from '../renderApp';

test('acceptance 8: only a selected app is intercepted', async () => {
  const services = createProtectedServices({
    protectedApps: [buildProtectedApp()],
  });
  await renderApp(services);

  await launchNativeApp(services, 'com.reddit.frontpage');
  expect(screen.queryByText(/^What are you opening/)).toBeNull();

  await launchNativeApp(services, 'com.instagram.android');
  expect(screen.getByText(INSTAGRAM_QUESTION)).toBeVisible();
});

test('acceptance 9: a revoked permission shows Not granted with the switch off', async () => {
  const services = createProtectedServices();
  services.appProtection.revokePermission();

  await renderAppProtection(services);

  expect(screen.getByText('Not granted')).toBeVisible();
  expect(
    screen.getByRole('switch', {name: 'Protect my apps'}),
  ).not.toBeChecked();
});
