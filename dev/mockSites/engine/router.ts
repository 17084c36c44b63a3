import {renderNotFoundPage} from './pages';
import {renderSignInPage, renderTwoFactorPage} from './signInPages';
import type {MockPage, MockRoutes, MockSite, PageRenderer} from './site';
import {matchUrlTemplate} from './urlTemplates';

export interface RouteMatch {
  access: 'signIn' | 'private' | 'public';
  renderPage: PageRenderer;
  params: MockPage['params'];
}

export function matchRoute(site: MockSite, url: URL): RouteMatch {
  const signInRoutes = {
    [site.urls.signIn]: renderSignInPage,
    [site.urls.twoFactor]: renderTwoFactorPage,
    ...site.signInRoutes,
  };
  const routeGroups: [RouteMatch['access'], MockRoutes][] = [
    ['signIn', signInRoutes],
    ['private', site.privateRoutes],
    ['public', site.publicRoutes],
  ];
  for (const [access, routes] of routeGroups) {
    for (const [template, renderPage] of Object.entries(routes)) {
      const params = matchUrlTemplate(template, url);
      if (params) {
        return {access, renderPage, params};
      }
    }
  }
  return {access: 'public', renderPage: renderNotFoundPage, params: {}};
}
