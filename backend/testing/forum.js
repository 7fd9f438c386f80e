export const POSTS = '/forum/v1/posts';

export const writePost = (author, details) =>
  author.post(POSTS, { category: 'health', title: 'Itchy ears', body: 'Any advice?', ...details });

export const replyTo = (author, post, body = 'Ask your vet.') =>
  author.post(POSTS, { parentId: post.id, body });

export const reportPost = (reporter, post, reason = 'Advertising') =>
  reporter.post(`${POSTS}/${post.id}/reports`, { reason });

export const openPost = (reader, post) => reader.get(`${POSTS}/${post.id}`);

/** The post as it appears among the newest in the reader's feed, if it does. */
export const inFeed = async (reader, post) =>
  (await reader.get(`${POSTS}?limit=100`)).items.find(({ id }) => id === post.id);
