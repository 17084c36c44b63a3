import {cancelEvent} from './events';
import {handlesOwnInput, INPUT_EVENT_TYPES, isPagingInput} from './pagingInput';

/**
 * `elements` locks the pagers found in the page. `document` also treats the
 * whole page as one, so a single-video route holds when its selectors are stale.
 */
export type PagerScope = 'none' | 'elements' | 'document';

export interface PagerGuard {
  setScope(scope: PagerScope): void;
  /** Locks the pagers that opened and releases those that closed. */
  updateLocks(): void;
}

const LISTENER_OPTIONS = {capture: true, passive: false};

/** The item on which a pager opened. */
interface PagerLock {
  scrollTop: number;
  video?: HTMLVideoElement;
  videoUrl?: string;
}

/** Keeps each vertical video pager on its first item. */
export function createPagerGuard(
  selectors: string[],
  onSecondVideo: () => void,
): PagerGuard {
  // Unlike a plain list, :is() accepts no selectors and skips unsupported ones.
  const pagerSelector = `:is(${selectors})`;
  const locks = new Map<Element, PagerLock>();
  let scope: PagerScope = 'none';

  function isPager(element: Element): boolean {
    return (
      element.matches(pagerSelector) ||
      (scope === 'document' && element === document.documentElement) ||
      (/^(y|block|both)/.test(getComputedStyle(element).scrollSnapType) &&
        element.querySelector('video') !== null)
    );
  }

  function updateLocks(): void {
    if (scope === 'none') {
      return;
    }
    document.querySelectorAll(`video,${pagerSelector}`).forEach(element => {
      const pager = findAncestor(element, isPager);
      if (pager && !locks.has(pager)) {
        locks.set(pager, {scrollTop: pager.scrollTop});
      }
    });
    for (const pager of locks.keys()) {
      if (pager.clientHeight === 0) {
        locks.delete(pager);
      }
    }
  }

  function handleInput(event: Event): void {
    if (!isPagingInput(event)) {
      return;
    }
    const receiver = findAncestor(
      event.target,
      element => isPager(element) || handlesOwnInput(element),
    );
    // Sites listen for keys on the document, wherever the focus is.
    if (
      receiver ? isPager(receiver) : event.type === 'keydown' && locks.size > 0
    ) {
      cancelEvent(event);
    }
  }

  function handleScroll(event: Event): void {
    const pager = event.target as Element;
    const lock = locks.get(pager);
    if (lock) {
      event.stopImmediatePropagation();
      pager.scrollTo({top: lock.scrollTop, behavior: 'instant'});
    }
  }

  function handleEnded(event: Event): void {
    if (findAncestor(event.target, isPager)) {
      event.stopImmediatePropagation();
    }
  }

  function handlePlay({target: video}: Event): void {
    updateLocks();
    const pager = findAncestor(video, isPager);
    const lock = pager && locks.get(pager);
    // Sites call play() and then pause() on queued videos to preload them.
    if (!lock || !(video instanceof HTMLVideoElement) || video.paused) {
      return;
    }
    if (video !== lock.video && !isInView(video, pager)) {
      video.pause();
    } else if (isSecondVideo(video, lock)) {
      onSecondVideo();
    } else {
      lock.video = video;
      lock.videoUrl ||= video.currentSrc;
    }
  }

  const listeners: [string[], (event: Event) => void][] = [
    [INPUT_EVENT_TYPES, handleInput],
    [['scroll'], handleScroll],
    [['ended'], handleEnded],
    [['play', 'playing'], handlePlay],
    // A pager that the site hides and reuses closes without a mutation.
    [['click'], updateLocks],
  ];

  return {
    updateLocks,
    setScope(nextScope) {
      if (nextScope === scope) {
        return;
      }
      scope = nextScope;
      locks.clear();
      // Non-passive listeners delay scrolling, so other routes have none.
      const method =
        scope === 'none' ? 'removeEventListener' : 'addEventListener';
      for (const [types, listener] of listeners) {
        for (const type of types) {
          window[method](type, listener, LISTENER_OPTIONS);
        }
      }
    },
  };
}

function findAncestor(
  target: EventTarget | null,
  predicate: (element: Element) => boolean,
): Element | null {
  if (!(target instanceof Element)) {
    return null;
  }
  return predicate(target)
    ? target
    : findAncestor(target.parentElement, predicate);
}

function isInView(video: Element, pager: Element): boolean {
  const {top, height} = video.getBoundingClientRect();
  const centerOffset =
    top + height / 2 - Math.max(0, pager.getBoundingClientRect().top);
  return centerOffset >= 0 && centerOffset < pager.clientHeight;
}

/** A site can recreate the element of one video, or reuse one element for the next video. */
function isSecondVideo(video: HTMLVideoElement, lock: PagerLock): boolean {
  const isOtherElement = lock.video?.isConnected && lock.video !== video;
  const isOtherUrl =
    lock.videoUrl && video.currentSrc && lock.videoUrl !== video.currentSrc;
  return Boolean(isOtherElement || isOtherUrl);
}
