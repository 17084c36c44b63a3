import {SITE_PARAMETER} from './engine/signInPages';
import type {MockSite} from './engine/site';
import {FACEBOOK} from './sites/facebook';
import {INSTAGRAM} from './sites/instagram';
import {LINKEDIN} from './sites/linkedin';
import {NAVER} from './sites/naver';
import {PINTEREST} from './sites/pinterest';
import {REDDIT} from './sites/reddit';
import {SNAPCHAT} from './sites/snapchat';
import {THREADS} from './sites/threads';
import {TIKTOK} from './sites/tiktok';
import {X} from './sites/x';
import {XIAOHONGSHU} from './sites/xiaohongshu';
import {YOUTUBE} from './sites/youtube';

export const MOCK_SITES = [
  INSTAGRAM,
  YOUTUBE,
  TIKTOK,
  THREADS,
  FACEBOOK,
  XIAOHONGSHU,
  REDDIT,
  X,
  PINTEREST,
  NAVER,
  SNAPCHAT,
  LINKEDIN,
];

export function findMockSite(url: URL): MockSite | undefined {
  const siteId = url.searchParams.get(SITE_PARAMETER);
  return MOCK_SITES.find(site =>
    siteId === null
      ? site.domains.some(domain => `.${url.hostname}`.endsWith(`.${domain}`))
      : site.id === siteId,
  );
}
