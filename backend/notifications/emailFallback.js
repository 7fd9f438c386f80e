// Nothing reaches a closed app, so a notice that stays unread is emailed once.
import { noticeTitle } from '../../rules/notices.js';
import { inBatches } from '../core/jobs.js';
import { presentNotice, withTargets } from './notices.js';
import { queueMail } from './outbox.js';

const BATCH_SIZE = 50;

const CLAIM_DUE = `
  WITH claimed AS (
    UPDATE notifications SET email_due_at = NULL
    WHERE id = ANY (ARRAY(
      SELECT id FROM notifications WHERE email_due_at <= $1
      ORDER BY email_due_at LIMIT ${BATCH_SIZE} FOR UPDATE SKIP LOCKED))
    RETURNING *)
  ${withTargets('SELECT claimed.*, u.email FROM claimed JOIN users u ON u.id = claimed.user_id')}
  ORDER BY n.seq`;

const formatsByZone = new Map();

function describeTime(instant, timeZone) {
  if (!formatsByZone.has(timeZone)) {
    const style = { dateStyle: 'full', timeStyle: 'short', timeZone };
    formatsByZone.set(timeZone, new Intl.DateTimeFormat('en-GB', style));
  }
  return `${formatsByZone.get(timeZone).format(instant)} (${timeZone} time)`;
}

/** Names the vet and the time, and nothing about the pet or the reason. */
function mailFor(row) {
  const subject = noticeTitle(presentNotice(row));
  const lines = [
    `${subject}.`,
    row.vetName && `Vet: ${row.vetName}`,
    row.startAt && `When: ${describeTime(row.startAt, row.timezone)}`,
    '\nOpen Pet Healthcare Booking for the details. You can turn these emails off in Settings.',
  ];
  const text = lines.filter(Boolean).join('\n');
  return { userId: row.userId, noticeId: row.id, to: row.email, subject, text };
}

export function emailUnreadNotices(context) {
  return inBatches(context, () =>
    context.transaction(async (tx) => {
      const due = await tx.query(CLAIM_DUE, [tx.now]);
      await queueMail(tx, due.map(mailFor));
      return due.length === BATCH_SIZE;
    }),
  );
}
