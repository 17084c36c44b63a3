import {getSearchResults, POSTS, RECOMMENDED_POSTS} from '../engine/content';
import {
  addListeners,
  createLink,
  createNode,
  markBlocked,
  markHidden,
  markVisible,
  type MockNode,
} from '../engine/nodes';
import {renderPager} from '../engine/pager';
import {
  extendPage,
  getHandle,
  renderChatPage,
  renderCreatorHeader,
  renderFeedPage,
  renderFollowingPage,
  renderInboxPage,
  renderNotificationsPage,
  renderPostPage,
  renderShortVideoPage,
} from '../engine/pages';
import {
  renderAppBanner,
  renderCreatorLink,
  renderImage,
  renderRecommendedTiles,
  renderSearchForm,
  renderShelf,
  renderTab,
  renderTile,
} from '../engine/parts';
import type {MockPage, MockSite} from '../engine/site';

const REEL = {...RECOMMENDED_POSTS[0], title: 'Reel: wait for the ending'};

const SUGGESTED_ACCOUNTS = renderShelf(
  '',
  'Suggested for you',
  createNode('', createLink('a.mock-link', '/explore/people/', 'See all')),
);

const PHOTO_WITH_MUSIC = markVisible(
  createNode(
    'article.mock-block',
    createLink('a.mock-link', '/reels/audio/7301/', 'Original audio'),
    createLink(
      'a[aria-label="Photo with music"]',
      '/p/7301/',
      renderImage('.mock-photo', '7301'),
    ),
  ),
);

function renderExplorePage(page: MockPage): MockNode[] {
  return [
    createNode('nav', renderSearchForm(page)),
    markBlocked(renderRecommendedTiles('/p/:id/')),
  ];
}

function renderResultsPage(page: MockPage): MockNode[] {
  const results = getSearchResults(page.params.query);
  return [
    createNode('nav', renderSearchForm(page)),
    markVisible(renderCreatorLink(page, 'freelancer')),
    createNode(
      '.mock-grid',
      ...results.map(post => markVisible(renderTile(post, '/p/:id/'))),
      renderTile(REEL, '/reel/:id/'),
    ),
  ];
}

function renderProfilePage(page: MockPage): MockNode[] {
  const path = `/${getHandle(page)}/`;
  return [
    renderCreatorHeader(page),
    createNode(
      '.mock-chips',
      markVisible(createLink('a.mock-chip', path, 'Posts')),
      markHidden(createLink('a.mock-chip', `${path}reels/`, 'Reels')),
    ),
    createNode(
      '.mock-grid',
      ...POSTS.map(post => markVisible(renderTile(post, `${path}p/:id/`))),
      markHidden(renderTile(REEL, `${path}reel/:id/`)),
    ),
  ];
}

/** The reel opens in a viewer while the address stays that of the chat. */
function renderChatWithReelPage(page: MockPage): MockNode[] {
  const closeButton = addListeners(
    createNode('button.mock-chip', 'Close reel'),
    {
      click: button => button.parentElement?.remove(),
    },
  );
  const viewer = createNode('.mock-viewer', renderPager(page), closeButton);
  const reelButton = addListeners(
    createNode(
      'button.mock-tile',
      renderImage('', REEL.id),
      createNode('span', 'Play reel'),
    ),
    {click: (_button, actions) => actions.showOverlay(viewer)},
  );
  return renderChatPage(
    page,
    createNode('.mock-grid', markVisible(reelButton)),
    markVisible(
      createLink('a.mock-link', `/reel/${REEL.id}/`, 'Link to a reel'),
    ),
  );
}

export const INSTAGRAM: MockSite = {
  id: 'instagram',
  name: 'Instagram',
  accentColor: '#C72372',
  domains: ['instagram.com'],
  urls: {
    home: 'https://www.instagram.com/',
    signIn: 'https://www.instagram.com/accounts/login/',
    twoFactor: 'https://www.instagram.com/accounts/two_factor',
    search: '/explore/search/keyword/?q=:query',
    post: '/p/:id/',
    creator: '/:handle/',
    chat: '/direct/t/:id/',
  },
  tabs: [
    renderTab('Home', '/'),
    markHidden(renderTab('Explore', '/explore/')),
    markHidden(renderTab('Reels', '/reels/')),
    markVisible(renderTab('Messages', '/direct/inbox/')),
    markVisible(renderTab('Activity', '/notifications/')),
  ],
  appBanner: renderAppBanner('._acc8._abpk', 'instagram://mainfeed'),
  privateRoutes: {
    '/?variant=following': extendPage(
      renderFollowingPage,
      PHOTO_WITH_MUSIC,
      SUGGESTED_ACCOUNTS,
    ),
    '/direct/inbox': renderInboxPage,
    '/direct/t/:id': renderChatWithReelPage,
    '/notifications': extendPage(renderNotificationsPage, SUGGESTED_ACCOUNTS),
    '/accounts/activity': renderNotificationsPage,
  },
  publicRoutes: {
    '/': renderFeedPage,
    '/explore': renderExplorePage,
    '/explore/people': renderFeedPage,
    '/explore/search': page => [createNode('nav', renderSearchForm(page))],
    '/explore/search/keyword?q=:query': renderResultsPage,
    '/reels': renderShortVideoPage,
    '/reels/:id': renderShortVideoPage,
    '/reels/audio/:id': renderShortVideoPage,
    '/reel/:id': page => [
      markBlocked(renderPager(page, {urlTemplate: '/reel/:id/'})),
    ],
    '/p/:id': renderPostPage,
    '/:handle': renderProfilePage,
    '/:handle/p/:id': renderPostPage,
    '/:handle/reels': renderShortVideoPage,
    '/:handle/reel/:id': renderShortVideoPage,
  },
};
