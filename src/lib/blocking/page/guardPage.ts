// Entry point of the document-start script. `npm run generate` compiles it
// into pageCode.generated.ts, and buildPageScript binds PAGE_RULES.
import type {PageRules} from '../pageRules';
import {captureEvents} from './events';
import {interceptNavigations} from './navigations';
import {createPageGuard} from './pageGuard';

declare const PAGE_RULES: PageRules;

// Android can inject the script twice into one document.
const INSTALLED_FLAG = Symbol.for('errand');

if (window.top === window && !(INSTALLED_FLAG in document)) {
  Object.assign(document, {[INSTALLED_FLAG]: true});
  const guard = createPageGuard(PAGE_RULES);
  interceptNavigations(guard);
  new MutationObserver(guard.refresh).observe(document, {
    childList: true,
    subtree: true,
  });
  // The parser can end inside a shadow root, which the observer does not see.
  captureEvents(['readystatechange'], guard.refresh);
  guard.refresh();
}
