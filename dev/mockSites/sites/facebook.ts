import {RECOMMENDED_POSTS} from '../engine/content';
import {
  createNode,
  markBlocked,
  markHidden,
  markVisible,
  type MockChild,
  type MockNode,
} from '../engine/nodes';
import {renderPager} from '../engine/pager';
import {
  extendPage,
  renderChatPage,
  renderCreatorPage,
  renderFeedPage,
  renderInboxPage,
  renderNotificationsPage,
  renderPostPage,
  renderSearchPage,
  renderShortVideoPage,
} from '../engine/pages';
import {addClickNavigation, renderAppBanner, renderRow} from '../engine/parts';
import {type MockSite} from '../engine/site';

const FEED_SELECTOR = '[data-type="vscroller"]';

/** Facebook's tabs are not links. */
function renderButtonTab(url: string, ...children: MockChild[]): MockNode {
  return addClickNavigation(
    createNode('.mock-tab[role="tab"]', ...children),
    url,
  );
}

const REELS_TAB = renderButtonTab(
  '/reel/?s=tab',
  'Reels',
  createNode('span[data-hidden-ref-key="reels.jewel.hidden"]'),
);

const REEL_CARD = addClickNavigation(
  createNode(
    '[role="button"][aria-label="View reel"]',
    renderRow('Reel', RECOMMENDED_POSTS[0].title),
  ),
  `/reel/${RECOMMENDED_POSTS[0].id}`,
);

export const FACEBOOK: MockSite = {
  id: 'facebook',
  name: 'Facebook',
  accentColor: '#0866FF',
  domains: ['facebook.com'],
  urls: {
    home: 'https://m.facebook.com/',
    signIn: 'https://m.facebook.com/login/',
    twoFactor: 'https://m.facebook.com/two_step_verification/',
    search: '/search/top/?q=:query',
    post: '/story.php?story_fbid=:id',
    creator: '/:handle',
    chat: '/messages/t/:id',
  },
  tabs: [
    renderButtonTab('/', 'Home'),
    markHidden(REELS_TAB),
    markVisible(renderButtonTab('/messages/', 'Messages')),
    markVisible(renderButtonTab('/notifications.php', 'Notifications')),
  ],
  appBanner: renderAppBanner('.fixed-container.bottom', 'fb://feed'),
  privateRoutes: {
    '/messages': renderInboxPage,
    '/messages/t/:id': page => renderChatPage(page, REEL_CARD),
    '/notifications': renderNotificationsPage,
    '/notifications.php': renderNotificationsPage,
    '/me': renderCreatorPage,
  },
  publicRoutes: {
    '/': page => renderFeedPage(page, FEED_SELECTOR),
    '/home.php': page => renderFeedPage(page, FEED_SELECTOR),
    '/reel': renderShortVideoPage,
    '/reel/:id': page => [
      markBlocked(renderPager(page, {urlTemplate: '/reel/:id'})),
    ],
    '/watch?v=:id': renderPostPage,
    '/watch': renderFeedPage,
    '/search/top?q=:query': extendPage(renderSearchPage, REEL_CARD),
    '/story.php?story_fbid=:id': renderPostPage,
    '/:handle': page => renderCreatorPage(page, FEED_SELECTOR),
    '/:handle/reels': renderShortVideoPage,
  },
};
