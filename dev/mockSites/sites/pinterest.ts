import {
  getSearchResults,
  type MockPost,
  POSTS,
  RECOMMENDED_POSTS,
} from '../engine/content';
import {
  createNode,
  markHidden,
  markVisible,
  type MockNode,
} from '../engine/nodes';
import {
  renderComposerPage,
  renderCreatorHeader,
  renderFeedPage,
  renderNotificationsPage,
  renderPostPage,
  renderShortVideoPage,
} from '../engine/pages';
import {
  renderAppBanner,
  renderRecommendedTiles,
  renderSearchForm,
  renderShelf,
  renderTab,
  renderTile,
} from '../engine/parts';
import {type MockPage, type MockSite} from '../engine/site';

const PIN_SELECTOR = '[role="listitem"]';

function renderPinTile(post: MockPost): MockNode {
  return createNode(PIN_SELECTOR, renderTile(post, '/pin/:id/'));
}

function renderPinGrid(pins: MockNode[]): MockNode {
  return createNode('.mock-grid[role="list"]', ...pins);
}

function renderResultsPage(page: MockPage): MockNode[] {
  const pins = getSearchResults(page.params.query).map(renderPinTile);
  return [renderSearchForm(page), renderPinGrid(pins.map(markVisible))];
}

function renderBoardPage(page: MockPage): MockNode[] {
  return [
    renderCreatorHeader(page),
    renderPinGrid(POSTS.map(renderPinTile).map(markVisible)),
    renderShelf(
      '.moreIdeasOnBoard',
      'More ideas',
      renderRecommendedTiles('/pin/:id/'),
    ),
  ];
}

/** The opened pin is a list item, like the related pins below it. */
function renderPinPage(page: MockPage): MockNode[] {
  const openedPin = createNode(
    PIN_SELECTOR,
    ...renderPostPage(page),
    createNode(
      '.mock-chips[data-test-id="closeup-action-bar"]',
      createNode('.mock-chip', '214 saves'),
    ),
  );
  return [
    createNode('[role="list"]', markVisible(openedPin)),
    renderPinGrid(RECOMMENDED_POSTS.map(renderPinTile).map(markHidden)),
  ];
}

export const PINTEREST: MockSite = {
  id: 'pinterest',
  name: 'Pinterest',
  accentColor: '#E60023',
  domains: ['pinterest.com'],
  urls: {
    home: 'https://www.pinterest.com/',
    signIn: 'https://www.pinterest.com/login/',
    twoFactor: 'https://www.pinterest.com/login/code',
    search: '/search/pins/?q=:query',
    post: '/pin/:id/',
    creator: '/:handle/',
  },
  tabs: [
    renderTab('Home', '/'),
    renderTab('Ideas', '/ideas/'),
    markVisible(renderTab('Updates', '/notifications/')),
    markVisible(renderTab('Saved', '/me/')),
  ],
  appBanner: renderAppBanner(
    '[data-test-id="floating-app-upsell"]',
    'pinterest://feed',
  ),
  privateRoutes: {
    '/notifications': renderNotificationsPage,
    '/pin-creation-tool': renderComposerPage,
    '/me': renderBoardPage,
  },
  publicRoutes: {
    '/': renderFeedPage,
    '/ideas': renderFeedPage,
    '/videos': renderShortVideoPage,
    '/search': page => renderFeedPage(page, '[data-test-id="default-tab"]'),
    '/search/pins?q=:query': renderResultsPage,
    '/pin/:id': renderPinPage,
    '/:handle': renderBoardPage,
    '/:handle/:board': renderBoardPage,
  },
};
