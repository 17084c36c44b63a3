import {screen} from '@testing-library/react-native';
import {
  buildProtectedApp,
  buildSession,
  buildSettings,
  buildUsageDay,
  TODAY,
} from '../../../test/builders';
import {
  createFakeServices,
  readCollection,
} from '../../../test/createFakeServices';
import {
  advanceTime,
  pressButton,
  relaunchApp,
  renderApp,
  runAction,
} from '../../../test/renderApp';
import {
  MINUTE_MS,
  renderSearchSession,
  SECOND_MS,
  setForeground,
  startSearch,
} from '../../../test/sessionActions';
import {createRange, sumBy} from '../../lib/arrays';

test('End shows the time on Home', async () => {
  await renderSearchSession();
  await advanceTime(3 * MINUTE_MS);

  await pressButton('End');

  expect(
    screen.getByRole('button', {name: /^YouTube, 3 of 30 min used/}),
  ).toBeOnTheScreen();
});

test('End makes Home offer a check-in', async () => {
  await renderSearchSession();

  await pressButton('End');

  expect(screen.getByText('Done for now?')).toBeOnTheScreen();
});

test('time in the background is not counted', async () => {
  const services = await renderSearchSession();
  await advanceTime(10 * SECOND_MS);

  await setForeground(services, false);
  await advanceTime(20 * MINUTE_MS);
  await setForeground(services, true);

  expect(screen.getByRole('timer')).toHaveTextContent('9:50');
});

test('setting the clock back adds no time', async () => {
  const {clock} = await renderSearchSession();

  clock.setNow(new Date(2027, 0, 11, 8, 0));
  await advanceTime(10 * SECOND_MS);

  expect(screen.getByRole('timer')).toHaveTextContent('9:50');
});

describe('a session from 23:58', () => {
  const START = new Date(2027, 0, 11, 23, 58);

  test('to 00:03 is split between the two days', async () => {
    const services = await renderSearchSession(createFakeServices(), START);

    await advanceTime(5 * MINUTE_MS);
    await pressButton('End');

    expect(readCollection(services, 'usage')).toMatchObject([
      {date: '2027-01-11', secondsUsed: 120},
      {date: '2027-01-12', secondsUsed: 180},
    ]);
  });

  test('gets no time from the new day’s limit', async () => {
    await renderSearchSession(
      createFakeServices({usage: [buildUsageDay({secondsUsed: 1560})]}),
      START,
    );

    await advanceTime(3 * MINUTE_MS);

    expect(screen.getByRole('timer')).toHaveTextContent('1:00');
  });
});

describe('an intercept above a session', () => {
  const PACKAGE_NAME = 'com.google.android.youtube';

  async function renderInterceptedSession(secondsUsed = 0) {
    const services = createFakeServices(
      {
        settings: buildSettings({protectionEnabled: true}),
        protectedApps: [
          buildProtectedApp({packageName: PACKAGE_NAME, label: 'YouTube'}),
        ],
        usage: [buildUsageDay({secondsUsed})],
      },
      'android',
    );
    services.appProtection?.grantPermission();
    await renderSearchSession(services);
    await advanceTime(MINUTE_MS);
    await runAction(() => services.appProtection?.launchApp(PACKAGE_NAME));
    return services;
  }

  test('pauses the timer, and commits the session when it resets the stack', async () => {
    const services = await renderInterceptedSession();
    await advanceTime(30 * SECOND_MS);

    await pressButton('Open with a purpose');

    expect(readCollection(services, 'sessions')).toMatchObject([
      {secondsUsed: 60},
    ]);
  });

  test('shortens the timer by what Continue took from the limit', async () => {
    const services = await renderInterceptedSession(1200);
    await pressButton(/^Continue for 5 min/);

    await setForeground(services, true);

    expect(screen.getByRole('timer')).toHaveTextContent('4:00');
  });
});

describe('checkpoints', () => {
  test('write at most 1 kB each, whatever the history', async () => {
    const sessions = createRange(1, 3000).map(index =>
      buildSession({id: `session-${index}`}),
    );
    const {storage} = await renderSearchSession(createFakeServices({sessions}));
    const writeCount = storage.writes.length;

    await advanceTime(MINUTE_MS);

    const sizes = storage.writes
      .slice(writeCount)
      .map(({value}) => value?.length ?? 0);
    expect(sizes).toHaveLength(15);
    expect(Math.max(...sizes)).toBeLessThan(1000);
  });

  test('keep 115 to 120 seconds on the first day when the app is killed after 120', async () => {
    const services = await renderSearchSession();
    await advanceTime(120 * SECOND_MS - 1);

    const relaunched = await relaunchApp(services, new Date(2027, 0, 12, 9, 0));

    expect(readCollection(relaunched, 'usage')).toMatchObject([
      {date: TODAY, secondsUsed: 116},
    ]);
  });
});

describe('stopping the app after a storage write of a 10-second session', () => {
  // The index is the number of writes that reach the storage.
  const EXPECTED_SECONDS = [0, 0, 0, 4, 8, 10, 10, 10, 10, 10];

  async function runSession(maxWriteCount: number) {
    const services = await renderApp();
    const initialWriteCount = services.storage.writes.length;
    services.storage.stopPersistingAfter(maxWriteCount);
    await startSearch();
    await advanceTime(10 * SECOND_MS);
    await pressButton('End');
    return {
      services,
      writeCount: services.storage.writes.length - initialWriteCount,
    };
  }

  test('is covered for every write', async () => {
    const {writeCount} = await runSession(Infinity);

    expect(writeCount).toBe(EXPECTED_SECONDS.length - 1);
  });

  test.each([...EXPECTED_SECONDS.entries()])(
    'number %i leaves %i seconds in both usage and history',
    async (maxWriteCount, seconds) => {
      const {services} = await runSession(maxWriteCount);

      const relaunched = await relaunchApp(services);

      expect({
        usage: sumBy(
          readCollection(relaunched, 'usage'),
          row => row.secondsUsed,
        ),
        history: sumBy(
          readCollection(relaunched, 'sessions'),
          row => row.secondsUsed,
        ),
        checkpoint: readCollection(relaunched, 'sessionCheckpoint'),
      }).toEqual({usage: seconds, history: seconds, checkpoint: null});
    },
  );
});
