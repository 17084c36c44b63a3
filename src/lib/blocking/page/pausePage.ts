// Entry point of PAUSE_MEDIA_SCRIPT.
import {findMediaElements} from './media';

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
