import {screen} from '@testing-library/react-native';
import {
  createFakeServices,
  readCollection,
} from '../../../test/createFakeServices';
import {BROWSER_TEST_ID} from '../../../test/FakeBrowser';
import {advanceTime, pressButton, runAction} from '../../../test/renderApp';
import {
  followLink,
  getHeading,
  renderSearchSession,
  RESULTS_URL,
  SECOND_MS,
  setOnline,
  VIDEO_URL,
} from '../../../test/sessionActions';
import {PAUSE_MEDIA_SCRIPT} from '../../lib/blocking/pageScript';

function renderWithLoadOutcome(loadOutcome: 'error' | 'pending') {
  const services = createFakeServices();
  services.browser.loadOutcome = loadOutcome;
  return renderSearchSession(services);
}

describe('a loading page', () => {
  test('is covered', async () => {
    await renderWithLoadOutcome('pending');

    expect(screen.getByText('Opening YouTube…')).toBeOnTheScreen();
  });

  test('is shown after 5 seconds without a load event', async () => {
    await renderWithLoadOutcome('pending');

    await advanceTime(5 * SECOND_MS);

    expect(screen.getByTestId(BROWSER_TEST_ID)).toBeOnTheScreen();
  });
});

describe('going offline', () => {
  test('hides the mounted page from screen readers', async () => {
    const services = await renderSearchSession();

    await setOnline(services, false);

    expect(services.browser.isMounted).toBe(true);
    expect(screen.queryByTestId(BROWSER_TEST_ID)).toBeNull();
  });

  test('pauses media', async () => {
    const services = await renderSearchSession();

    await setOnline(services, false);

    expect(services.browser.scripts).toContain(PAUSE_MEDIA_SCRIPT);
  });

  test('never reloads a loaded page, which can hold unsent text', async () => {
    const services = await renderSearchSession();
    await setOnline(services, false);

    await pressButton('Retry');
    await setOnline(services, true);

    expect(screen.getByTestId(BROWSER_TEST_ID)).toBeOnTheScreen();
    expect(services.browser.startUrls).toEqual([RESULTS_URL]);
  });

  test('makes Retry say that there is still no connection', async () => {
    const services = await renderSearchSession();
    await setOnline(services, false);

    await pressButton('Retry');

    expect(screen.getByText(/^Still offline/)).toBeOnTheScreen();
  });

  test('is the end reason when the user then quits', async () => {
    const services = await renderSearchSession();
    await setOnline(services, false);

    await pressButton('End');

    expect(readCollection(services, 'sessions')).toMatchObject([
      {endReason: 'offlineQuit'},
    ]);
  });
});

describe('a failed load', () => {
  test('is explained', async () => {
    await renderWithLoadOutcome('error');

    expect(getHeading('Couldn’t load this page')).toBeOnTheScreen();
  });

  test('is repeated on Retry', async () => {
    const {browser} = await renderWithLoadOutcome('error');
    browser.loadOutcome = 'success';

    await pressButton('Retry');

    expect(browser.currentUrl).toBe(RESULTS_URL);
  });

  test('is repeated when the connection returns', async () => {
    const services = await renderWithLoadOutcome('error');
    await setOnline(services, false);
    services.browser.loadOutcome = 'success';

    await setOnline(services, true);

    expect(services.browser.currentUrl).toBe(RESULTS_URL);
  });
});

describe('a renderer crash', () => {
  test('is explained', async () => {
    const {browser} = await renderSearchSession();

    await runAction(() => browser.crashRenderer());

    expect(getHeading('This page stopped working')).toBeOnTheScreen();
  });

  test('reopens the last page on Retry', async () => {
    const services = await renderSearchSession();
    await followLink(services, VIDEO_URL);
    await runAction(() => services.browser.crashRenderer());

    await pressButton('Retry');

    expect(services.browser.startUrls).toEqual([RESULTS_URL, VIDEO_URL]);
  });
});
