import {createNode, markVisible, type MockNode} from '../engine/nodes';
import {
  renderChatPage,
  renderComposerPage,
  renderCreatorPage,
  renderFeedPage,
  renderInboxPage,
  renderNotificationsPage,
  renderPostPage,
  renderSearchPage,
  renderShortVideoPage,
} from '../engine/pages';
import {
  renderAppBanner,
  renderRecommendedTiles,
  renderShelf,
  renderTab,
} from '../engine/parts';
import {type MockPage, type MockSite} from '../engine/site';

function renderNotePage(page: MockPage): MockNode[] {
  const relatedNotes = renderShelf(
    '.recommend-box',
    'Related notes',
    renderRecommendedTiles('/explore/:id'),
  );
  return [
    createNode(
      '#new-note-view-container',
      ...renderPostPage(page),
      relatedNotes,
    ),
  ];
}

export const XIAOHONGSHU: MockSite = {
  id: 'xiaohongshu',
  name: 'Xiaohongshu',
  accentColor: '#E01433',
  domains: ['xiaohongshu.com', 'rednote.com'],
  urls: {
    home: 'https://www.xiaohongshu.com/explore',
    signIn: 'https://www.xiaohongshu.com/login',
    twoFactor: 'https://www.xiaohongshu.com/website-login/captcha',
    search: '/search_result?keyword=:query',
    post: '/explore/:id',
    creator: '/user/profile/:handle',
    chat: '/chat/:id',
  },
  tabs: [
    renderTab('Explore', '/explore'),
    renderTab('Video', '/red_video'),
    markVisible(renderTab('Messages', '/chat')),
    markVisible(renderTab('Notifications', '/notification')),
  ],
  appBanner: renderAppBanner('.launch-app-container', 'xhsdiscover://home'),
  privateRoutes: {
    '/search_result?keyword=:query': renderSearchPage,
    '/chat': renderInboxPage,
    '/chat/:id': renderChatPage,
    '/notification': renderNotificationsPage,
    '/publish/publish': renderComposerPage,
  },
  publicRoutes: {
    '/': page => renderFeedPage(page, '#exploreFeeds'),
    '/explore': page => renderFeedPage(page, '#exploreFeeds'),
    '/red_video': renderShortVideoPage,
    '/red_video/:id': renderShortVideoPage,
    '/explore/:id': renderNotePage,
    '/user/profile/:handle': renderCreatorPage,
  },
};
