import {RECOMMENDED_POSTS} from '../engine/content';
import {
  createLink,
  createNode,
  markBlocked,
  markVisible,
  type MockNode,
} from '../engine/nodes';
import {renderPager} from '../engine/pager';
import {
  extendPage,
  renderChatPage,
  renderComposerPage,
  renderCreatorPage,
  renderFeedPage,
  renderInboxPage,
  renderNotificationsPage,
  renderPostPage,
  renderSearchPage,
} from '../engine/pages';
import {renderRecommendedTiles, renderShelf, renderTab} from '../engine/parts';
import {type MockPage, type MockSite} from '../engine/site';

const TRENDS = renderShelf(
  '[data-testid="trend"]',
  'Trending now',
  renderRecommendedTiles('/i/trending/:id'),
);

const VIDEO_LINK = createLink(
  'a.mock-link',
  `/dailyclips/status/${RECOMMENDED_POSTS[0].id}/mediaViewer`,
  'Open the video',
);

function renderTimelinePage(page: MockPage): MockNode[] {
  return [
    createNode(
      '[data-testid="primaryColumn"]',
      ...renderFeedPage(page, 'section'),
    ),
  ];
}

function renderMediaViewerPage(page: MockPage): MockNode[] {
  const selector = '[data-testid="vss-scroll-view"]';
  return [markBlocked(renderPager(page, {selector}))];
}

export const X: MockSite = {
  id: 'x',
  name: 'X',
  accentColor: '#536471',
  domains: ['x.com', 'twitter.com'],
  urls: {
    home: 'https://x.com/home',
    signIn: 'https://x.com/i/flow/login',
    twoFactor: 'https://x.com/account/access',
    search: '/search?q=:query',
    post: '/i/web/status/:id',
    creator: '/:handle',
    chat: '/i/chat/:id',
  },
  tabs: [
    renderTab('Home', '/home'),
    renderTab('Explore', '/explore'),
    markVisible(renderTab('Notifications', '/notifications')),
    markVisible(renderTab('Chat', '/i/chat')),
  ],
  privateRoutes: {
    '/search?q=:query': extendPage(renderSearchPage, TRENDS),
    '/i/chat': renderInboxPage,
    '/i/chat/:id': renderChatPage,
    '/messages': renderInboxPage,
    '/notifications': renderNotificationsPage,
    '/compose/post': renderComposerPage,
    '/settings/profile': renderCreatorPage,
  },
  publicRoutes: {
    '/': renderTimelinePage,
    '/home': renderTimelinePage,
    '/explore': renderTimelinePage,
    '/i/trending/:id': renderTimelinePage,
    '/i/web/status/:id': extendPage(renderPostPage, VIDEO_LINK),
    '/:handle': renderCreatorPage,
    '/:handle/status/:id': extendPage(renderPostPage, VIDEO_LINK),
    '/:handle/status/:id/mediaViewer': renderMediaViewerPage,
  },
};
