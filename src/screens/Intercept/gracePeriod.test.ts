import {fireEvent, screen} from '@testing-library/react-native';
import {
  buildPlatform,
  buildProtectedApp,
  buildRoutine,
  buildUsageDay,
} from '../../../test/builders';
import {readCollection} from '../../../test/createFakeServices';
import {
  CHESS_PACKAGE,
  createProtectedServices,
  INSTAGRAM_PACKAGE,
  launchNativeApp,
  renderIntercept,
} from '../../../test/protectionActions';
import {
  advanceTime,
  pressButton,
  pressControl,
  runAction,
  setSwitch,
} from '../../../test/renderApp';
import {
  MINUTE_MS,
  renderSearchSession,
  setForeground,
} from '../../../test/sessionActions';

const YOUTUBE_PACKAGE = 'com.google.android.youtube';

function buildInstagramUsage(secondsUsed) {
  return [buildUsageDay({targetId: 'instagram', secondsUsed})];
}

test.each([
  [INSTAGRAM_PACKAGE, 'instagram'],
  [CHESS_PACKAGE, CHESS_PACKAGE],
])('charges Continue for %s to %s at once', async (packageName, targetId) => {
  const services = await renderIntercept({}, packageName);

  await pressButton('Continue for 5 min');

  expect(readCollection(services, 'usage')).toMatchObject([
    {targetId, secondsUsed: 300},
  ]);
});

test('charges a double tap on Continue once', async () => {
  const services = await renderIntercept();
  const button = screen.getByRole('button', {name: 'Continue for 5 min'});

  await runAction(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(readCollection(services, 'usage')).toMatchObject([{secondsUsed: 300}]);
});

test('leaves the app open until the grace period ends', async () => {
  const {appProtection} = await renderIntercept();

  await pressButton('Continue for 5 min');
  await advanceTime(299_000);

  expect(appProtection.foregroundPackage).toBe(INSTAGRAM_PACKAGE);
});

test('returns when the grace period ends', async () => {
  await renderIntercept();

  await pressButton('Continue for 5 min');
  await advanceTime(300_000);

  expect(screen.getByText('2nd time today · 25 min left')).toBeVisible();
});

test('offers only the remaining time', async () => {
  await renderIntercept({usage: buildInstagramUsage(1760)});

  expect(screen.getByRole('button', {name: 'Continue for 40 s'})).toBeEnabled();
});

test('counts the time of a paused session', async () => {
  const services = await renderSearchSession(
    createProtectedServices({
      platforms: [buildPlatform({dailyLimitMin: 5, defaultSessionMin: 5})],
      protectedApps: [buildProtectedApp({packageName: YOUTUBE_PACKAGE})],
    }),
  );
  await advanceTime(2 * MINUTE_MS);

  await launchNativeApp(services, YOUTUBE_PACKAGE);

  expect(
    screen.getByRole('button', {name: 'Continue for 3 min'}),
  ).toBeEnabled();
});

test('offers only the time until the next routine', async () => {
  await renderIntercept({
    routines: [
      buildRoutine({startTime: '10:02', protectedAppIds: [INSTAGRAM_PACKAGE]}),
    ],
  });

  expect(
    screen.getByRole('button', {name: 'Continue for 2 min'}),
  ).toBeEnabled();
});

test('ends at the start of a routine that is switched on later', async () => {
  const services = await renderIntercept({
    routines: [
      buildRoutine({
        enabled: false,
        startTime: '10:02',
        protectedAppIds: [INSTAGRAM_PACKAGE],
      }),
    ],
  });
  await pressButton('Continue for 5 min');
  await setForeground(services, true);
  await pressControl('tab', 'Limits');
  await setSwitch(/Deep work/, true);

  await launchNativeApp(services);
  await advanceTime(2 * MINUTE_MS);

  expect(screen.getByText('Instagram is paused')).toBeVisible();
});

test.each([
  [
    'during a routine',
    {routines: [buildRoutine({protectedAppIds: [INSTAGRAM_PACKAGE]})]},
    /open again at 12:00\sPM\.$/,
  ],
  [
    'at the limit',
    {usage: buildInstagramUsage(1800)},
    /open again at midnight\.$/,
  ],
])(
  'replaces Continue with the opening time %s',
  async (_state, data, expected) => {
    await renderIntercept(data);

    expect(screen.queryByRole('button', {name: /^Continue/})).toBeNull();
    expect(screen.getByText(expected)).toBeVisible();
  },
);

test('charges nothing when the app does not open', async () => {
  const services = await renderIntercept();
  services.appProtection.installedApps = [];

  await pressButton('Continue for 5 min');

  expect(readCollection(services, 'usage')).toMatchObject([{secondsUsed: 0}]);
});

describe('the second Continue of a day', () => {
  beforeEach(async () => {
    await renderIntercept();
    await pressButton('Continue for 5 min');
    await advanceTime(300_000);
  });

  test('waits behind a countdown', () => {
    expect(
      screen.getByRole('button', {name: 'Continue for 5 min (in 5 s)'}),
    ).toBeDisabled();
  });

  test('is available after 5 seconds', async () => {
    await advanceTime(5000);

    expect(
      screen.getByRole('button', {name: 'Continue for 5 min'}),
    ).toBeEnabled();
  });
});
