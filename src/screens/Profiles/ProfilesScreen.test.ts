import {screen} from '@testing-library/react-native';
import {buildProfile, NOW} from '../../../test/builders';
import {
  createFakeServices,
  readCollection,
} from '../../../test/createFakeServices';
import {
  enterText,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import {
  followLink,
  getHeading,
  INSTAGRAM_HOME_URL,
  renderProfiles,
  renderSearchSession,
  startSearch,
} from '../../../test/sessionActions';

const GUEST_CONTAINER = {
  platformId: 'youtube',
  containerId: 'guest-1',
  lastUsedAt: NOW.toISOString(),
} as const;

function renderOneProfile(overrides: Parameters<typeof buildProfile>[0] = {}) {
  return renderProfiles(
    createFakeServices({profiles: [buildProfile(overrides)]}),
  );
}

async function chooseAction(action: string) {
  await pressButton('Options for Personal on Instagram');
  await pressButton(action);
}

async function confirmAction(action: string) {
  await chooseAction(action);
  await pressButton(action);
}

describe('the list', () => {
  test('shows when a profile was last used', async () => {
    await renderOneProfile({
      lastUsedAt: new Date(2027, 0, 11, 8, 0).toISOString(),
    });

    expect(screen.getByText('Used 2 hours ago')).toBeOnTheScreen();
  });

  test('keeps a profile whose platform is not on Home', async () => {
    await renderOneProfile({platformId: 'reddit'});

    expect(getHeading('Reddit')).toBeOnTheScreen();
  });

  test('leads to Platforms when there is no platform', async () => {
    await renderProfiles(createFakeServices({platforms: []}));

    await pressButton('Add a platform');

    expect(getHeading('Platforms')).toBeOnTheScreen();
  });
});

describe('a session', () => {
  test('records the use of its profile', async () => {
    const services = await renderApp(
      createFakeServices({profiles: [buildProfile()]}),
    );

    await startSearch('Instagram');

    expect(readCollection(services, 'profiles')).toMatchObject([
      {lastUsedAt: NOW.toISOString()},
    ]);
  });

  test('writes its cookies to disk at the end', async () => {
    const {webContainers} = await renderApp(
      createFakeServices({profiles: [buildProfile()]}),
    );
    await startSearch('Instagram');

    await pressButton('End');

    expect(webContainers.flushedContainerIds).toEqual(['container-1']);
  });
});

describe('a guest container', () => {
  test('is listed after a session without a profile', async () => {
    await renderSearchSession();
    await pressButton('End');

    await pressControl('tab', 'Settings');
    await pressButton(/^Profiles/);

    expect(screen.getByText('Guest')).toBeOnTheScreen();
  });

  test('is reused by the next session', async () => {
    const {browser} = await renderSearchSession(
      createFakeServices({guestContainers: [GUEST_CONTAINER]}),
    );

    expect(browser.props.containerId).toBe('guest-1');
  });

  test('is cleared and removed by Sign out', async () => {
    const services = await renderProfiles(
      createFakeServices({guestContainers: [GUEST_CONTAINER]}),
    );
    await pressButton('Options for Guest on YouTube');
    await pressButton('Sign out');

    await pressButton('Sign out');

    expect(services.webContainers.clearedContainerIds).toEqual(['guest-1']);
    expect(readCollection(services, 'guestContainers')).toEqual([]);
  });
});

describe('Rename', () => {
  test('stores the name without surrounding spaces', async () => {
    const services = await renderOneProfile();
    await chooseAction('Rename');

    await enterText('Profile name', '  Pottery  studio ');
    await pressButton('Save');

    expect(readCollection(services, 'profiles')).toMatchObject([
      {label: 'Pottery studio'},
    ]);
  });

  test('keeps a name that is too long in the field', async () => {
    await renderOneProfile();
    await chooseAction('Rename');

    await enterText('Profile name', 'a'.repeat(41));
    await pressButton('Save');

    expect(screen.getByLabelText('Profile name')).toHaveDisplayValue(
      'a'.repeat(41),
    );
  });
});

describe.each(['Sign out', 'Delete'])('%s', action => {
  test('clears the container', async () => {
    const {webContainers} = await renderOneProfile();

    await confirmAction(action);

    expect(webContainers.clearedContainerIds).toEqual(['container-1']);
  });

  test('clears nothing when cancelled', async () => {
    const {webContainers} = await renderOneProfile();
    await chooseAction(action);

    await pressButton('Cancel');

    expect(webContainers.clearedContainerIds).toEqual([]);
  });

  test('keeps the profile, and says so, when clearing fails', async () => {
    const services = await renderOneProfile();
    services.webContainers.failsToClear = true;

    await confirmAction(action);

    expect(screen.getByText(/^Couldn’t clear “Personal”/)).toBeOnTheScreen();
    expect(readCollection(services, 'profiles')).toEqual([buildProfile()]);
  });
});

test('Delete removes the profile', async () => {
  const services = await renderOneProfile();

  await confirmAction('Delete');

  expect(readCollection(services, 'profiles')).toEqual([]);
});

test('Sign out keeps nothing of the account', async () => {
  const services = await renderOneProfile({handle: 'mira'});

  await confirmAction('Sign out');

  expect(readCollection(services, 'profiles')).toMatchObject([
    {
      signedIn: false,
      handle: null,
      containerId: expect.not.stringMatching('container-1'),
    },
  ]);
});

test('Sign in reuses a signed-out profile', async () => {
  const services = await renderOneProfile({signedIn: false});
  await chooseAction('Sign in');

  await followLink(services, INSTAGRAM_HOME_URL);

  expect(readCollection(services, 'profiles')).toMatchObject([
    {id: 'profile-1', signedIn: true},
  ]);
});

describe('without isolation, Sign out', () => {
  function renderWithoutIsolation() {
    const services = createFakeServices({
      profiles: [
        buildProfile(),
        buildProfile({
          id: 'profile-2',
          platformId: 'youtube',
          containerId: 'container-2',
        }),
      ],
    });
    services.webContainers.setIsolationSupported(false);
    return renderProfiles(services);
  }

  test('warns that it affects every platform', async () => {
    await renderWithoutIsolation();

    await chooseAction('Sign out');

    expect(
      screen.getByText(/signs you out of every platform/),
    ).toBeOnTheScreen();
  });

  test('marks every profile as signed out', async () => {
    const services = await renderWithoutIsolation();

    await confirmAction('Sign out');

    expect(readCollection(services, 'profiles')).toMatchObject([
      {signedIn: false},
      {signedIn: false},
    ]);
  });
});
