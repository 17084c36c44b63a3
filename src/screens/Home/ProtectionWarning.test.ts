import {screen} from '@testing-library/react-native';
import {buildSettings} from '../../../test/builders';
import {
  createAndroidServices,
  createProtectedServices,
} from '../../../test/protectionActions';
import {renderApp, runAction} from '../../../test/renderApp';

const WARNING = 'App Protection has stopped';

test('warns when the permission is granted and the service disconnects', async () => {
  const {appProtection} = await renderApp(createProtectedServices());

  await runAction(() => appProtection.disconnectService());

  expect(screen.getByText(WARNING)).toBeVisible();
});

test('warns when the permission is revoked after the setup', async () => {
  const settings = buildSettings({
    protectionEnabled: true,
    protectionSetupPending: true,
  });
  const {appProtection} = await renderApp(createAndroidServices({settings}));

  await runAction(() => appProtection.grantPermission());
  await runAction(() => appProtection.revokePermission());

  expect(screen.getByText(WARNING)).toBeVisible();
});

test('does not warn when the permission was never granted', async () => {
  const settings = buildSettings({
    protectionEnabled: true,
    protectionSetupPending: true,
  });

  await renderApp(createAndroidServices({settings}));

  expect(screen.queryByText(WARNING)).toBeNull();
});

test('does not warn while protection runs', async () => {
  await renderApp(createProtectedServices());

  expect(screen.queryByText(WARNING)).toBeNull();
});
