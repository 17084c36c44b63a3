import {screen} from '@testing-library/react-native';
import {buildPlatform, buildUsageDay} from '../builders';
import {createFakeServices, readCollection} from '../createFakeServices';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  renderApp,
} from '../renderApp';
import {
  addProfile,
  followLink,
  getHeading,
  MINUTE_MS,
  renderProfiles,
  renderSearchSession,
  RESULTS_URL,
  SECOND_MS,
  SHORT_URL,
} from '../sessionActions';

test('acceptance 2: a Shorts link is blocked, counted once, and Back returns to the search', async () => {
  const services = await renderSearchSession();

  await followLink(services, SHORT_URL);
  expect(getHeading('Blocked: short videos')).toBeOnTheScreen();

  await pressButton('Back');
  expect(services.browser.currentUrl).toBe(RESULTS_URL);

  await pressButton('End');
  expect(readCollection(services, 'sessions')).toMatchObject([
    {blockedCount: 1},
  ]);
  expect(readCollection(services, 'usage')).toMatchObject([{blockedCount: 1}]);
});

test('acceptance 5: with 1 minute left, a 15-minute browse runs for 1:00 and offers End only', async () => {
  await renderApp(
    createFakeServices({
      platforms: [buildPlatform({dailyLimitMin: 10})],
      usage: [buildUsageDay({secondsUsed: 540})],
    }),
  );
  await pressButton(/^YouTube/);
  await pressControl('radio', /^Timed browse/);
  await pressControl('radio', /^15/);
  await enterText('Topic to browse', 'pottery');

  await pressButton(/^Browse for/);
  expect(screen.getByRole('timer')).toHaveTextContent('1:00');

  await advanceTime(MINUTE_MS);
  expect(getHeading('Time’s up')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'End'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /^Extend/})).toBeNull();
});

test('acceptance 11: two profiles keep their own accounts, and deleting one leaves the other signed in', async () => {
  const services = await renderProfiles();
  const {browser, webContainers} = services;
  async function readSessionAccount(label: string) {
    await pressControl('tab', 'Home');
    await pressButton(/^Instagram/);
    await pressButton(/^Profile: /);
    await pressControl('radio', label);
    await enterText('Search or paste a link', 'pottery');
    await pressButton(/^Search for up to/);
    const account = webContainers.getCookie(
      browser.props.containerId,
      'account',
    );
    await pressButton('End');
    return account;
  }

  await addProfile(services, 'Personal');
  await addProfile(services, 'Studio');
  await pressButton('Back');
  expect(await readSessionAccount('Personal')).toBe('Personal');
  expect(await readSessionAccount('Studio')).toBe('Studio');

  await pressControl('tab', 'Settings');
  await pressButton(/^Profiles/);
  await pressButton('Options for Studio on Instagram');
  await pressButton('Delete');
  await pressButton('Delete');
  expect(readCollection(services, 'profiles')).toMatchObject([
    {label: 'Personal'},
  ]);

  await pressButton('Back');
  expect(await readSessionAccount('Personal')).toBe('Personal');
});

test('acceptance 12: offline, a session shows No connection and Retry while its timer counts', async () => {
  const services = createFakeServices();
  services.network.setOnline(false);
  services.browser.loadOutcome = 'error';
  await renderSearchSession(services);

  await advanceTime(3 * SECOND_MS);

  expect(getHeading('No connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent('9:57');
});
