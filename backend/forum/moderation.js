import { Refusal } from '../core/errors.js';
import { newId } from '../core/ids.js';
import { pageOf, readCursor } from '../core/paging.js';
import { recordAdminAction } from '../users/adminActions.js';
import { authorIsStaying, findPosts, lockPost } from './posts.js';

export const VERDICTS = {
  hide: { hiddenByAdmin: true, status: 'actioned' },
  dismiss: { hiddenByAdmin: false, status: 'dismissed' },
};

const REPORT = 'r.id, r.post_id, r.reporter_id, r.reason, r.status, r.created_at';

/** Reporting again gives the first report. A post that was hidden meanwhile still takes one. */
export async function reportPost(tx, user, postId, { reason }) {
  const post = await lockPost(tx, postId);
  if (post.authorId === user.id) throw new Refusal('invalid', 'You cannot report your own post.');
  return tx.one(
    `INSERT INTO forum_reports AS r (id, post_id, reporter_id, reason, status, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (post_id, reporter_id) DO UPDATE SET reason = r.reason RETURNING ${REPORT}`,
    [newId(), postId, user.id, reason, post.hiddenByAdmin ? 'actioned' : 'open', tx.now],
  );
}

/** Oldest first, each with its `post`. */
export async function listOpenReports(db, admin, { cursor, limit }) {
  const [after = 0] = readCursor(cursor, 'number');
  const rows = await db.query(
    `SELECT r.seq, ${REPORT} FROM forum_reports r
     WHERE status = 'open' AND seq > $1
       AND (SELECT ${authorIsStaying('p')} FROM forum_posts p WHERE p.id = r.post_id)
     ORDER BY seq LIMIT $2`,
    [after, limit + 1],
  );
  const { items, nextCursor } = pageOf(rows, limit, (row) => [row.seq]);
  const postIds = items.map((report) => report.postId);
  const posts = await findPosts(db, admin, postIds);
  return {
    items: items
      .filter((report) => posts.has(report.postId))
      .map(({ seq, ...report }) => ({ ...report, post: posts.get(report.postId) })),
    nextCursor,
  };
}

export async function moderate(tx, admin, postId, verdict) {
  const { hiddenByAdmin, status } = VERDICTS[verdict];
  const post = await lockPost(tx, postId);
  const closed = await tx.query(
    "UPDATE forum_reports SET status = $2 WHERE post_id = $1 AND status = 'open' RETURNING id",
    [postId, status],
  );
  if (closed.length === 0 && post.hiddenByAdmin === hiddenByAdmin) return;
  await tx.update('forum_posts', postId, { hiddenByAdmin });
  await recordAdminAction(tx, admin, `${verdict}-post`, postId);
}
