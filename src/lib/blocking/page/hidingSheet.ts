import {findOpenShadowRoots, observeAttachShadow} from './shadowRoots';

export interface HidingSheet {
  setSelectors(selectors: string[]): void;
  /** Adopts the sheet again where the page removed it or the parser added a root. */
  reattach(): void;
}

/**
 * A constructed stylesheet applies before the document has an element, is
 * exempt from the site's Content Security Policy, and is shared by shadow roots.
 */
export function installHidingSheet(): HidingSheet {
  const sheet = new CSSStyleSheet();
  let appliedSelectors = '';
  let needsRootScan = true;

  function adoptSheet(root: DocumentOrShadowRoot): void {
    const sheets = root.adoptedStyleSheets;
    if (!sheets.includes(sheet)) {
      root.adoptedStyleSheets = [...sheets, sheet];
    }
  }

  observeAttachShadow(adoptSheet);
  // Component libraries assign their own list, which no MutationObserver reports.
  for (const {prototype} of [Document, ShadowRoot]) {
    const original = Object.getOwnPropertyDescriptor(
      prototype,
      'adoptedStyleSheets',
    );
    Object.defineProperty(prototype, 'adoptedStyleSheets', {
      set(this: DocumentOrShadowRoot, sheets: CSSStyleSheet[]) {
        original?.set?.call(this, sheets);
        adoptSheet(this);
      },
    });
  }

  return {
    setSelectors(selectors) {
      if (selectors.join() === appliedSelectors) {
        return;
      }
      appliedSelectors = selectors.join();
      sheet.replaceSync(
        ':not(*){display:none!important}'.repeat(selectors.length),
      );
      // The setter parses nothing but a selector and ignores an invalid one,
      // so a selector can neither add declarations nor affect another rule.
      selectors.forEach((selector, index) => {
        (sheet.cssRules[index] as CSSStyleRule).selectorText = selector;
      });
    },
    reattach() {
      adoptSheet(document);
      // Declarative shadow roots come from the parser, not from attachShadow.
      // They are searched for once per frame at most, until parsing ends.
      if (needsRootScan) {
        needsRootScan = false;
        requestAnimationFrame(() => {
          findOpenShadowRoots(document).forEach(adoptSheet);
          needsRootScan = document.readyState === 'loading';
        });
      }
    },
  };
}
