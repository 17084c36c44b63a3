import {screen} from '@testing-library/react-native';
import {buildProtectedApp, buildSettings} from '../../../test/builders';
import {
  createProtectedServices,
  INSTAGRAM_PACKAGE,
  renderAppProtection,
} from '../../../test/protectionActions';
import {enterText, pressButton, pressControl} from '../../../test/renderApp';

async function renderPicker(services = createProtectedServices()) {
  await renderAppProtection(services);
  await pressButton('Choose apps');
  return services;
}

test('lists known social apps first', async () => {
  await renderPicker();

  const labels = screen.getAllByText(/^(Calculator|Facebook|YouTube)$/);

  expect(labels.map(label => label.props.children)).toEqual([
    'Facebook',
    'YouTube',
    'Calculator',
  ]);
});

test('filters by name', async () => {
  await renderPicker();

  await enterText('Search apps', ' tik');

  expect(screen.getByRole('checkbox')).toHaveTextContent('TikTok');
});

test('protects exactly the saved selection', async () => {
  const {appProtection} = await renderPicker();

  await pressControl('checkbox', 'Reddit');
  await pressControl('checkbox', 'Chess');
  await pressButton('Save (2 chosen)');

  expect(appProtection.state.protectedPackages).toEqual([
    {packageName: INSTAGRAM_PACKAGE, graceUntilMs: 0},
    {packageName: 'com.reddit.frontpage', graceUntilMs: 0},
  ]);
});

test('defers a removal in strict mode', async () => {
  const settings = buildSettings({protectionEnabled: true, strictMode: true});
  await renderPicker(createProtectedServices({settings}));

  await pressControl('checkbox', 'Chess');
  await pressButton('Save (1 chosen)');

  expect(screen.getByText('Removed at 10:00 AM tomorrow')).toBeVisible();
});

test('lists a protected app that was uninstalled', async () => {
  const protectedApps = [
    buildProtectedApp({packageName: 'com.example.atlas', label: 'Atlas'}),
  ];

  await renderPicker(createProtectedServices({protectedApps}));

  expect(
    screen.getByRole('checkbox', {name: 'No longer on this phone'}),
  ).toBeChecked();
});

test('retries after the apps could not be listed', async () => {
  const {appProtection} = await renderAppProtection(createProtectedServices());
  jest
    .spyOn(appProtection, 'listLaunchableApps')
    .mockRejectedValueOnce(new Error('query failed'));
  await pressButton('Choose apps');

  await pressButton('Retry');

  expect(screen.getByRole('checkbox', {name: 'Reddit'})).toBeVisible();
});
