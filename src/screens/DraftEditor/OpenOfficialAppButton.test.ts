import {screen} from '@testing-library/react-native';
import {
  buildDraft,
  buildProtectedApp,
  buildRoutine,
} from '../../../test/builders';
import {
  createFakeServices,
  readCollection,
} from '../../../test/createFakeServices';
import {renderDrafts} from '../../../test/planActions';
import {
  createProtectedServices,
  INSTAGRAM_PACKAGE,
} from '../../../test/protectionActions';
import {pressButton} from '../../../test/renderApp';

const drafts = [buildDraft({platformId: 'instagram'})];

async function openOfficialApp(services) {
  await renderDrafts(services);
  await pressButton(/Market day/);
  await pressButton('Open official app');
  return services;
}

test('copies the text and opens the tagged app', async () => {
  const {links, sharing} = await openOfficialApp(createFakeServices({drafts}));

  expect(sharing.clipboardText).toBe('Market day');
  expect(links.openedOfficialApps[0].androidPackages).toContain(
    INSTAGRAM_PACKAGE,
  );
});

test('asks for the platform of an untagged draft', async () => {
  const {links} = await openOfficialApp(
    createFakeServices({drafts: [buildDraft()]}),
  );

  await pressButton('Reddit');

  expect(links.openedOfficialApps[0].androidPackages).toEqual([
    'com.reddit.frontpage',
  ]);
});

test('says when the app is not installed', async () => {
  const services = createFakeServices({drafts});
  services.links.areOfficialAppsInstalled = false;

  await openOfficialApp(services);

  expect(
    screen.getByText('Copied, but the Instagram app isn’t on this phone.'),
  ).toBeOnTheScreen();
});

describe('for a protected app', () => {
  test('says that opening counts as Continue', async () => {
    await openOfficialApp(createProtectedServices({drafts}));

    expect(screen.getByText(/opening it counts as Continue/)).toBeOnTheScreen();
  });

  test('opens the app for a charged grace period', async () => {
    const services = await openOfficialApp(createProtectedServices({drafts}));

    await pressButton('Continue for 5 min');

    expect(services.appProtection.foregroundPackage).toBe(INSTAGRAM_PACKAGE);
    expect(readCollection(services, 'usage')).toMatchObject([
      {targetId: 'instagram', secondsUsed: 300, interceptCount: 0},
    ]);
  });

  test('opens the app at once during a grace period', async () => {
    const graceUntil = new Date(2027, 0, 11, 10, 3).toISOString();

    const {links} = await openOfficialApp(
      createProtectedServices({
        drafts,
        protectedApps: [buildProtectedApp({graceUntil})],
      }),
    );

    expect(links.openedOfficialApps).toHaveLength(1);
  });

  test('only copies during a routine, and says until when', async () => {
    const routines = [buildRoutine({protectedAppIds: [INSTAGRAM_PACKAGE]})];

    const {links, sharing} = await openOfficialApp(
      createProtectedServices({drafts, routines}),
    );

    expect(sharing.clipboardText).toBe('Market day');
    expect(links.openedOfficialApps).toEqual([]);
    expect(
      screen.getByText(
        'Deep work is on. Instagram can open again at 12:00 PM.',
      ),
    ).toBeOnTheScreen();
  });
});
