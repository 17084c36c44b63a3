import {createLink, markHidden, markVisible} from '../engine/nodes';
import {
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
import {renderTab} from '../engine/parts';
import {type MockSite} from '../engine/site';

const FEED_SELECTOR = '[role="region"][aria-label="Column body"]';

export const THREADS: MockSite = {
  id: 'threads',
  name: 'Threads',
  accentColor: '#55585E',
  domains: ['threads.com', 'threads.net'],
  urls: {
    home: 'https://www.threads.com/',
    signIn: 'https://www.threads.com/login',
    twoFactor: 'https://www.instagram.com/accounts/two_factor',
    search: '/search?q=:query',
    post: '/t/:id',
    creator: '/@:handle',
    chat: '/messages/t/:id',
  },
  tabs: [
    renderTab('Home', '/'),
    markVisible(renderTab('Following', '/following')),
    markVisible(renderTab('Messages', '/messages/')),
    markVisible(renderTab('Activity', '/activity')),
  ],
  // The banner has no marker of its own, only its link.
  appBanner: markHidden(
    createLink(
      'a.mock-banner',
      'intent://feed#Intent;scheme=barcelona;end',
      'Open app',
    ),
  ),
  privateRoutes: {
    '/following': page => renderFollowingPage(page, FEED_SELECTOR),
    '/messages': renderInboxPage,
    '/messages/t/:id': renderChatPage,
    '/activity': renderNotificationsPage,
    '/intent/post': renderComposerPage,
  },
  publicRoutes: {
    '/': page => renderFeedPage(page, FEED_SELECTOR),
    '/for_you': page => renderFeedPage(page, FEED_SELECTOR),
    '/search?q=:query': renderSearchPage,
    '/t/:id': renderPostPage,
    '/@:handle': renderCreatorPage,
    '/@:handle/post/:id': renderPostPage,
  },
};
