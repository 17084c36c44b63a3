// Entry point of PAUSE_MEDIA_SCRIPT.
import {findMediaElements, pauseMedia} from './media';

/** iPhones present video outside the standard full-screen API. */
interface WebKitMediaElement extends HTMLMediaElement {
  webkitSetPresentationMode?(mode: 'inline'): void;
}

findMediaElements().forEach((media: WebKitMediaElement) => {
  media.pause();
  media.webkitSetPresentationMode?.('inline');
});
if (document.fullscreenElement) {
  document.exitFullscreen();
}
if (document.pictureInPictureElement) {
  document.exitPictureInPicture();
}

// A page that is still loading, a headset or the system's media controls can
// start playback. Input reaches the page only once the app has uncovered it.
const controller = new AbortController();
const options = {capture: true, signal: controller.signal};
window.addEventListener('play', pauseMedia, options);
for (const type of ['pointerdown', 'keydown', 'click']) {
  window.addEventListener(
    type,
    event => event.isTrusted && controller.abort(),
    options,
  );
}
