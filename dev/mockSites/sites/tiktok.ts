import {getSearchResults, type MockPost, POSTS} from '../engine/content';
import {
  createNode,
  markHidden,
  markVisible,
  type MockNode,
} from '../engine/nodes';
import {renderPager} from '../engine/pager';
import {
  renderComposerPage,
  renderCreatorHeader,
  renderFeedPage,
  renderInboxPage,
  renderNotificationsPage,
  renderShortVideoPage,
} from '../engine/pages';
import {
  addClickNavigation,
  renderAppBanner,
  renderCreatorLink,
  renderImage,
  renderRecommendedTiles,
  renderSearchForm,
  renderShelf,
  renderTab,
} from '../engine/parts';
import {type MockPage, type MockSite} from '../engine/site';

const APP_URL = 'snssdk1233://feed';

/** As on the real site, a tile is not a link: it navigates to an app scheme. */
function renderVideoTiles(posts: readonly MockPost[]): MockNode {
  const tiles = posts.map(post =>
    addClickNavigation(
      createNode(
        'button.mock-tile',
        renderImage('', post.id),
        createNode('span', post.title),
      ),
      `snssdk1233://aweme/detail/${post.id}`,
    ),
  );
  return createNode('.mock-grid', ...tiles.map(markVisible));
}

function renderResultsPage(page: MockPage): MockNode[] {
  return [
    renderSearchForm(page),
    markVisible(renderCreatorLink(page, POSTS[0].handle)),
    renderVideoTiles(getSearchResults(page.params.query)),
  ];
}

function renderProfilePage(page: MockPage): MockNode[] {
  return [renderCreatorHeader(page), renderVideoTiles(POSTS)];
}

function renderVideoPage(page: MockPage): MockNode[] {
  const pager = renderPager(page, {
    selector: '.css-1x2y3z-DivSwiperContainer',
    getSlideSelector: index =>
      `[data-e2e="video-slide-${index === 0 ? 'active' : index}"]`,
  });
  return [
    markVisible(pager),
    renderShelf(
      '[data-e2e="recommend-list"]',
      'You may like',
      renderRecommendedTiles('/@dailyclips/video/:id'),
    ),
  ];
}

export const TIKTOK: MockSite = {
  id: 'tiktok',
  name: 'TikTok',
  accentColor: '#D91A45',
  domains: ['tiktok.com'],
  urls: {
    home: 'https://www.tiktok.com/foryou',
    signIn: 'https://www.tiktok.com/login',
    twoFactor: 'https://www.tiktok.com/login/phone-or-email',
    search: '/search?q=:query',
    post: '/@/video/:id',
    creator: '/@:handle',
  },
  tabs: [
    markHidden(renderTab('Home', '/foryou', 'a[data-e2e="home-icon"]')),
    markHidden(
      renderTab('Discover', '/discover', 'a[data-e2e="discover-icon"]'),
    ),
    markVisible(renderTab('Inbox', '/inbox')),
    markVisible(renderTab('Profile', '/profile')),
  ],
  appBanner: renderAppBanner('[data-e2e="top-banner-open"]', APP_URL),
  privateRoutes: {
    '/messages': renderInboxPage,
    '/inbox': renderNotificationsPage,
    '/profile': renderProfilePage,
    '/tiktokstudio/upload': renderComposerPage,
  },
  publicRoutes: {
    '/': renderShortVideoPage,
    '/foryou': renderShortVideoPage,
    '/following': renderShortVideoPage,
    '/discover': renderFeedPage,
    '/search?q=:query': renderResultsPage,
    '/search/user?q=:query': renderResultsPage,
    '/@:handle': renderProfilePage,
    '/@:handle/video/:id': renderVideoPage,
    '/@/video/:id': renderVideoPage,
  },
};
