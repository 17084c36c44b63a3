import {markVisible} from '../engine/nodes';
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
import {renderAppBanner, renderTab} from '../engine/parts';
import {type MockSite} from '../engine/site';

const FEED_SELECTOR = '[data-testid="mainFeed"]';

export const LINKEDIN: MockSite = {
  id: 'linkedin',
  name: 'LinkedIn',
  accentColor: '#0A66C2',
  domains: ['linkedin.com'],
  urls: {
    home: 'https://www.linkedin.com/feed/',
    signIn: 'https://www.linkedin.com/login',
    twoFactor: 'https://www.linkedin.com/checkpoint/challenge/',
    search: '/search/results/all/?keywords=:query',
    post: '/posts/:id',
    creator: '/company/:handle/',
    chat: '/messaging/thread/:id/',
  },
  tabs: [
    renderTab('Home', '/feed/'),
    markVisible(renderTab('Network', '/feed/network/')),
    markVisible(renderTab('Messaging', '/messaging/')),
    markVisible(renderTab('Notifications', '/notifications/')),
  ],
  appBanner: renderAppBanner('.upsell-bottom', 'linkedin://feed'),
  privateRoutes: {
    '/feed?shareActive=true': renderComposerPage,
    '/feed/network': page => renderFollowingPage(page, FEED_SELECTOR),
    '/search/results/all?keywords=:query': renderSearchPage,
    '/messaging': renderInboxPage,
    '/messaging/thread/:id': renderChatPage,
    '/notifications': renderNotificationsPage,
    '/in/me': renderCreatorPage,
  },
  publicRoutes: {
    '/': page => renderFeedPage(page, FEED_SELECTOR),
    '/feed': page => renderFeedPage(page, FEED_SELECTOR),
    '/posts/:id': renderPostPage,
    '/in/:handle': renderCreatorPage,
    '/company/:handle': renderCreatorPage,
  },
};
