import path from 'node:path';
import type {BrowserContext} from '@playwright/test';
import {buildSync} from 'esbuild';
import {POSTS} from '../../dev/mockSites/engine/content';
import {findMockSite, MOCK_SITES} from '../../dev/mockSites/mockSites';
import type {PlatformId} from '../../src/types/identifiers';

const PUBLIC_DIRECTORY = path.join(__dirname, '../../public');

const MOCK_SITE_SCRIPT = buildSync({
  entryPoints: [path.join(__dirname, 'mockSiteEntry.ts')],
  bundle: true,
  write: false,
}).outputFiles[0]?.text;

/**
 * Serves the mock sites under the platforms' real origins and aborts every
 * other request. A null `account` starts signed out.
 */
export async function serveMockSites(
  context: BrowserContext,
  {account = 'personal'}: {account?: string | null} = {},
): Promise<void> {
  let currentAccount = account;
  await context.exposeFunction('saveMockAccount', (newAccount: string) => {
    currentAccount = newAccount;
  });
  await context.route('**/*', (route, request) => {
    const url = new URL(request.url());
    if (!findMockSite(url)) {
      return route.abort();
    }
    if (url.pathname.startsWith('/mock-media/')) {
      return route.fulfill({path: path.join(PUBLIC_DIRECTORY, url.pathname)});
    }
    return route.fulfill({
      contentType: 'text/html; charset=utf-8',
      body: `<!doctype html>
        <html lang="en">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <body><script>
          const mockAccount = ${JSON.stringify(currentAccount)};
          ${MOCK_SITE_SCRIPT}
        </script>`,
    });
  });
}

/** One URL for each page of a mock site, apart from its sign-in pages. */
export function listMockUrls(platformId: PlatformId): string[] {
  const [{id, handle}] = POSTS;
  return MOCK_SITES.filter(site => site.id === platformId).flatMap(site =>
    Object.keys({...site.privateRoutes, ...site.publicRoutes})
      .map(template => template.replace(':id', id).replace(/:[a-z]+/g, handle))
      .map(href => new URL(href, site.urls.home).href),
  );
}
