import {addAttributes, createLink, createNode, type MockNode} from './nodes';
import type {RouteMatch} from './router';
import type {MockPage} from './site';

function renderHeader({site, account}: MockPage): MockNode {
  return createNode(
    'header',
    createLink('a.mock-logo', site.urls.home, site.name),
    account === null
      ? createLink('a.mock-account', site.urls.signIn, 'Signed out')
      : createNode('.mock-account', `Signed in as ${account}`),
  );
}

export function renderLayout(page: MockPage, route: RouteMatch): MockNode {
  const {site} = page;
  const label = createNode(
    '.mock-label',
    `Mock site, not the real ${site.name}`,
  );
  const main = createNode('main', ...route.renderPage(page));
  const layout =
    route.access === 'signIn'
      ? createNode('.mock-layout.mock-sign-in', label, main)
      : createNode(
          '.mock-layout',
          label,
          renderHeader(page),
          ...(site.appBanner ? [site.appBanner] : []),
          main,
          createNode('footer', ...site.tabs),
        );
  return addAttributes(layout, {style: `--accent: ${site.accentColor}`});
}
