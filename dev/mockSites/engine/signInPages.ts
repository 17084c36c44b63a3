import {TEST_CODE, TEST_LOGINS, TEST_PASSWORD} from '../testLogins';
import {createNode, type MockNode, type PageActions} from './nodes';
import {getFieldValue, renderField, renderForm} from './parts';
import type {MockPage, MockSite} from './site';

/** Names the site that started a sign-in, which can continue on another platform's host. */
export const SITE_PARAMETER = 'mock_site';
const ACCOUNT_PARAMETER = 'mock_account';

const ERROR_TEXT = createNode('.mock-error[role="alert"]');

function showError(form: HTMLFormElement, message: string): void {
  form.querySelector('.mock-error')?.replaceChildren(message);
}

/** Ignores any return parameter and lands on the home feed, the worst case for Errand. */
async function completeSignIn(
  site: MockSite,
  account: string,
  actions: PageActions,
): Promise<void> {
  await actions.signIn(account);
  actions.navigate(site.urls.home);
}

export function renderSignInPage({site}: MockPage): MockNode[] {
  const fields = [
    renderField('Username', 'input[name="username"]'),
    renderField('Password', 'input[name="password"][type="password"]'),
    ERROR_TEXT,
    createNode('button.mock-button', 'Sign in'),
  ];
  const signInForm = renderForm('form', fields, async (form, actions) => {
    const account = getFieldValue(form, 'username').toLowerCase();
    const nextStep = TEST_LOGINS.get(account);
    if (!nextStep || getFieldValue(form, 'password') !== TEST_PASSWORD) {
      showError(form, 'Wrong username or password.');
    } else if (nextStep === 'twoFactor') {
      const twoFactorUrl = new URL(site.urls.twoFactor);
      twoFactorUrl.searchParams.set(SITE_PARAMETER, site.id);
      twoFactorUrl.searchParams.set(ACCOUNT_PARAMETER, account);
      actions.navigate(twoFactorUrl.href);
    } else {
      await completeSignIn(site, account, actions);
    }
  });
  return [
    createNode('h1', `Sign in to ${site.name}`),
    signInForm,
    createNode(
      'p.mock-note',
      `Use “personal”, or “work” for a two-factor step. The password is “${TEST_PASSWORD}”.`,
    ),
  ];
}

export function renderTwoFactorPage({site, url}: MockPage): MockNode[] {
  const account = url.searchParams.get(ACCOUNT_PARAMETER) ?? 'work';
  const fields = [
    renderField('Security code', 'input[name="code"][inputmode="numeric"]'),
    ERROR_TEXT,
    createNode('button.mock-button', 'Confirm'),
  ];
  const codeForm = renderForm('form', fields, async (form, actions) => {
    if (getFieldValue(form, 'code') === TEST_CODE) {
      await completeSignIn(site, account, actions);
    } else {
      showError(form, 'Wrong code.');
    }
  });
  return [
    createNode('h1', 'Enter your code'),
    codeForm,
    createNode('p.mock-note', `The code is ${TEST_CODE}.`),
  ];
}
