const PAGING_KEY = /^((Arrow|Page)(Up|Down)|Home|End|[ jk])$/;
const MIN_SWIPE_DISTANCE_PX = 8;

export const INPUT_EVENT_TYPES = [
  'keydown',
  'wheel',
  'touchstart',
  'touchmove',
  'touchend',
  'pointerdown',
  'pointermove',
  'pointerup',
];

let gestureStart = {clientX: 0, clientY: 0};

/** Returns whether `event` is a key, a wheel turn or part of a swipe that moves vertically. */
export function isPagingInput(event: Event): boolean {
  if (event instanceof KeyboardEvent) {
    return PAGING_KEY.test(event.key);
  }
  if (event.type === 'wheel') {
    return true;
  }
  const {clientX, clientY} =
    (event as Partial<TouchEvent>).changedTouches?.[0] ??
    (event as PointerEvent);
  if (/start|down/.test(event.type)) {
    gestureStart = {clientX, clientY};
  }
  return (
    Math.abs(clientY - gestureStart.clientY) >
    Math.max(MIN_SWIPE_DISTANCE_PX, Math.abs(clientX - gestureStart.clientX))
  );
}

/** A text field, or a scrolling list without a video, such as the comments. */
export function handlesOwnInput(element: Element): boolean {
  return (
    element.matches(':read-write') ||
    (/auto|scroll/.test(getComputedStyle(element).overflowY) &&
      element.scrollHeight > element.clientHeight &&
      !element.querySelector('video'))
  );
}
