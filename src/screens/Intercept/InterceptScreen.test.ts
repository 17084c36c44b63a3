import {screen} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';
import {buildSettings, buildUsageDay} from '../../../test/builders';
import {readCollection} from '../../../test/createFakeServices';
import {renderPlan} from '../../../test/planActions';
import {
  CHESS_PACKAGE,
  createProtectedServices,
  INSTAGRAM_PACKAGE,
  INSTAGRAM_QUESTION,
  launchNativeApp,
  renderAppProtection,
  renderIntercept,
} from '../../../test/protectionActions';
import {
  advanceTime,
  enterText,
  pressButton,
  renderApp,
  runAction,
} from '../../../test/renderApp';
import {
  MINUTE_MS,
  renderSearchSession,
  setForeground,
} from '../../../test/sessionActions';
import {LAUNCHER_PACKAGE} from '../../../dev/fakes/FakeAppProtection';

describe('arrival', () => {
  async function renderColdStart(data) {
    const services = createProtectedServices(data);
    await services.appProtection.setProtectedPackages([
      {packageName: INSTAGRAM_PACKAGE, graceUntilMs: 0},
    ]);
    services.appProtection.launchApp(INSTAGRAM_PACKAGE);
    return renderApp(services);
  }

  test('shows from a cold start', async () => {
    await renderColdStart();

    expect(screen.getByText(INSTAGRAM_QUESTION)).toBeVisible();
  });

  test('reopens an app that is no longer protected', async () => {
    const {appProtection} = await renderColdStart({protectedApps: []});

    expect(appProtection.foregroundPackage).toBe(INSTAGRAM_PACKAGE);
  });

  test('reopens an app whose removal fell due in the background', async () => {
    const removal = {
      kind: 'protectedApp',
      recordId: INSTAGRAM_PACKAGE,
      value: null,
      appliesAt: new Date(2027, 0, 12, 10, 0).toISOString(),
    };
    const services = await renderApp(
      createProtectedServices({
        settings: buildSettings({protectionEnabled: true, strictMode: true}),
        pendingChanges: [removal],
      }),
    );
    await setForeground(services, false);
    // Android runs no JavaScript timer in the background.
    services.clock.setNow(new Date(2027, 0, 13, 10, 0));

    await launchNativeApp(services);

    expect(services.appProtection.foregroundPackage).toBe(INSTAGRAM_PACKAGE);
  });

  test('shows the count and the remaining time of the platform', async () => {
    await renderIntercept({
      usage: [
        buildUsageDay({
          targetId: 'instagram',
          secondsUsed: 540,
          interceptCount: 3,
        }),
      ],
    });

    expect(screen.getByText('4th time today · 21 min left')).toBeVisible();
  });

  test('counts a launch that is reported twice once', async () => {
    const services = await renderIntercept();

    await launchNativeApp(services);

    expect(screen.getByText(/^1st time today/)).toBeVisible();
  });

  test('counts a later launch after the user left the screen open', async () => {
    const services = await renderIntercept();
    await setForeground(services, false);
    await advanceTime(MINUTE_MS);

    await launchNativeApp(services);

    expect(screen.getByText(/^2nd time today/)).toBeVisible();
  });

  test('is gone at the next ordinary launch', async () => {
    const services = await renderIntercept();
    await setForeground(services, false);
    await advanceTime(MINUTE_MS);

    await setForeground(services, true);

    expect(screen.queryByText(INSTAGRAM_QUESTION)).toBeNull();
  });

  test('shows again on an immediate relaunch after Close', async () => {
    const services = await renderIntercept();
    await pressButton('Close');

    await launchNativeApp(services);

    expect(screen.getByText(/^2nd time today/)).toBeVisible();
  });
});

describe('leaving', () => {
  afterEach(() => jest.restoreAllMocks());

  test('goes to the launcher on Close', async () => {
    const {appProtection} = await renderIntercept();

    await pressButton('Close');

    expect(appProtection.foregroundPackage).toBe(LAUNCHER_PACKAGE);
  });

  test('goes to the launcher on the system Back button', async () => {
    const services = await renderApp(createProtectedServices());
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await launchNativeApp(services);

    const [, handleBack] = addListener.mock.lastCall;
    await runAction(handleBack);

    expect(services.appProtection.foregroundPackage).toBe(LAUNCHER_PACKAGE);
  });
});

describe('Open with a purpose', () => {
  test('leads to the picker of the platform', async () => {
    await renderIntercept();

    await pressButton('Open with a purpose');

    expect(screen.getByRole('heading', {name: /Instagram/})).toBeVisible();
    expect(screen.getByLabelText('Search or paste a link')).toBeVisible();
  });

  test('leads to Home for an app that has no platform', async () => {
    const services = await renderAppProtection(createProtectedServices());
    await launchNativeApp(services, CHESS_PACKAGE);

    await pressButton('Open with a purpose');

    expect(screen.getByRole('tab', {name: 'Home'})).toBeSelected();
  });

  test('ends a paused session and keeps its time', async () => {
    const services = await renderSearchSession(createProtectedServices());
    await advanceTime(MINUTE_MS);
    await launchNativeApp(services);

    await pressButton('Open with a purpose');

    expect(services.browser.isMounted).toBe(false);
    expect(readCollection(services, 'sessions')).toMatchObject([
      {secondsUsed: 60},
    ]);
  });

  test('keeps the unsaved text of an editor', async () => {
    const services = await renderPlan(createProtectedServices());
    await pressButton('New check-in');
    await enterText('Note (optional)', 'Unsaved');
    await launchNativeApp(services);

    await pressButton('Open with a purpose');
    await pressButton('Close');

    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue(
      'Unsaved',
    );
  });

  test('asks before Home replaces an editor with unsaved text', async () => {
    const services = await renderPlan(createProtectedServices());
    await pressButton('New check-in');
    await enterText('Note (optional)', 'Unsaved');
    await launchNativeApp(services, CHESS_PACKAGE);

    await pressButton('Open with a purpose');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
