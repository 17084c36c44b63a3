import {createLink, createNode, type MockNode} from '../engine/nodes';
import {extendPage} from '../engine/pages';
import {renderSignInPage} from '../engine/signInPages';
import type {MockRoutes} from '../engine/site';

const REFUSAL_URL = 'https://accounts.google.com/v3/signin/rejected';

export const GOOGLE_SIGN_IN_URLS = {
  signIn: 'https://accounts.google.com/ServiceLogin',
  twoFactor: 'https://accounts.google.com/v3/signin/challenge/totp',
};

function renderRefusalPage(): MockNode[] {
  return [
    createNode('h1', 'Couldn’t sign you in'),
    createNode('p', 'This browser or app may not be secure.'),
    createNode('p.mock-note', 'Error 403: disallowed_useragent'),
  ];
}

export const GOOGLE_SIGN_IN_ROUTES: MockRoutes = {
  [GOOGLE_SIGN_IN_URLS.signIn]: extendPage(
    renderSignInPage,
    createLink('a.mock-link', REFUSAL_URL, 'Refuse this web view'),
  ),
  [REFUSAL_URL]: renderRefusalPage,
};
