export interface MockPost {
  id: string;
  handle: string;
  title: string;
}

export const POSTS = [
  {
    id: '7101',
    handle: 'openlectures',
    title: 'The full lecture, with examples',
  },
  {id: '7102', handle: 'potterystudio', title: 'A guide for beginners'},
  {id: '7103', handle: 'citylibrary', title: 'Your questions, answered'},
] as const satisfies MockPost[];

export const RECOMMENDED_POSTS = [
  {id: '7201', handle: 'dailyclips', title: 'Wait for the ending'},
  {id: '7202', handle: 'trendingnow', title: 'Everyone is trying this'},
  {id: '7203', handle: 'viralpets', title: 'Just one more'},
] as const satisfies MockPost[];

/** Prefixes each title with the query, so that the results look relevant. */
export function getSearchResults(query = ''): MockPost[] {
  return POSTS.map(post => ({
    ...post,
    title: query ? `${query}: ${post.title}` : post.title,
  }));
}

/** An unknown `id` gets the first post, so that every pasted link has a page. */
export function getPost(id: string | undefined): MockPost {
  const posts = [...POSTS, ...RECOMMENDED_POSTS];
  return posts.find(post => post.id === id) ?? POSTS[0];
}
