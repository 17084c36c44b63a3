import {getPlatformConfig} from '../../src/lib/config/appConfig';
import {bundledConfig} from '../../src/lib/config/bundledConfig';
import {buildStartUrl} from '../../src/lib/config/startUrl';
import {PLATFORM_IDS, PURPOSES} from '../../src/types/identifiers';
import {renderNotFoundPage} from './engine/pages';
import {matchRoute} from './engine/router';
import {findMockSite} from './mockSites';

const START_INPUTS = [
  {isSignedIn: true, query: 'pottery'},
  {isSignedIn: false, query: 'pottery'},
  {isSignedIn: true, handle: 'potterystudio'},
];

function findRoute(href) {
  const url = new URL(href);
  return matchRoute(findMockSite(url), url);
}

test.each(PLATFORM_IDS)(
  'the %s mock has a page for each start URL',
  platformId => {
    const startUrls = PURPOSES.flatMap(purpose =>
      START_INPUTS.flatMap(
        input =>
          buildStartUrl({
            config: bundledConfig,
            platformId,
            purpose,
            ...input,
          }) ?? [],
      ),
    );

    const missingUrls = startUrls.filter(
      url => findRoute(url).renderPage === renderNotFoundPage,
    );

    expect(missingUrls).toEqual([]);
  },
);

test.each(PLATFORM_IDS)('the %s mock serves the sign-in URL', platformId => {
  const {signInUrl} = getPlatformConfig(bundledConfig, platformId);

  expect(findRoute(signInUrl).access).toBe('signIn');
});

test('a look-alike host has no mock site', () => {
  expect(findMockSite(new URL('https://notyoutube.com/'))).toBeUndefined();
});
