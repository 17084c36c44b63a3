import {RECOMMENDED_POSTS} from '../engine/content';
import {createNode, markHidden, markVisible} from '../engine/nodes';
import {
  extendPage,
  renderChatPage,
  renderCreatorPage,
  renderFeedPage,
  renderInboxPage,
  renderPostPage,
  renderSearchPage,
  renderShortVideoPage,
} from '../engine/pages';
import {renderAppBanner, renderTab, renderTile} from '../engine/parts';
import {type MockSite} from '../engine/site';

const ORIGIN = 'https://www.snapchat.com';

const SPOTLIGHT_RESULTS = [
  markHidden(
    createNode('h2[data-testid="explore-spotlight-title"]', 'Spotlight'),
  ),
  createNode(
    '.mock-grid',
    ...RECOMMENDED_POSTS.map(post =>
      markHidden(
        renderTile(post, '/spotlight/:id', 'a[data-testid="spotlight-tile"]'),
      ),
    ),
  ),
];

export const SNAPCHAT: MockSite = {
  id: 'snapchat',
  name: 'Snapchat',
  accentColor: '#7A7300',
  domains: ['snapchat.com'],
  urls: {
    home: `${ORIGIN}/`,
    signIn: 'https://accounts.snapchat.com/v2/login',
    twoFactor: 'https://accounts.snapchat.com/accounts/challenge',
    search: '/explore/:query',
    post: '/@openlectures/highlight/:id',
    creator: '/@:handle',
    chat: '/web/:id',
  },
  tabs: [
    renderTab('Stories', `${ORIGIN}/discover`),
    markHidden(renderTab('Spotlight', `${ORIGIN}/spotlight`)),
    markVisible(renderTab('Chat', `${ORIGIN}/web`)),
  ],
  appBanner: renderAppBanner('.Footer_baseMobile__a1b2c', 'snapchat://camera'),
  privateRoutes: {
    'https://accounts.snapchat.com/': renderCreatorPage,
    '/web': renderInboxPage,
    '/web/:id': renderChatPage,
  },
  publicRoutes: {
    '/': renderFeedPage,
    '/discover': renderFeedPage,
    '/spotlight': renderShortVideoPage,
    '/spotlight/:id': renderShortVideoPage,
    '/explore/:query': extendPage(renderSearchPage, ...SPOTLIGHT_RESULTS),
    '/explore/:query/profiles': renderSearchPage,
    '/@:handle': renderCreatorPage,
    '/@:handle/highlight/:id': renderPostPage,
  },
};
