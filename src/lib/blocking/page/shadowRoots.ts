/** Calls `listener` with each shadow root that a script attaches from now on. */
export function observeAttachShadow(
  listener: (root: ShadowRoot) => void,
): void {
  const original = Element.prototype.attachShadow;
  Element.prototype.attachShadow = function (options) {
    const root = original.call(this, options);
    listener(root);
    return root;
  };
}

/** Visits every element under `parent`, so it must not run on each frame of a loaded page. */
export function findOpenShadowRoots(parent: ParentNode): ShadowRoot[] {
  return Array.from(parent.querySelectorAll('*')).flatMap(({shadowRoot}) =>
    shadowRoot ? [shadowRoot, ...findOpenShadowRoots(shadowRoot)] : [],
  );
}
