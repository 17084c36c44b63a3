import {
  createLink,
  createNode,
  markHidden,
  markVisible,
  type MockNode,
} from '../engine/nodes';
import {
  renderCreatorPage,
  renderFeedPage,
  renderFollowingPage,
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

const SEARCH_URL = 'https://m.search.naver.com/search.naver';
const BLOG_ORIGIN = 'https://m.blog.naver.com';

function renderResultsPage(page: MockPage): MockNode[] {
  const query = encodeURIComponent(page.params.query ?? '');
  const renderSearchTab = (label: string, tabId: string): MockNode =>
    createLink(
      'a.mock-chip[role="tab"]',
      `?ssc=${tabId}&query=${query}`,
      label,
    );
  return [
    createNode(
      '.mock-chips[role="tablist"]',
      markVisible(renderSearchTab('All', 'tab.m.all')),
      markVisible(renderSearchTab('Blog', 'tab.m_blog.all')),
      markHidden(renderSearchTab('Clip', 'tab.m_clip.all')),
    ),
    ...renderSearchPage(page),
    renderShelf(
      '[data-block-id="clip/list"]',
      'Clips',
      renderRecommendedTiles('https://m.naver.com/shorts/?seedMediaId=:id'),
    ),
  ];
}

export const NAVER: MockSite = {
  id: 'naver',
  name: 'NAVER',
  accentColor: '#02863D',
  domains: ['naver.com'],
  urls: {
    home: 'https://m.naver.com/',
    signIn: 'https://nid.naver.com/nidlogin.login',
    twoFactor: 'https://nid.naver.com/login/ext/deviceConfirm',
    search: `${SEARCH_URL}?query=:query`,
    post: `${BLOG_ORIGIN}/PostView.naver?blogId=openlectures&logNo=:id`,
    creator: `${BLOG_ORIGIN}/:handle`,
  },
  tabs: [
    renderTab('Home', 'https://m.naver.com/'),
    markVisible(renderTab('Neighbors', `${BLOG_ORIGIN}/FeedList.naver`)),
    markVisible(renderTab('Notes', 'https://m.note.naver.com/')),
    markVisible(renderTab('Alerts', 'https://m.notify.naver.com/')),
  ],
  appBanner: renderAppBanner('.app_banner', 'naversearchapp://default'),
  privateRoutes: {
    [`${BLOG_ORIGIN}/FeedList.naver`]: renderFollowingPage,
    [`${BLOG_ORIGIN}/MyBlog.naver`]: renderCreatorPage,
    'https://m.note.naver.com/': renderInboxPage,
    'https://m.notify.naver.com/': renderNotificationsPage,
  },
  publicRoutes: {
    'https://m.naver.com/': renderFeedPage,
    'https://m.naver.com/shorts': renderShortVideoPage,
    [`${SEARCH_URL}?ssc=tab.m_clip.all`]: renderShortVideoPage,
    [`${SEARCH_URL}?query=:query`]: renderResultsPage,
    [`${BLOG_ORIGIN}/Recommendation.naver`]: renderFeedPage,
    [`${BLOG_ORIGIN}/PostView.naver?logNo=:id`]: renderPostPage,
    [`${BLOG_ORIGIN}/:handle`]: renderCreatorPage,
  },
};
