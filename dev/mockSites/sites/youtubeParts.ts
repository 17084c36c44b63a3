import {type MockPost, RECOMMENDED_POSTS} from '../engine/content';
import {
  addListeners,
  createLink,
  createNode,
  markVisible,
  type MockNode,
} from '../engine/nodes';
import {
  renderImage,
  renderRecommendedTiles,
  renderRow,
  renderShelf,
  renderVideo,
} from '../engine/parts';
import {type MockPage} from '../engine/site';

export const [RECOMMENDED_POST] = RECOMMENDED_POSTS;
export const SHORT_URL = `/shorts/${RECOMMENDED_POST.id}`;
const AUTOPLAY_TOGGLE = 'button.ytm-autonav-toggle-button-container';

export function renderVideoCard(
  post: MockPost,
  href = `/watch?v=${post.id}`,
  ...secondaryLinks: MockNode[]
): MockNode {
  const thumbnail = createLink(
    'a.media-item-thumbnail-container[aria-hidden="true"][tabindex="-1"]',
    href,
    renderImage('.mock-photo', post.id),
  );
  return createNode(
    'ytm-video-with-context-renderer.mock-block',
    createNode(
      'ytm-media-item',
      thumbnail,
      createLink(
        'a',
        href,
        renderRow(post.title, `${post.handle} · 48K views`),
      ),
      ...secondaryLinks,
    ),
  );
}

export function renderShortsShelf(selector: string): MockNode {
  const itemSelector = 'ytm-shorts-lockup-view-model';
  const tiles = renderRecommendedTiles('/shorts/:id', itemSelector);
  return renderShelf(selector, 'Shorts', tiles);
}

/** Long videos around `shelf`. The last one has a secondary link to a Short. */
export function renderVideoList(
  posts: readonly MockPost[],
  shelf: MockNode,
): MockNode[] {
  const shortLink = createLink('a.mock-link', SHORT_URL, 'Related Short');
  const cards = posts
    .map(post =>
      post === posts.at(-1)
        ? renderVideoCard(post, undefined, shortLink)
        : renderVideoCard(post),
    )
    .map(markVisible);
  return [...cards.slice(0, 1), shelf, ...cards.slice(1)];
}

/** Continues to a recommended video unless the autoplay toggle is off. */
export function renderPlayer(page: MockPage): MockNode {
  const video = renderVideo(page, 'long', 'video[controls][autoplay]');
  const toggle = addListeners(
    createNode(
      `${AUTOPLAY_TOGGLE}.mock-link[aria-pressed="true"]`,
      'Autoplay is on',
    ),
    {
      click: button => {
        const isOn = button.ariaPressed !== 'true';
        button.ariaPressed = String(isOn);
        button.textContent = `Autoplay is ${isOn ? 'on' : 'off'}`;
      },
    },
  );
  const player = createNode(
    '#player',
    markVisible(video),
    toggle,
    renderShelf(
      '#player-endscreen',
      'Up next',
      renderRecommendedTiles('/watch?v=:id'),
    ),
  );
  return addListeners(player, {
    ended: (element, actions) => {
      if (element.querySelector(AUTOPLAY_TOGGLE)?.ariaPressed === 'true') {
        actions.navigate(`/watch?v=${RECOMMENDED_POST.id}`);
      }
    },
  });
}
