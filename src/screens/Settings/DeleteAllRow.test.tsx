import {screen} from '@testing-library/react-native';
import {
  buildCheckIn,
  buildDraft,
  buildProfile,
  buildProtectedApp,
  buildSettings,
} from '../../../test/builders';
import {createFakeServices} from '../../../test/createFakeServices';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/renderApp';

async function openConfirmation() {
  const services = createFakeServices(
    {
      checkIns: [buildCheckIn()],
      drafts: [buildDraft()],
      profiles: [buildProfile()],
      protectedApps: [buildProtectedApp()],
      settings: buildSettings({protectionEnabled: true, strictMode: true}),
    },
    'android',
  );
  services.appProtection.grantPermission();
  services.reminders.setPermissionStatus('granted');
  services.webContainers.setCookie('container-1', 'account', 'personal');
  await renderApp(services);
  await pressControl('tab', 'Settings');
  await pressButton('Delete all data');
  return services;
}

async function deleteAllData() {
  const services = await openConfirmation();
  await pressButton('Delete everything');
  await advanceTime(60_000);
  return services;
}

test('deletes nothing on Cancel', async () => {
  const {storage} = await openConfirmation();

  await pressButton('Cancel');

  expect(storage.writes).toEqual([]);
});

test('returns to Onboarding, also in strict mode', async () => {
  await deleteAllData();

  expect(screen.getByRole('button', {name: 'Get started'})).toBeOnTheScreen();
});

test('leaves no stored key', async () => {
  const {storage} = await deleteAllData();

  expect(storage.getSnapshot()).toEqual({});
});

test('clears the containers', async () => {
  const {webContainers} = await deleteAllData();

  expect(webContainers.clearedContainerIds).toContain('container-1');
});

test('cancels the reminders', async () => {
  const {reminders} = await deleteAllData();

  expect(reminders.state.scheduled).toEqual([]);
});

test('clears the protected packages', async () => {
  const {appProtection} = await deleteAllData();

  expect(appProtection.state.protectedPackages).toEqual([]);
});

test('disables the accessibility service', async () => {
  const {appProtection} = await deleteAllData();

  expect(appProtection.getStatus().granted).toBe(false);
});

test('says that nothing was deleted when storage fails', async () => {
  const {storage} = await openConfirmation();
  storage.failWrites();

  await pressButton('Delete everything');

  expect(screen.getByText(/^Nothing was deleted/)).toBeOnTheScreen();
});
