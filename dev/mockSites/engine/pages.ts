import {getPost, getSearchResults, POSTS, RECOMMENDED_POSTS} from './content';
import {
  createLink,
  createNode,
  markBlocked,
  markVisible,
  type MockNode,
} from './nodes';
import {renderPager} from './pager';
import {
  renderField,
  renderPost,
  renderPosts,
  renderRow,
  renderSearchForm,
} from './parts';
import type {MockPage, PageRenderer} from './site';
import {fillUrlTemplate} from './urlTemplates';

/** Returns a renderer that adds a platform's own markup to a shared page. */
export function extendPage(
  renderPage: PageRenderer,
  ...nodes: MockNode[]
): PageRenderer {
  return page => [...renderPage(page), ...nodes];
}

export function renderFeedPage(page: MockPage, selector = ''): MockNode[] {
  const feed = createNode(
    `${selector}.mock-block`,
    createNode('h1', 'Recommended for you'),
    ...RECOMMENDED_POSTS.map(post => renderPost(page, post)),
  );
  return [markBlocked(feed)];
}

export function renderShortVideoPage(page: MockPage): MockNode[] {
  return [markBlocked(renderPager(page))];
}

export function renderSearchPage(page: MockPage): MockNode[] {
  const results = getSearchResults(page.params.query);
  return [renderSearchForm(page), ...renderPosts(page, results)];
}

export function renderFollowingPage(page: MockPage, selector = ''): MockNode[] {
  return [
    createNode('h1', 'Following'),
    createNode(`${selector}.mock-block`, ...renderPosts(page, POSTS)),
  ];
}

export function renderPostPage(page: MockPage): MockNode[] {
  return [
    ...renderPosts(page, [getPost(page.params.id)]),
    createLink('a.mock-link', 'https://example.com/notes', 'example.com/notes'),
  ];
}

/** The creator in the URL, or else the signed-in account. */
export function getHandle({params, account}: MockPage): string {
  return params.handle ?? account ?? POSTS[0].handle;
}

export function renderCreatorHeader(page: MockPage): MockNode {
  const row = renderRow(getHandle(page), '128 posts · 12.4K followers');
  return markVisible(createNode('.mock-creator', row));
}

export function renderCreatorPage(page: MockPage, selector = ''): MockNode[] {
  const posts = POSTS.map(post => ({...post, handle: getHandle(page)}));
  return [
    renderCreatorHeader(page),
    createNode(`${selector}.mock-block`, ...renderPosts(page, posts)),
  ];
}

export function renderInboxPage({site, url}: MockPage): MockNode[] {
  const chatLinks = POSTS.map(({id, handle}) =>
    createLink(
      'a',
      site.urls.chat ? fillUrlTemplate(site.urls.chat, id) : url.href,
      renderRow(handle, 'Are we still on for Saturday?'),
    ),
  );
  return [createNode('h1', 'Messages'), ...chatLinks.map(markVisible)];
}

export function renderChatPage(
  page: MockPage,
  ...attachments: MockNode[]
): MockNode[] {
  return [
    renderRow(getPost(page.params.id).handle, 'Active today'),
    markVisible(createNode('p.mock-message', 'Are we still on for Saturday?')),
    ...attachments,
    createNode('.mock-fields', markVisible(renderField('Message', 'input'))),
  ];
}

export function renderNotificationsPage(): MockNode[] {
  return [
    createNode('h1', 'Notifications'),
    ...POSTS.map(({handle}) =>
      markVisible(renderRow(handle, 'Liked your post')),
    ),
  ];
}

export function renderComposerPage(): MockNode[] {
  const field = renderField('Write a post', 'textarea[rows="6"]');
  return [
    createNode('h1', 'New post'),
    createNode('.mock-fields', markVisible(field)),
  ];
}

export function renderNotFoundPage({url}: MockPage): MockNode[] {
  return [
    createNode('h1', 'Not part of this mock'),
    createNode('p', `The mock site has no page at ${url.href}`),
  ];
}
