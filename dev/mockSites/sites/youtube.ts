import {
  getPost,
  getSearchResults,
  POSTS,
  RECOMMENDED_POSTS,
} from '../engine/content';
import {
  createLink,
  createNode,
  markHidden,
  markVisible,
  type MockNode,
} from '../engine/nodes';
import {
  getHandle,
  renderCreatorHeader,
  renderFeedPage,
  renderNotificationsPage,
  renderShortVideoPage,
} from '../engine/pages';
import {
  addClickNavigation,
  renderAppBanner,
  renderCreatorLink,
  renderSearchForm,
  renderShelf,
} from '../engine/parts';
import {type MockPage, type MockSite} from '../engine/site';
import {GOOGLE_SIGN_IN_ROUTES, GOOGLE_SIGN_IN_URLS} from './googleSignIn';
import {
  RECOMMENDED_POST,
  renderPlayer,
  renderShortsShelf,
  renderVideoCard,
  renderVideoList,
  SHORT_URL,
} from './youtubeParts';

function renderResultsPage(page: MockPage): MockNode[] {
  return [
    renderSearchForm(page),
    ...renderVideoList(
      getSearchResults(page.params.query),
      renderShortsShelf('grid-shelf-view-model'),
    ),
    markHidden(renderVideoCard(RECOMMENDED_POST, SHORT_URL)),
  ];
}

function renderSubscriptionsPage(): MockNode[] {
  return [
    createNode('h1', 'Subscriptions'),
    ...renderVideoList(POSTS, renderShortsShelf('ytm-rich-section-renderer')),
  ];
}

function renderChannelPage(page: MockPage): MockNode[] {
  const handle = getHandle(page);
  const tabs = ['Videos', 'Shorts'].map(title =>
    addClickNavigation(
      createNode(
        `yt-tab-shape.mock-chip[role="tab"][tab-title="${title}"]`,
        title,
      ),
      `/@${handle}/${title.toLowerCase()}`,
    ),
  );
  return [
    renderCreatorHeader(page),
    createNode('.mock-chips[role="tablist"]', ...tabs),
    ...renderVideoList(
      POSTS.map(post => ({...post, handle})),
      renderShortsShelf('ytm-reel-shelf-renderer'),
    ),
  ];
}

function renderWatchPage(page: MockPage): MockNode[] {
  const post = getPost(page.params.id);
  const description = createNode(
    '.mock-description',
    createNode('p', '48K views · Notes and extras:'),
    createLink('a.mock-link', SHORT_URL, 'Watch the Short'),
    createLink('a.mock-link', 'https://example.com/notes', 'Lecture notes'),
    createLink(
      'a.mock-link',
      `https://www.instagram.com/${post.handle}/`,
      'Follow on Instagram',
    ),
  );
  return [
    renderPlayer(page),
    createNode('h1', post.title),
    renderCreatorLink(page, post.handle),
    renderAppBanner(
      'ytm-watch-metadata-app-promo-renderer',
      `vnd.youtube://${post.id}`,
    ),
    markVisible(description),
    renderShelf(
      'ytm-item-section-renderer[section-identifier="related-items"]',
      'Related videos',
      ...RECOMMENDED_POSTS.map(relatedPost => renderVideoCard(relatedPost)),
    ),
  ];
}

function renderPivotTab(
  label: string,
  className: string,
  url: string,
): MockNode {
  const tab = createNode(`.mock-tab.${className}[role="tab"]`, label);
  return createNode(
    'ytm-pivot-bar-item-renderer',
    addClickNavigation(tab, url),
  );
}

export const YOUTUBE: MockSite = {
  id: 'youtube',
  name: 'YouTube',
  accentColor: '#D9001B',
  domains: ['youtube.com', 'youtu.be', 'accounts.google.com'],
  urls: {
    ...GOOGLE_SIGN_IN_URLS,
    home: 'https://m.youtube.com/',
    search: '/results?search_query=:query',
    post: '/watch?v=:id',
    creator: '/@:handle',
  },
  tabs: [
    markHidden(renderPivotTab('Home', 'pivot-w2w', '/')),
    markHidden(renderPivotTab('Shorts', 'pivot-shorts', '/shorts')),
    markVisible(
      renderPivotTab('Subscriptions', 'pivot-subs', '/feed/subscriptions'),
    ),
    markVisible(renderPivotTab('You', 'pivot-you', '/feed/you')),
  ],
  signInRoutes: GOOGLE_SIGN_IN_ROUTES,
  privateRoutes: {
    '/feed/subscriptions': renderSubscriptionsPage,
    '/feed/notifications': renderNotificationsPage,
    '/feed/library': renderChannelPage,
    '/feed/you': renderChannelPage,
  },
  publicRoutes: {
    'https://youtu.be/:id': renderWatchPage,
    '/': page =>
      renderFeedPage(page, '.tab-content[tab-identifier="FEwhat_to_watch"]'),
    '/feed/trending': renderFeedPage,
    '/shorts': renderShortVideoPage,
    '/shorts/:id': renderShortVideoPage,
    '/@:handle/shorts': renderShortVideoPage,
    '/results?search_query=:query': renderResultsPage,
    '/watch?v=:id': renderWatchPage,
    '/@:handle': renderChannelPage,
    '/@:handle/videos': renderChannelPage,
  },
};
