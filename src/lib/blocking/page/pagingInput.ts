const PAGING_KEY = /^((Arrow|Page)(Up|Down)|Home|End|[ jk])$/;
const MIN_SWIPE_DISTANCE_PX = 8;

export const GESTURE_EVENT_TYPES = [
  'wheel',
  'touchstart',
  'touchmove',
  'touchend',
  'pointerdown',
  'pointermove',
  'pointerup',
];

let startX = 0;
let startY = 0;

export function isPagingKey({key, target}: KeyboardEvent): boolean {
  const isTyping = target instanceof Element && target.matches(':read-write');
  return PAGING_KEY.test(key) && !isTyping;
}

/** Must receive every event in `GESTURE_EVENT_TYPES`, to know where a swipe started. */
export function isVerticalGesture(event: Event): boolean {
  const {clientX, clientY} =
    (event as Partial<TouchEvent>).changedTouches?.[0] ?? (event as MouseEvent);
  if (/start|down/.test(event.type)) {
    startX = clientX;
    startY = clientY;
  }
  return (
    event.type === 'wheel' ||
    Math.abs(clientY - startY) >
      Math.max(MIN_SWIPE_DISTANCE_PX, Math.abs(clientX - startX))
  );
}

/** A list without a video, such as the comments, scrolls even inside a pager. */
export function isScrollableList(element: Element): boolean {
  return (
    /auto|scroll/.test(getComputedStyle(element).overflowY) &&
    element.scrollHeight > element.clientHeight &&
    !element.querySelector('video')
  );
}
