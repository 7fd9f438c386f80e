// Mail waits here, so a mail server that is slow or down never holds up the change it reports.
import { MINUTE } from '../../rules/time.js';
import { inBatches } from '../core/jobs.js';

const BATCH_SIZE = 5;
// The wait doubles after each attempt, so the last comes about 34 hours after the first.
const FIRST_RETRY_AFTER = MINUTE;
const MAX_ATTEMPTS = 12;

/** Queues `{userId, noticeId?, to, subject, text}` messages. */
export async function queueMail(tx, messages) {
  if (messages.length === 0) return;
  await tx.query(
    `INSERT INTO outbox (id, user_id, notice_id, recipient, subject, body, due_at)
     SELECT gen_random_uuid(), "userId", "noticeId", "to", subject, text, $2
     FROM json_to_recordset($1)
       AS message ("userId" uuid, "noticeId" uuid, "to" text, subject text, text text)`,
    [JSON.stringify(messages), tx.now],
  );
}

// Asked at each attempt: the reader may have turned emails off, or the visit may have moved on.
const IS_WANTED = `(notice_id IS NULL OR (
  SELECT u.notifications_on AND u.deletion_requested_at IS NULL AND CASE n.kind
    WHEN 'reminder' THEN a.status = 'confirmed' AND a.start_at > $1
    WHEN 'unconfirmed' THEN a.status = 'requested' AND a.expires_at > $1
    ELSE true END
  FROM notifications n JOIN users u ON u.id = n.user_id
  LEFT JOIN appointments a ON a.id = n.target_id
  WHERE n.id = notice_id))`;

/** Claiming schedules the retry, so no transaction stays open while the mail server answers. */
const claimDue = ({ db, clock }) =>
  db.query(
    `UPDATE outbox SET attempts = attempts + 1,
       due_at = $1::timestamptz + 2 ^ attempts * interval '${FIRST_RETRY_AFTER} milliseconds'
     WHERE id = ANY (ARRAY(
       SELECT id FROM outbox WHERE due_at <= $1
       ORDER BY due_at LIMIT ${BATCH_SIZE} FOR UPDATE SKIP LOCKED))
     RETURNING id, recipient AS to, subject, body AS text, attempts, ${IS_WANTED} AS wanted`,
    [clock.now()],
  );

async function deliver({ db, mailer, log }, { id, attempts, wanted, ...message }) {
  try {
    if (wanted) await mailer.send(message);
  } catch (error) {
    log.warn({ code: error.code, responseCode: error.responseCode, attempts }, 'Mail was not sent');
    if (attempts < MAX_ATTEMPTS) return;
  }
  await db.query('DELETE FROM outbox WHERE id = $1', [id]);
}

export function deliverOutbox(context) {
  return inBatches(context, async () => {
    const due = await claimDue(context);
    await Promise.all(due.map((message) => deliver(context, message)));
    return due.length === BATCH_SIZE;
  });
}
