/** What an event handler can do to the page. */
export interface PageActions {
  /** Uses the History API for a same-origin URL and loads a document otherwise. */
  navigate(url: string): void;
  /** Changes the address without rendering. */
  replaceUrl(url: string): void;
  /** Appends `node` to the page without changing the address. */
  showOverlay(node: MockNode): void;
  signIn(account: string): Promise<void>;
}

export type NodeListener = (
  element: HTMLElement,
  actions: PageActions,
  event: Event,
) => void;

/**
 * A description of an element. The preview runs the engine outside the page's
 * frame, so elements are created late, by the document that will hold them.
 */
export interface MockNode {
  selector: string;
  attributes: Record<string, string>;
  children: MockChild[];
  listeners: Record<string, NodeListener>;
  shadowChildren?: MockChild[];
}

export type MockChild = MockNode | string;

const SELECTOR_PART = /([.#])([\w-]+)|\[([\w-]+)(?:="([^"]*)")?\]/g;

/** `selector` is a compound CSS selector, such as `a.tab[role="tab"]`. Its default tag is `div`. */
export function createNode(
  selector: string,
  ...children: MockChild[]
): MockNode {
  return {selector, attributes: {}, children, listeners: {}};
}

export function addAttributes(
  node: MockNode,
  attributes: MockNode['attributes'],
): MockNode {
  return {...node, attributes: {...node.attributes, ...attributes}};
}

export function addListeners(
  node: MockNode,
  listeners: MockNode['listeners'],
): MockNode {
  return {...node, listeners: {...node.listeners, ...listeners}};
}

export function createLink(
  selector: string,
  href: string,
  ...children: MockChild[]
): MockNode {
  return addAttributes(createNode(selector, ...children), {href});
}

/** Tells tests that the built-in rules must hide `node`. */
export function markHidden(node: MockNode): MockNode {
  return addAttributes(node, {'data-mock-expect': 'hidden'});
}

/** Tells tests that the built-in rules must leave `node` visible. */
export function markVisible(node: MockNode): MockNode {
  return addAttributes(node, {'data-mock-expect': 'visible'});
}

/** Tells tests that `node` is the content of a blocked route. */
export function markBlocked(node: MockNode): MockNode {
  return addAttributes(node, {'data-mock-expect': 'blocked'});
}

export function buildElement(
  node: MockNode,
  document: Document,
  actions: PageActions,
): HTMLElement {
  const tagName = /^[\w-]+/.exec(node.selector)?.[0] ?? 'div';
  const element = document.createElement(tagName);
  const buildChild = (child: MockChild): HTMLElement | string =>
    typeof child === 'string' ? child : buildElement(child, document, actions);

  for (const match of node.selector.matchAll(SELECTOR_PART)) {
    const [, prefix, identifier = '', attribute = '', value = ''] = match;
    if (prefix === '.') {
      element.classList.add(identifier);
    } else if (prefix === '#') {
      element.id = identifier;
    } else {
      element.setAttribute(attribute, value);
    }
  }
  for (const [name, value] of Object.entries(node.attributes)) {
    element.setAttribute(name, value);
  }
  for (const [type, listener] of Object.entries(node.listeners)) {
    // Capturing also receives the media events of descendants, which do not bubble.
    element.addEventListener(type, event => listener(element, actions, event), {
      capture: true,
    });
  }
  element.append(...node.children.map(buildChild));
  if (node.shadowChildren) {
    const shadowRoot = element.attachShadow({mode: 'open'});
    shadowRoot.append(...node.shadowChildren.map(buildChild));
  }
  return element;
}
