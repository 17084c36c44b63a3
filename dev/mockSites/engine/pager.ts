import {getPost, type MockPost, RECOMMENDED_POSTS} from './content';
import {addAttributes, addListeners, createNode, type MockNode} from './nodes';
import {renderRow, renderVideo} from './parts';
import type {MockPage} from './site';
import {fillUrlTemplate} from './urlTemplates';

interface PagerOptions {
  selector?: string;
  getSlideSelector?(slideIndex: number): string;
  /** Without it, the address does not change from one video to the next. */
  urlTemplate?: string;
}

function scrollToNextSlide(pager: HTMLElement): void {
  pager.scrollBy({top: pager.clientHeight});
}

/**
 * A vertical scroll-snap viewer: the chosen video, then recommended ones. It
 * pages by swipe, wheel and ArrowDown, and by itself when a video ends.
 */
export function renderPager(
  page: MockPage,
  {selector = '', getSlideSelector = () => '', urlTemplate}: PagerOptions = {},
): MockNode {
  const chosenPost = getPost(page.params.id);
  const posts: MockPost[] = [
    chosenPost,
    ...RECOMMENDED_POSTS.filter(post => post !== chosenPost),
  ];
  const slides = posts.map((post, index) =>
    addAttributes(
      createNode(
        `${getSlideSelector(index)}.mock-slide`,
        renderVideo(page, 'short', index === 0 ? 'video[autoplay]' : 'video'),
        renderRow(post.handle, post.title),
      ),
      {'data-mock-slide': String(index)},
    ),
  );
  let activeIndex = 0;

  const pager = createNode(`${selector}.mock-pager[tabindex="0"]`, ...slides);
  return addListeners(pager, {
    ended: scrollToNextSlide,
    keydown: (element, _actions, event) => {
      if ((event as KeyboardEvent).key === 'ArrowDown') {
        event.preventDefault();
        scrollToNextSlide(element);
      }
    },
    scroll: (element, actions) => {
      const index = Math.round(element.scrollTop / element.clientHeight);
      const post = posts[index];
      if (index === activeIndex || !post) {
        return;
      }
      const videos = element.querySelectorAll('video');
      videos[activeIndex]?.pause();
      // play() rejects when the video is paused before it starts.
      videos[index]?.play().catch(() => {});
      activeIndex = index;
      if (urlTemplate) {
        actions.replaceUrl(fillUrlTemplate(urlTemplate, post.id));
      }
    },
  });
}
