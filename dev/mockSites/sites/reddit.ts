import {RECOMMENDED_POSTS} from '../engine/content';
import {
  createLink,
  createNode,
  markHidden,
  markVisible,
  type MockNode,
} from '../engine/nodes';
import {
  extendPage,
  renderChatPage,
  renderComposerPage,
  renderCreatorPage,
  renderFeedPage,
  renderFollowingPage,
  renderInboxPage,
  renderNotificationsPage,
  renderPostPage,
  renderSearchPage,
} from '../engine/pages';
import {
  renderPost,
  renderRecommendedTiles,
  renderShelf,
  renderTab,
} from '../engine/parts';
import {type MockPage, type MockSite} from '../engine/site';

/** Document stylesheets do not reach these links, the mock's own included. */
const SIDEBAR: MockNode = {
  ...createNode('left-nav-top-section.mock-chips'),
  shadowChildren: [
    createNode('style', 'a {color: inherit}'),
    markHidden(createLink('a#popular-posts', '/r/popular/', 'Popular')),
    markHidden(createLink('a#news-posts', '/news/', 'News')),
    markHidden(createLink('a#explore-communities', '/explore/', 'Explore')),
    markVisible(createLink('a', '/r/allotments/', 'r/allotments')),
  ],
};

const RELATED_POSTS = renderShelf(
  'pdp-right-rail',
  'Related posts',
  renderRecommendedTiles('/comments/:id'),
);

/** The real wall locks scrolling, so hiding it would leave no way to dismiss it. */
const APP_WALL = markVisible(
  createNode(
    '.configured-xpromo.mock-banner',
    'This post is better in the app',
  ),
);

function renderRankedFeedPage(page: MockPage): MockNode[] {
  return renderFeedPage(page, 'shreddit-feed');
}

function renderCommunityPage(page: MockPage): MockNode[] {
  return renderCreatorPage(page, 'shreddit-feed');
}

function renderFollowedFeedPage(page: MockPage): MockNode[] {
  const selector = 'shreddit-post[recommendation-source="popular"]';
  return [
    SIDEBAR,
    ...renderFollowingPage(page, 'shreddit-feed'),
    markHidden(renderPost(page, RECOMMENDED_POSTS[0], selector)),
  ];
}

export const REDDIT: MockSite = {
  id: 'reddit',
  name: 'Reddit',
  accentColor: '#D93900',
  domains: ['reddit.com'],
  urls: {
    home: 'https://www.reddit.com/',
    signIn: 'https://www.reddit.com/login/',
    twoFactor: 'https://www.reddit.com/login/code',
    search: '/search/?q=:query',
    post: '/comments/:id',
    creator: '/r/:handle/',
    chat: '/chat/room/:id',
  },
  tabs: [
    renderTab('Home', '/'),
    markVisible(renderTab('Following', '/?feed=following')),
    markVisible(renderTab('Chat', '/chat')),
    markVisible(renderTab('Inbox', '/notifications')),
  ],
  appBanner: markHidden(
    createLink('a.mock-banner', 'https://reddit.app.link/', 'Open app'),
  ),
  privateRoutes: {
    '/?feed=following': renderFollowedFeedPage,
    '/chat': renderInboxPage,
    '/chat/room/:id': renderChatPage,
    '/notifications': renderNotificationsPage,
    '/submit': renderComposerPage,
    '/user/me': renderCommunityPage,
  },
  publicRoutes: {
    '/': renderRankedFeedPage,
    '/news': renderRankedFeedPage,
    '/explore': renderRankedFeedPage,
    '/r/popular': renderRankedFeedPage,
    '/r/all': renderRankedFeedPage,
    '/search?q=:query': page => [SIDEBAR, ...renderSearchPage(page)],
    '/comments/:id': extendPage(renderPostPage, RELATED_POSTS, APP_WALL),
    '/r/:handle': renderCommunityPage,
    '/user/:handle': renderCommunityPage,
  },
};
