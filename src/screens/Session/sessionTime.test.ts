import {screen} from '@testing-library/react-native';
import {buildRoutine, buildUsageDay} from '../../../test/builders';
import {
  createFakeServices,
  readCollection,
} from '../../../test/createFakeServices';
import {BROWSER_TEST_ID} from '../../../test/FakeBrowser';
import {advanceTime, pressButton} from '../../../test/renderApp';
import {
  followLink,
  getHeading,
  MINUTE_MS,
  renderMessagesSession,
  renderSearchSession,
  RESULTS_URL,
  SECOND_MS,
  setForeground,
} from '../../../test/sessionActions';
import {PAUSE_MEDIA_SCRIPT} from '../../lib/blocking/pageScript';

function renderWithUsage(secondsUsed: number) {
  return renderSearchSession(
    createFakeServices({usage: [buildUsageDay({secondsUsed})]}),
  );
}

describe('a running timer', () => {
  test('starts at the platform’s default session length', async () => {
    await renderSearchSession();

    expect(screen.getByRole('timer')).toHaveTextContent('10:00');
  });

  test('starts at 2 minutes past the daily limit', async () => {
    await renderWithUsage(1800);

    expect(screen.getByRole('timer')).toHaveTextContent('2:00');
  });

  test('is amber for the last minute', async () => {
    await renderSearchSession();

    await advanceTime(9 * MINUTE_MS);

    expect(screen.getByText('1:00')).toHaveStyle({color: '#8A4B00'});
  });

  test('never renders the web view again', async () => {
    const {browser} = await renderSearchSession();

    for (let second = 0; second < 10; second += 1) {
      await advanceTime(SECOND_MS);
    }
    await advanceTime(2 * MINUTE_MS);

    expect(browser.renderCount).toBe(1);
  });

  test('keeps the screen awake', async () => {
    const {device} = await renderSearchSession();

    expect(device.isScreenKeptAwake()).toBe(true);
  });

  test('pauses media in the background', async () => {
    const services = await renderSearchSession();

    await setForeground(services, false);

    expect(services.browser.scripts).toContain(PAUSE_MEDIA_SCRIPT);
  });
});

describe('the end of the timer', () => {
  async function renderEndedTimer(secondsUsed = 0) {
    const services = await renderWithUsage(secondsUsed);
    await advanceTime(10 * MINUTE_MS);
    return services;
  }

  test('pauses media', async () => {
    const {browser} = await renderEndedTimer();

    expect(browser.scripts).toContain(PAUSE_MEDIA_SCRIPT);
  });

  test('hides the page from screen readers', async () => {
    await renderEndedTimer();

    expect(screen.queryByTestId(BROWSER_TEST_ID)).toBeNull();
  });

  test('gives one haptic', async () => {
    const {device} = await renderEndedTimer();

    expect(device.hapticCount).toBe(1);
  });

  test('lets the screen sleep', async () => {
    const {device} = await renderEndedTimer();

    expect(device.isScreenKeptAwake()).toBe(false);
  });

  test.each([
    [0, 'timer'],
    [1200, 'dailyLimit'],
  ])(
    'after %i earlier seconds is recorded as %s',
    async (secondsUsed, endReason) => {
      const services = await renderEndedTimer(secondsUsed);

      await pressButton('End');

      expect(readCollection(services, 'sessions')).toMatchObject([{endReason}]);
    },
  );

  test.each([
    [0, 'Extend by 5 minutes', '5:00'],
    [1050, 'Extend by 2 min 30 s', '2:30'],
    [1140, 'Extend by 1 minute', '1:00'],
    [1155, 'Extend by 45 seconds', '0:45'],
  ])(
    'after %i earlier seconds offers “%s”',
    async (secondsUsed, label, expectedTime) => {
      await renderEndedTimer(secondsUsed);

      await pressButton(label);

      expect(screen.getByRole('timer')).toHaveTextContent(expectedTime);
    },
  );

  test('keeps the page for Extend', async () => {
    const {browser} = await renderEndedTimer();

    await pressButton(/^Extend/);

    expect(browser.startUrls).toEqual([RESULTS_URL]);
  });

  test('offers Extend only once', async () => {
    await renderEndedTimer();
    await pressButton(/^Extend/);

    await advanceTime(5 * MINUTE_MS);

    expect(getHeading('Time’s up')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /^Extend/})).toBeNull();
  });

  test('does not count the time before Extend', async () => {
    const services = await renderEndedTimer();
    await advanceTime(3 * MINUTE_MS);
    await pressButton(/^Extend/);

    await advanceTime(10 * SECOND_MS);
    await pressButton('End');

    expect(readCollection(services, 'sessions')).toMatchObject([
      {extended: true, secondsUsed: 610},
    ]);
  });
});

describe('a routine that starts during a session', () => {
  const PHOTO_URL = 'https://www.instagram.com/p/7301/';
  const routine = buildRoutine({
    startTime: '10:02',
    platformIds: ['youtube', 'instagram'],
  });

  test('says when the platform opens again', async () => {
    await renderSearchSession(createFakeServices({routines: [routine]}));

    await advanceTime(2 * MINUTE_MS);

    expect(getHeading('Deep work has started')).toBeOnTheScreen();
    expect(
      screen.getByText('YouTube opens again at 12:00 PM.'),
    ).toBeOnTheScreen();
  });

  test('offers no Extend', async () => {
    await renderSearchSession(createFakeServices({routines: [routine]}));

    await advanceTime(10 * MINUTE_MS);

    expect(screen.queryByRole('button', {name: /^Extend/})).toBeNull();
  });

  test('ends the session at its start time', async () => {
    const services = await renderSearchSession(
      createFakeServices({routines: [routine]}),
    );

    await advanceTime(5 * MINUTE_MS);
    await pressButton('End');

    expect(readCollection(services, 'sessions')).toMatchObject([
      {endReason: 'routine', secondsUsed: 120},
    ]);
  });

  test('applies on the return from the background', async () => {
    const services = await renderSearchSession(
      createFakeServices({routines: [routine]}),
    );
    await setForeground(services, false);
    await advanceTime(5 * MINUTE_MS);

    await setForeground(services, true);

    expect(getHeading('Deep work has started')).toBeOnTheScreen();
  });

  test('lets Messages continue when it is a focus routine', async () => {
    await renderMessagesSession({routines: [routine]});

    await advanceTime(3 * MINUTE_MS);

    expect(screen.getByRole('timer')).toHaveTextContent('7:00');
  });

  test('confines Messages when it is a focus routine', async () => {
    const services = await renderMessagesSession({routines: [routine]});
    await followLink(services, PHOTO_URL);

    await advanceTime(2 * MINUTE_MS);

    expect(getHeading('Only Messages right now')).toBeOnTheScreen();
  });

  test('ends Messages when it is a sleep routine', async () => {
    await renderMessagesSession({routines: [{...routine, kind: 'sleep'}]});

    await advanceTime(2 * MINUTE_MS);

    expect(getHeading('Deep work has started')).toBeOnTheScreen();
  });
});

test('Messages is confined past the daily limit', async () => {
  const services = await renderMessagesSession({
    usage: [buildUsageDay({targetId: 'instagram', secondsUsed: 1800})],
  });

  await followLink(services, 'https://www.instagram.com/mira/');

  expect(getHeading('Only Messages right now')).toBeOnTheScreen();
});
