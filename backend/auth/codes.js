// Emailed codes. A `subject` says what a code is for, such as "sign-in:ana@example.com". It has
// one code at a time, and limits of its own.
import { randomInt } from 'node:crypto';
import { CODE_LENGTH } from '../../rules/limits.js';
import { DAY, HOUR, MINUTE } from '../../rules/time.js';
import { after } from '../core/clock.js';
import { Refusal } from '../core/errors.js';
import { networkOf } from '../core/http/requestLimits.js';
import { hashOf } from '../core/ids.js';
import { countAttempt, uncountAttempt } from './attempts.js';

const CODE_MINUTES = 10;
const TRIES_A_CODE = 5;

// A client is one network address, and a whole clinic may sit behind it.
const requestLimits = ({ rateLimits }, subject, client) =>
  rateLimits
    ? [
        { key: `requests-from:${networkOf(client)}`, max: 300, per: HOUR },
        { key: `requests:${subject}`, max: 10, per: 15 * MINUTE },
      ]
    : [];

const failureLimits = ({ rateLimits }, subject, client) => [
  ...(rateLimits ? [{ key: `failures-from:${networkOf(client)}`, max: 300, per: HOUR }] : []),
  { key: `failures:${subject}`, max: 10, per: HOUR },
  { key: `failures:${subject}`, max: 30, per: DAY },
];

// With the address in it, a code proves only the mailbox that it was sent to.
const codeHash = (subject, email, code) => hashOf(`${subject} ${email} ${code}`);

export const randomCode = () => String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

export async function sendCode(context, { subject, email, client }) {
  const code = context.makeCode();
  await context.transaction(async (tx) => {
    await countAttempt(tx, requestLimits(context.config, subject, client));
    await tx.query(
      `INSERT INTO email_codes (subject_hash, code_hash, tries_left, expires_at)
       VALUES ($1, $2, $3, $4)
       ON CONFLICT (subject_hash) DO UPDATE SET code_hash = $2, tries_left = $3, expires_at = $4`,
      [
        hashOf(subject),
        codeHash(subject, email, code),
        TRIES_A_CODE,
        after(tx.now, CODE_MINUTES * MINUTE),
      ],
    );
  });
  const text = `Sign-in code: ${code}\n\nIt works once, for ${CODE_MINUTES} minutes. If you did not ask for it, ignore this email.`;
  try {
    await context.mailer.send({ to: email, subject: 'Your Pet Healthcare Booking code', text });
  } catch (error) {
    context.log.warn({ code: error.code, responseCode: error.responseCode }, 'A code was not sent');
    throw new Refusal(
      'unavailable',
      'The email could not be sent. Check the address and try again.',
    );
  }
}

/** Uses up the code and runs `work` in the same transaction. A failure is committed, then refused. */
export async function redeemCode(context, { subject, email, code, client }, work) {
  const outcome = await context.transaction(async (tx) => {
    // Counted before the comparison, so that guesses made at once cannot outrun the limit.
    const limits = failureLimits(context.config, subject, client);
    await countAttempt(tx, limits);
    const sent = await tx.one(
      `UPDATE email_codes SET tries_left = CASE WHEN code_hash = $2 THEN 0 ELSE tries_left - 1 END
       WHERE subject_hash = $1 AND tries_left > 0 AND expires_at >= $3
       RETURNING code_hash = $2 AS matches`,
      [hashOf(subject), codeHash(subject, email, code), tx.now],
    );
    if (!sent) return { failure: 'That code is no longer valid. Ask for a new one.' };
    if (!sent.matches) return { failure: 'That code is not right. Check the email and try again.' };
    await uncountAttempt(tx, limits);
    return { result: await work(tx) };
  });
  const { failure, result } = outcome;
  if (failure) throw new Refusal('wrong_code', failure, { fields: { code: failure } });
  return result;
}

export function forgetExpiredCodes({ db, clock }) {
  return db.query('DELETE FROM email_codes WHERE expires_at < $1', [clock.now()]);
}
