import {screen} from '@testing-library/react-native';
import {DeviceEventEmitter, Platform} from 'react-native';
import {readCollection} from '../../../test/createFakeServices';
import {advanceTime, pressButton, runAction} from '../../../test/renderApp';
import {
  followLink,
  getHeading,
  renderSearchSession,
  RESULTS_URL,
  SECOND_MS,
  SHORT_URL,
  VIDEO_URL,
} from '../../../test/sessionActions';

describe('a link to another site', () => {
  const NOTES_URL = 'https://notes.example.org/lecture';

  test('shows its host before anything opens', async () => {
    const services = await renderSearchSession();

    await followLink(services, NOTES_URL);

    expect(screen.getByText(/goes to notes\.example\.org\./)).toBeOnTheScreen();
    expect(services.links.openedUrls).toEqual([]);
  });

  test('opens in the system browser after confirmation', async () => {
    const services = await renderSearchSession();
    await followLink(services, NOTES_URL);

    await pressButton('Open in browser');

    expect(services.links.openedUrls).toEqual([NOTES_URL]);
  });

  test('does not reload the page when declined', async () => {
    const services = await renderSearchSession();
    await followLink(services, NOTES_URL);

    await pressButton('Stay here');

    expect(services.browser.startUrls).toEqual([RESULTS_URL]);
  });

  test('says when no app can open it', async () => {
    const services = await renderSearchSession();
    services.links.canOpenUrls = false;
    await followLink(services, NOTES_URL);

    await pressButton('Open in browser');

    expect(
      screen.getByText('No app on this phone can open that link.'),
    ).toBeOnTheScreen();
  });

  test('is replaced by the last page when it commits without a request', async () => {
    const services = await renderSearchSession();
    await followLink(services, VIDEO_URL);

    await runAction(() => services.browser.commitUrl(NOTES_URL));

    expect(services.browser.currentUrl).toBe(VIDEO_URL);
  });
});

describe('a link to another platform', () => {
  const CREATOR_URL = 'https://www.instagram.com/mira/';

  test('opens that platform’s picker with the link', async () => {
    const services = await renderSearchSession();
    await followLink(services, CREATOR_URL);

    await pressButton('Go to Instagram');

    expect(screen.getByLabelText('Search or paste a link')).toHaveDisplayValue(
      CREATOR_URL,
    );
  });

  test('ends the session', async () => {
    const services = await renderSearchSession();
    await advanceTime(7 * SECOND_MS);
    await followLink(services, CREATOR_URL);

    await pressButton('Go to Instagram');

    expect(readCollection(services, 'sessions')).toMatchObject([
      {endReason: 'user', secondsUsed: 7},
    ]);
  });

  test('is blocked by that platform’s rules', async () => {
    const services = await renderSearchSession();

    await followLink(services, 'https://www.instagram.com/reels/');

    expect(getHeading('Blocked: short videos')).toBeOnTheScreen();
  });
});

test('the bar goes back in the page', async () => {
  const services = await renderSearchSession();
  await followLink(services, VIDEO_URL);

  await pressButton('Previous page');

  expect(services.browser.currentUrl).toBe(RESULTS_URL);
});

if (Platform.OS === 'android') {
  describe('system Back', () => {
    function pressSystemBack() {
      return runAction(() => DeviceEventEmitter.emit('hardwareBackPress'));
    }

    test('goes back in the page first', async () => {
      const services = await renderSearchSession();
      await followLink(services, VIDEO_URL);

      await pressSystemBack();

      expect(services.browser.currentUrl).toBe(RESULTS_URL);
    });

    test('returns from a notice to the start URL', async () => {
      const services = await renderSearchSession();
      await followLink(services, SHORT_URL);

      await pressSystemBack();

      expect(services.browser.currentUrl).toBe(RESULTS_URL);
    });

    test('ends the session once the timer has ended', async () => {
      const services = await renderSearchSession();
      await followLink(services, VIDEO_URL);
      await advanceTime(600 * SECOND_MS);

      await pressSystemBack();

      expect(readCollection(services, 'sessions')).toMatchObject([
        {endReason: 'timer'},
      ]);
    });

    test('ends the session on the start page', async () => {
      const services = await renderSearchSession();

      await pressSystemBack();

      expect(readCollection(services, 'sessions')).toMatchObject([
        {endReason: 'user'},
      ]);
    });
  });
}
