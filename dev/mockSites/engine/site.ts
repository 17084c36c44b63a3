import type {PlatformId} from '../../../src/types/identifiers';
import type {MockNode} from './nodes';

export interface MockPage {
  site: MockSite;
  url: URL;
  /** The decoded values of the route template's `:name` placeholders. */
  params: Partial<Record<string, string>>;
  /** Null when signed out. */
  account: string | null;
  /** The origin that serves `public/mock-media/`. */
  mediaOrigin: string;
}

export type PageRenderer = (page: MockPage) => MockNode[];

/**
 * Renderers by URL template, such as `/search?q=:query`. The first match wins.
 * A template without an origin matches every host of the site.
 */
export type MockRoutes = Record<string, PageRenderer>;

export interface MockSite {
  id: PlatformId;
  name: string;
  accentColor: string;
  /** Each domain includes its subdomains. */
  domains: string[];
  /** Templates for the links of the shared pages. */
  urls: {
    home: string;
    signIn: string;
    twoFactor: string;
    search: string;
    post: string;
    creator: string;
    chat?: string;
  };
  /** The children of the tab bar. */
  tabs: MockNode[];
  appBanner?: MockNode;
  publicRoutes: MockRoutes;
  /** Matched before `publicRoutes`. They redirect to sign-in when signed out. */
  privateRoutes: MockRoutes;
  /** Pages without the site's header and tabs, besides `urls.signIn` and `urls.twoFactor`. */
  signInRoutes?: MockRoutes;
}
