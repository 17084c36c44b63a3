import {type MockPost, RECOMMENDED_POSTS} from './content';
import {
  addAttributes,
  addListeners,
  createLink,
  createNode,
  markHidden,
  markVisible,
  type MockChild,
  type MockNode,
  type PageActions,
} from './nodes';
import type {MockPage} from './site';
import {fillUrlTemplate} from './urlTemplates';

/** A gradient in place of a photo. Equal seeds give equal colors. */
export function renderImage(selector: string, seed: string): MockNode {
  const codeSum = [...seed].reduce((sum, char) => sum + char.charCodeAt(0), 0);
  return addAttributes(createNode(`${selector}.mock-image`), {
    style: `--hue: ${(codeSum * 67) % 360}`,
  });
}

export function renderRow(title: string, subtitle: string): MockNode {
  return createNode(
    '.mock-row',
    renderImage('.mock-avatar', title),
    createNode('', createNode('b', title), createNode('small', subtitle)),
  );
}

export function renderCreatorLink(page: MockPage, handle: string): MockNode {
  const href = fillUrlTemplate(page.site.urls.creator, handle);
  return createLink('a', href, renderRow(handle, '2 hours ago'));
}

export function renderPost(
  page: MockPage,
  post: MockPost,
  selector = 'article',
): MockNode {
  return createNode(
    `${selector}.mock-block`,
    renderCreatorLink(page, post.handle),
    createLink(
      'a',
      fillUrlTemplate(page.site.urls.post, post.id),
      createNode('p', post.title),
      renderImage('.mock-photo', post.id),
    ),
  );
}

export function renderPosts(
  page: MockPage,
  posts: readonly MockPost[],
  selector?: string,
): MockNode[] {
  return posts.map(post => markVisible(renderPost(page, post, selector)));
}

export function renderTile(
  post: MockPost,
  urlTemplate: string,
  selector = 'a',
): MockNode {
  return createLink(
    `${selector}.mock-tile`,
    fillUrlTemplate(urlTemplate, post.id),
    renderImage('', post.id),
    createNode('span', post.title),
  );
}

/** A row of recommended tiles. Each is wrapped in `itemSelector`. */
export function renderRecommendedTiles(
  urlTemplate: string,
  itemSelector = '',
): MockNode {
  return createNode(
    '.mock-grid',
    ...RECOMMENDED_POSTS.map(post =>
      createNode(itemSelector, renderTile(post, urlTemplate)),
    ),
  );
}

/** A titled section that the built-in rules must hide. */
export function renderShelf(
  selector: string,
  title: string,
  ...children: MockChild[]
): MockNode {
  return markHidden(
    createNode(`${selector}.mock-block`, createNode('h2', title), ...children),
  );
}

export function renderTab(
  label: string,
  href: string,
  selector = 'a',
): MockNode {
  return createLink(`${selector}.mock-tab`, href, label);
}

/** Navigates from a click handler, as controls without an `href` do. */
export function addClickNavigation(node: MockNode, url: string): MockNode {
  return addListeners(node, {
    click: (_element, actions) => actions.navigate(url),
  });
}

export function renderAppBanner(selector: string, appUrl: string): MockNode {
  return markHidden(
    createNode(
      `${selector}.mock-banner`,
      'It’s better in the app',
      createLink('a.mock-button', appUrl, 'Open app'),
    ),
  );
}

export function renderField(label: string, selector: string): MockNode {
  return addAttributes(createNode(selector), {
    'aria-label': label,
    placeholder: label,
    autocomplete: 'off',
  });
}

export function renderForm(
  selector: string,
  children: MockNode[],
  onSubmit: (form: HTMLFormElement, actions: PageActions) => void,
): MockNode {
  return addListeners(createNode(selector, ...children), {
    submit: (form, actions, event) => {
      event.preventDefault();
      onSubmit(form as HTMLFormElement, actions);
    },
  });
}

export function getFieldValue(form: HTMLFormElement, name: string): string {
  return String(new FormData(form).get(name)).trim();
}

export function renderSearchForm({site, params}: MockPage): MockNode {
  const field = addAttributes(
    renderField(`Search ${site.name}`, 'input[type="search"][name="query"]'),
    {value: params.query ?? ''},
  );
  return markVisible(
    renderForm('form[role="search"]', [field], (form, actions) => {
      const query = getFieldValue(form, 'query');
      actions.navigate(fillUrlTemplate(site.urls.search, query));
    }),
  );
}

export function renderVideo(
  page: MockPage,
  length: 'long' | 'short',
  selector: string,
): MockNode {
  return addAttributes(createNode(`${selector}[playsinline]`), {
    src: `${page.mediaOrigin}/mock-media/${length}.webm`,
  });
}
