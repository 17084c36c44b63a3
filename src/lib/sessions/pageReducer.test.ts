import {evaluateNavigation} from '../blocking/evaluateNavigation';
import {createNavigationPolicy} from '../blocking/navigationPolicy';
import {bundledConfig} from '../config/bundledConfig';
import {reducePage} from './pageReducer';
import {createPageState, getBackTarget, type PageState} from './pageState';

const ORIGIN = 'https://www.instagram.com';
const policy = createNavigationPolicy({
  config: bundledConfig,
  platformId: 'instagram',
  purpose: 'messages',
});

function createPage(path = '/direct/inbox/') {
  return createPageState({
    policy,
    startUrl: ORIGIN + path,
    userAgent: 'mobile',
    canBeSignedIn: true,
  });
}

function visitPath(state: PageState, path: string) {
  const url = ORIGIN + path;
  const decision = evaluateNavigation(url, policy, {
    state: state.navigationState,
  });
  return reducePage(reducePage(state, {type: 'loadEnded'}), {
    type: 'committed',
    url,
    decision,
    hasHistory: true,
  });
}

function visitPaths(...paths: string[]) {
  return paths.reduce(visitPath, createPage());
}

function retryAfterCrash(state: PageState) {
  return reducePage(
    reducePage(state, {type: 'failed', status: 'rendererCrash'}),
    {type: 'retried'},
  );
}

function redirectByScript(state: PageState) {
  return reducePage(reducePage(state, {type: 'loadEnded'}), {
    type: 'attempted',
    url: state.url,
    decision: {action: 'block', reason: 'feed', trigger: 'redirect'},
  });
}

test('a blocked start URL is never loaded', () => {
  expect(createPage('/explore/').status).toBe('unavailable');
});

test('a start page that redirects to the feed by script is unavailable', () => {
  expect(redirectByScript(createPage())).toMatchObject({
    status: 'unavailable',
    blockedCount: 0,
  });
});

test('a later page that redirects to the feed by script is a blocked attempt', () => {
  expect(redirectByScript(visitPaths('/mira/'))).toMatchObject({
    status: 'feed',
    blockedCount: 1,
  });
});

test('a consent page and then a sign-in page both return to the start URL', () => {
  const state = visitPaths('/consent/', '/', '/accounts/login/', '/');

  expect(state).toMatchObject({
    status: 'loading',
    mount: {url: `${ORIGIN}/direct/inbox/`},
  });
});

test('a third return from sign-in is a loop', () => {
  const state = visitPaths(
    '/consent/',
    '/',
    '/consent/',
    '/',
    '/consent/',
    '/',
  );

  expect(state.status).toBe('unavailable');
});

test('Retry reopens the chat and not the video that was opened from it', () => {
  const state = retryAfterCrash(visitPaths('/direct/t/1/', '/reel/first/'));

  expect(state.mount.url).toBe(`${ORIGIN}/direct/t/1/`);
});

test('Retry reopens the chat and not a short link that was tapped in it', () => {
  const state = retryAfterCrash(visitPaths('/direct/t/1/', '/share/aB1'));

  expect(state.mount.url).toBe(`${ORIGIN}/direct/t/1/`);
});

test('Back leads to the start page once Retry has discarded the history', () => {
  const state = retryAfterCrash(visitPaths('/direct/t/1/'));

  expect(getBackTarget(state)).toBe('startPage');
});
