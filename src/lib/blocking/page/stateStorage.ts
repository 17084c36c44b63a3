import type {NavigationState} from '../decisions';

// sessionStorage carries the state to the next document of the origin, and
// ends with the web view. Access throws in a sandboxed document or when full.
const STORAGE_KEY = 'errand';

export function loadState(fallback: NavigationState): NavigationState {
  try {
    return {
      ...fallback,
      ...JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '{}'),
    };
  } catch {
    return fallback;
  }
}

export function saveState(state: NavigationState): void {
  try {
    sessionStorage.setItem(STORAGE_KEY, JSON.stringify(state));
  } catch {
    // The app holds its own copy and evaluates every document load.
  }
}
