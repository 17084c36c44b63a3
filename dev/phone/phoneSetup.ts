import type {CollectionValues} from '../../src/lib/store/collections';
import type {PhoneSettings} from './phoneSettings';

/** The sessionStorage key of a PhoneSetup that replaces all state at the next launch. */
export const SETUP_KEY = 'preview.setup';

export interface PhoneSetup {
  /** Epoch milliseconds from which the clock runs. */
  nowMs?: number;
  settings?: Partial<PhoneSettings>;
  /** A signed-in profile is also signed in to its mock site, as its lowercase label. */
  data?: Partial<CollectionValues>;
  /** Raw text by storage key. Overrides `data`. */
  storageItems?: Record<string, string>;
}
