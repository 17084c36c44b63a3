import {screen} from '@testing-library/react-native';
import {buildRoutine, buildSettings} from '../../../test/builders';
import {readCollection} from '../../../test/createFakeServices';
import {openTab} from '../../../test/openTab';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  relaunchApp,
  setSwitch,
} from '../../../test/renderApp';

const AFTER_24_HOURS = new Date('2027-01-12T10:00');
const ONE_MINUTE_EARLIER = new Date('2027-01-12T09:59');

function openLimitsInStrictMode() {
  return openTab('Limits', {
    settings: buildSettings({strictMode: true}),
    routines: [buildRoutine()],
  });
}

async function saveYouTubeLimit(preset) {
  await pressButton(/^YouTube/);
  await pressControl('radio', preset);
  await pressButton('Save limits');
}

async function replaceInstagramWithYouTube() {
  await pressButton(/^Deep work/);
  await pressControl('checkbox', 'Instagram');
  await pressControl('checkbox', 'YouTube');
  await pressButton('Save routine');
}

function readYouTubeLimit(services) {
  return readCollection(services, 'platforms')[0].dailyLimitMin;
}

test('lowers a limit at once', async () => {
  const services = await openLimitsInStrictMode();

  await saveYouTubeLimit('15 min');

  expect(readYouTubeLimit(services)).toBe(15);
});

describe('a limit raised from 30 to 60 minutes', () => {
  let services;

  beforeEach(async () => {
    services = await openLimitsInStrictMode();
    await saveYouTubeLimit('60 min');
  });

  test('is announced as deferred', () => {
    expect(
      screen.getByText(
        'Strict mode is on. Anything looser applies at 10:00 AM tomorrow.',
      ),
    ).toBeOnTheScreen();
  });

  test('shows on its row', () => {
    expect(
      screen.getByText('Rises to 1 h at 10:00 AM tomorrow'),
    ).toBeOnTheScreen();
  });

  test('is still pending a minute before the delay ends', async () => {
    const relaunched = await relaunchApp(services, ONE_MINUTE_EARLIER);

    expect(readYouTubeLimit(relaunched)).toBe(30);
  });

  test('applies when the delay ends while the app is open', async () => {
    const relaunched = await relaunchApp(services, ONE_MINUTE_EARLIER);

    await advanceTime(60_000);

    expect(readYouTubeLimit(relaunched)).toBe(60);
  });

  test('applies at a launch after the delay', async () => {
    const relaunched = await relaunchApp(services, AFTER_24_HOURS);

    expect(readYouTubeLimit(relaunched)).toBe(60);
  });

  test('never applies after Cancel', async () => {
    await pressButton('Cancel the change to YouTube');

    const relaunched = await relaunchApp(services, AFTER_24_HOURS);

    expect(readYouTubeLimit(relaunched)).toBe(30);
  });

  test('stays pending when only the session length is edited', async () => {
    await saveYouTubeLimit('5 min');

    expect(
      screen.getByText('Rises to 1 h at 10:00 AM tomorrow'),
    ).toBeOnTheScreen();
  });

  test('is reported as cancelled when a lower limit is saved', async () => {
    await saveYouTubeLimit('15 min');

    expect(
      screen.getByText('Saved. The change that was waiting is cancelled.'),
    ).toBeOnTheScreen();
  });
});

test('applies both due changes when the app is killed after two writes', async () => {
  const services = await openLimitsInStrictMode();
  await saveYouTubeLimit('60 min');
  await setSwitch('Deep work', false);
  const interrupted = await relaunchApp(services, ONE_MINUTE_EARLIER);
  interrupted.storage.stopPersistingAfter(2);
  await advanceTime(60_000);

  const relaunched = await relaunchApp(interrupted);

  expect(readCollection(relaunched, 'routines')).toMatchObject([
    {enabled: false},
  ]);
});

test('defers switching a routine off', async () => {
  await openLimitsInStrictMode();

  await setSwitch('Deep work', false);

  expect(screen.getByText('Turns off at 10:00 AM tomorrow')).toBeOnTheScreen();
});

test('defers deleting a routine', async () => {
  await openLimitsInStrictMode();
  await pressButton(/^Deep work/);

  await pressButton('Delete routine');
  await pressButton('Delete');

  expect(screen.getByText('Removed at 10:00 AM tomorrow')).toBeOnTheScreen();
});

test('applies only the tightening part of a mixed edit at once', async () => {
  const services = await openLimitsInStrictMode();

  await replaceInstagramWithYouTube();

  expect(readCollection(services, 'routines')).toMatchObject([
    {platformIds: ['youtube', 'instagram']},
  ]);
});

test('applies the rest of a mixed edit after the delay, with a newer name', async () => {
  const services = await openLimitsInStrictMode();
  await replaceInstagramWithYouTube();
  await pressButton(/^Deep work/);
  await enterText('Name', 'Studio');
  await pressButton('Save routine');

  const relaunched = await relaunchApp(services, AFTER_24_HOURS);

  expect(readCollection(relaunched, 'routines')).toMatchObject([
    {name: 'Studio', platformIds: ['youtube']},
  ]);
});
