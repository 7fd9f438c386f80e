// Reading the forum. In every query here, $1 is the reader's id.
import { REPORTS_TO_HIDE } from '../../rules/forum.js';
import { found } from '../core/errors.js';
import { LAST_NUMBER, pageOf, readCursor } from '../core/paging.js';

// Counted on reading, so reports that race, or that go with a purged account, leave no stale flag.
const isHidden = (post) => `(${post}.hidden_by_admin OR ${REPORTS_TO_HIDE} <= (
  SELECT count(*) FROM forum_reports WHERE post_id = ${post}.id AND status = 'open'))`;

export const authorIsStaying = (post) =>
  `(SELECT deletion_requested_at IS NULL FROM users WHERE id = ${post}.author_id)`;

const isReadable = (post) =>
  `${authorIsStaying(post)} AND (${post}.author_id = $1 OR NOT ${isHidden(post)})`;

// A verified vet writes under the name that was verified, not one that they can freely change.
const withDetails = (source) => `
  SELECT p.*, ${isHidden('p')} AS hidden,
    coalesce(
      (SELECT full_name FROM vets WHERE user_id = p.author_id AND listed),
      (SELECT display_name FROM users WHERE id = p.author_id)) AS author_name,
    (SELECT listed FROM vets WHERE user_id = p.author_id) AS by_verified_vet,
    (SELECT count(*) FROM forum_posts r WHERE r.parent_id = p.id AND ${isReadable('r')})
      AS reply_count,
    (SELECT true FROM forum_reports WHERE post_id = p.id AND reporter_id = $1) AS reported
  FROM (${source}) p`;

const presentPost = (row) => ({
  id: row.id,
  authorId: row.authorId,
  // Only an administrator has no name.
  author: { name: row.authorName ?? 'Moderator', verifiedVet: Boolean(row.byVerifiedVet) },
  category: row.category,
  title: row.title,
  body: row.body,
  parentId: row.parentId,
  hidden: row.hidden,
  reported: Boolean(row.reported),
  replyCount: row.replyCount,
  createdAt: row.createdAt,
  editedAt: row.editedAt,
});

/** With `byCategory`, $4 is the category. Two statements, so that each has its own index. */
export const feedQuery = (byCategory) =>
  `${withDetails(`
    SELECT * FROM forum_posts f
    WHERE parent_id IS NULL AND seq < $2 ${byCategory ? 'AND category = $4' : ''}
      AND ${isReadable('f')}
    ORDER BY seq DESC LIMIT $3`)} ORDER BY p.seq DESC`;

export async function listFeed(db, user, { category, cursor, limit }) {
  const [before = LAST_NUMBER] = readCursor(cursor, 'number');
  const filters = category ? [category] : [];
  const rows = await db.query(feedQuery(category), [user.id, before, limit + 1, ...filters]);
  return pageOf(rows, limit, (row) => [row.seq], presentPost);
}

const BY_IDS = withDetails(
  `SELECT * FROM forum_posts f WHERE id = ANY ($2) AND ${authorIsStaying('f')}`,
);

/** These posts by id, hidden or not. */
export async function findPosts(db, user, ids) {
  const rows = await db.query(BY_IDS, [user.id, ids]);
  return new Map(rows.map((row) => [row.id, presentPost(row)]));
}

/** Hidden posts open only for their author and for administrators. */
export async function readPost(db, user, id) {
  const post = (await findPosts(db, user, [id])).get(id);
  const mayRead = !post?.hidden || post.authorId === user.id || user.role === 'admin';
  return found(mayRead && post, 'post');
}

const REPLIES = `${withDetails(
  `SELECT * FROM forum_posts f WHERE parent_id = $2 AND ${isReadable('f')}`,
)} ORDER BY p.seq`;

export async function withReplies(db, user, post) {
  const replies = await db.query(REPLIES, [user.id, post.id]);
  return { ...post, replies: replies.map(presentPost) };
}

export async function readThread(db, user, id) {
  const post = await readPost(db, user, id);
  if (post.parentId) await readPost(db, user, post.parentId);
  return withReplies(db, user, post);
}

/** Puts replies to a post, reports of it and verdicts on it in single file. */
export const lockPost = async (tx, id) =>
  found(
    await tx.one(
      `SELECT * FROM forum_posts p WHERE id = $1 AND ${authorIsStaying('p')} FOR NO KEY UPDATE`,
      [id],
    ),
    'post',
  );
