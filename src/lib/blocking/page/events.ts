/** Listeners added at document start, in the capture phase, run before any of the site's. */
export function captureEvents(
  types: string[],
  listener: (event: Event) => void,
): void {
  for (const type of types) {
    window.addEventListener(type, listener, true);
  }
}

export function cancelEvent(event: Event): void {
  event.preventDefault();
  event.stopImmediatePropagation();
}
