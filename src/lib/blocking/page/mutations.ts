/**
 * Calls `onChange` before the next paint after the document changed: at most
 * once per frame, and never while the page is idle.
 */
export function observeMutations(onChange: () => void): void {
  const observer = new MutationObserver(() => {
    // While disconnected, the browser allocates no mutation records.
    observer.disconnect();
    requestAnimationFrame(() => {
      startObserver();
      onChange();
    });
  });

  function startObserver(): void {
    observer.observe(document, {childList: true, subtree: true});
  }

  startObserver();
}
