import {captureEvents} from './events';
import {pauseMedia} from './media';
import {matchRoutes} from './pageUrl';

/**
 * Returns a function that reports whether a navigation to `url` is autoplay:
 * a change of video after one ended, without input in between. Media then
 * stays paused until the next input, in case the site already switched videos.
 */
export function installAutoplayGuard(
  routes: string[],
): (url: string | URL) => boolean {
  let hasEnded = false;
  let isStopped = false;

  captureEvents(['ended'], () => (hasEnded = true));
  captureEvents(['play'], () => isStopped && pauseMedia());
  captureEvents(['pointerdown', 'keydown', 'click', 'popstate'], event => {
    if (event.isTrusted) {
      hasEnded = isStopped = false;
    }
  });

  return url => {
    const currentVideoId = hasEnded && matchRoutes(routes, location.href);
    const nextVideoId = currentVideoId && matchRoutes(routes, url);
    if (!nextVideoId || nextVideoId === currentVideoId) {
      return false;
    }
    isStopped = true;
    pauseMedia();
    return true;
  };
}
