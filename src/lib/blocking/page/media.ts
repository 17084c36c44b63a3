import {findOpenShadowRoots} from './shadowRoots';

export function findMediaElements(): HTMLMediaElement[] {
  return [document, ...findOpenShadowRoots(document)].flatMap(root =>
    Array.from(root.querySelectorAll<HTMLMediaElement>('video,audio')),
  );
}

export function pauseMedia(): void {
  findMediaElements().forEach(media => media.pause());
}
