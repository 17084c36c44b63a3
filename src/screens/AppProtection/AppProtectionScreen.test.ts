import {screen} from '@testing-library/react-native';
import {buildSettings} from '../../../test/builders';
import {readCollection} from '../../../test/createFakeServices';
import {
  CHESS_PACKAGE,
  createAndroidServices,
  createProtectedServices,
  INSTAGRAM_PACKAGE,
  renderAppProtection,
} from '../../../test/protectionActions';
import {
  pressButton,
  pressControl,
  runAction,
  setSwitch,
} from '../../../test/renderApp';
import {setForeground} from '../../../test/sessionActions';

const STRICT_SETTINGS = buildSettings({
  protectionEnabled: true,
  strictMode: true,
});

const getMasterSwitch = () =>
  screen.getByRole('switch', {name: 'Protect my apps'});

function getMirroredPackages({appProtection}) {
  return appProtection.state.protectedPackages.map(app => app.packageName);
}

describe('switching on', () => {
  async function renderDisclosure() {
    const services = await renderAppProtection(createAndroidServices());
    await setSwitch('Protect my apps', true);
    return services;
  }

  test('opens the system settings after the disclosure is accepted', async () => {
    const {appProtection} = await renderDisclosure();

    await pressButton('Agree and continue');

    expect(appProtection.accessibilitySettingsOpenCount).toBe(1);
  });

  test('changes nothing when the disclosure is declined', async () => {
    const services = await renderDisclosure();

    await pressButton('No thanks');

    expect(services.appProtection.accessibilitySettingsOpenCount).toBe(0);
    expect(readCollection(services, 'settings').protectionEnabled).toBe(false);
  });

  test('reverts with a banner when the permission is not granted', async () => {
    await renderDisclosure();

    await pressButton('Agree and continue');

    expect(getMasterSwitch()).not.toBeChecked();
    expect(screen.getByText('Protection is off')).toBeVisible();
  });

  test('rechecks the permission on return, without a status event', async () => {
    const services = await renderDisclosure();
    await pressButton('Agree and continue');

    await setForeground(services, false);
    Object.assign(services.appProtection.state, {
      granted: true,
      connected: true,
    });
    await setForeground(services, true);

    expect(screen.getByText('Granted')).toBeVisible();
    expect(getMasterSwitch()).toBeChecked();
  });
});

describe('switching off in strict mode', () => {
  async function renderSwitchedOff() {
    const services = await renderAppProtection(
      createProtectedServices({settings: STRICT_SETTINGS}),
    );
    await setSwitch('Protect my apps', false);
    return services;
  }

  test('disables the service at once', async () => {
    const {appProtection} = await renderSwitchedOff();

    expect(appProtection.getStatus().granted).toBe(false);
  });

  test('empties the mirror at once', async () => {
    expect(getMirroredPackages(await renderSwitchedOff())).toEqual([]);
  });
});

test('leads from a disconnected service to the system settings', async () => {
  const {appProtection} = await renderAppProtection(createProtectedServices());
  await runAction(() => appProtection.disconnectService());

  await pressButton(/^App Protection has stopped/);

  expect(appProtection.accessibilitySettingsOpenCount).toBe(1);
});

test('leads from the help to the app info', async () => {
  const {links} = await renderAppProtection(createAndroidServices());

  await pressButton(/^Not working/);
  await pressButton('Open app info');

  expect(links.appSettingsOpenCount).toBe(1);
});

describe('a protected app', () => {
  async function raiseChessLimit() {
    await pressButton(/^Chess/);
    await pressControl('radio', '45 min');
    await pressButton('Save limit');
  }

  test('leaves the mirror when it is switched off', async () => {
    const services = await renderAppProtection(createProtectedServices());

    await setSwitch('Instagram', false);

    expect(getMirroredPackages(services)).toEqual([CHESS_PACKAGE]);
  });

  test('stays protected for 24 hours in strict mode', async () => {
    const services = await renderAppProtection(
      createProtectedServices({settings: STRICT_SETTINGS}),
    );

    await setSwitch('Instagram', false);

    expect(getMirroredPackages(services)).toContain(INSTAGRAM_PACKAGE);
    expect(screen.getByText('Turns off at 10:00 AM tomorrow')).toBeVisible();
  });

  test('has its own limit when it has no platform', async () => {
    await renderAppProtection(createProtectedServices());

    await raiseChessLimit();

    expect(screen.getByText('45 min a day')).toBeVisible();
  });

  test('keeps its limit for now when it is raised in strict mode', async () => {
    await renderAppProtection(
      createProtectedServices({settings: STRICT_SETTINGS}),
    );

    await raiseChessLimit();

    expect(screen.getByText('30 min a day')).toBeVisible();
    expect(screen.getByLabelText('Cancel the change to Chess')).toBeVisible();
  });
});
