import {buildPolicy} from '../../../test/blocking/buildPolicy';
import {PageController} from './PageController';

const INSTAGRAM_SIGN_IN_URL = 'https://www.instagram.com/accounts/login/';
const EXIT_MESSAGE = '{"source":"errand","action":"signInExit"}';

test.each([
  ['its URL, as on iOS', 'signInComplete', INSTAGRAM_SIGN_IN_URL],
  ['its origin, as on Android', 'signInComplete', 'https://www.instagram.com'],
  ['a frame of another origin', 'ready', 'https://www.instagram.co'],
])(
  'a Threads sign-in on Instagram with an exit message from %s is %s',
  (_source, expectedStatus, sourceUrl) => {
    const page = new PageController({
      policy: buildPolicy('threads', {confinement: 'signIn'}),
      startUrl: 'https://www.threads.com/login',
      userAgent: 'mobile',
      canBeSignedIn: false,
    });
    const handlers = page.createHandlers(0);
    handlers.onUrlChange(INSTAGRAM_SIGN_IN_URL, true);
    handlers.onLoadEnd();

    handlers.onMessage(EXIT_MESSAGE, sourceUrl);

    expect(page.state.getState().status).toBe(expectedStatus);
  },
);
