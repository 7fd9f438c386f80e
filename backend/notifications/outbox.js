// Mail waits here, so a mail server that is slow or down never holds up the change it reports.
import { MINUTE } from '../../rules/time.js';
import { inBatches } from '../core/jobs.js';

const BATCH_SIZE = 5;
// The wait doubles after each attempt, so the last comes about 34 hours after the first.
const FIRST_RETRY_AFTER = MINUTE;
const MAX_ATTEMPTS = 12;

/** Queues `{userId, to, subject, text}` messages. */
export async function queueMail(tx, messages) {
  if (messages.length === 0) return;
  await tx.query(
    `INSERT INTO outbox (id, user_id, recipient, subject, body, due_at)
     SELECT gen_random_uuid(), "userId", "to", subject, text, $2
     FROM json_to_recordset($1) AS message ("userId" uuid, "to" text, subject text, text text)`,
    [JSON.stringify(messages), tx.now],
  );
}

/** Claiming schedules the retry, so no transaction stays open while the mail server answers. */
const claimDue = ({ db, clock }) =>
  db.query(
    `UPDATE outbox SET attempts = attempts + 1,
       due_at = $1::timestamptz + 2 ^ attempts * interval '${FIRST_RETRY_AFTER} milliseconds'
     WHERE id = ANY (ARRAY(
       SELECT id FROM outbox WHERE due_at <= $1
       ORDER BY due_at LIMIT ${BATCH_SIZE} FOR UPDATE SKIP LOCKED))
     RETURNING id, recipient AS to, subject, body AS text, attempts`,
    [clock.now()],
  );

async function deliver({ db, mailer, log }, { id, attempts, ...message }) {
  try {
    await mailer.send(message);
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
