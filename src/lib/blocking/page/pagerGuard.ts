import {cancelEvent} from './events';
import {
  GESTURE_EVENT_TYPES,
  isPagingKey,
  isScrollableList,
  isVerticalGesture,
} from './pagingInput';

/**
 * `elements` locks the pagers found in the page. `document` also treats the
 * whole page as one, so a single-video route holds when its selectors are stale.
 */
export type PagerScope = 'none' | 'elements' | 'document';

// A chat can use proximity snapping to stay at its last message.
const VERTICAL_PAGING_SNAP = /^(y|block|both) mandatory/;
const LISTENER_OPTIONS = {capture: true, passive: false};

/** The item on which a pager opened. */
interface PagerLock {
  scrollTop: number;
  video?: HTMLVideoElement;
  videoUrl?: string;
}

/** Keeps each vertical video pager on the chosen item. Returns the setter of its scope. */
export function createPagerGuard(
  selectors: string[],
  onSecondVideo: () => void,
): (scope: PagerScope) => void {
  // Unlike a plain list, :is() accepts no selectors and skips unsupported ones.
  const pagerSelector = `:is(${selectors})`;
  const locks = new Map<Element, PagerLock>();
  let scope: PagerScope = 'none';

  function isPager(element: Element): boolean {
    return (
      element.matches(pagerSelector) ||
      (scope === 'document' && element === document.documentElement) ||
      (VERTICAL_PAGING_SNAP.test(getComputedStyle(element).scrollSnapType) &&
        element.querySelector('video') !== null)
    );
  }

  /** Locks the pagers that opened and releases those that closed. */
  function updateLocks(): void {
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

  function handleGesture(event: Event): void {
    const receiver =
      isVerticalGesture(event) &&
      findAncestor(
        event.target,
        element => isPager(element) || isScrollableList(element),
      );
    if (receiver && isPager(receiver)) {
      cancelEvent(event);
    }
  }

  /** Sites listen for keys on the document, wherever the focus is. */
  function handleKey(event: Event): void {
    if (isPagingKey(event as KeyboardEvent)) {
      updateLocks();
      if (locks.size > 0) {
        cancelEvent(event);
      }
    }
  }

  function handleScroll(event: Event): void {
    const pager = findAncestor(event.target, isPager);
    if (pager && pager === event.target) {
      cancelEvent(event);
      pager.scrollTo({
        top: locks.get(pager)?.scrollTop ?? 0,
        behavior: 'instant',
      });
    }
  }

  /** Sites advance to the next video on this event. */
  function handleEnded(event: Event): void {
    if (findAncestor(event.target, isPager)) {
      cancelEvent(event);
    }
  }

  function handlePlay({target: video}: Event): void {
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
    [['loadstart', 'play', 'click'], updateLocks],
    [GESTURE_EVENT_TYPES, handleGesture],
    [['keydown'], handleKey],
    [['scroll'], handleScroll],
    [['ended'], handleEnded],
    [['play', 'playing'], handlePlay],
  ];

  return nextScope => {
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
