// Entry point of the document-start script. `npm run generate` compiles it
// into pageCode.generated.ts, and buildPageScript binds PAGE_RULES.
import type {PageRules} from '../pageRules';
import {createPageGuard} from './pageGuard';
import {interceptNavigations} from './navigations';
import {observeMutations} from './mutations';

declare const PAGE_RULES: PageRules;

// Android can inject the script twice into one document.
const INSTALLED_FLAG = Symbol.for('errand');

if (window.top === window && !(INSTALLED_FLAG in document)) {
  Object.assign(document, {[INSTALLED_FLAG]: true});
  const guard = createPageGuard(PAGE_RULES);
  interceptNavigations(guard);
  observeMutations(guard.refresh);
  guard.refresh();
}
