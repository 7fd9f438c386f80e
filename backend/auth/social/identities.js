import { email as emailField } from '../../../rules/fields.js';
import { HOUR, MINUTE } from '../../../rules/time.js';
import { after } from '../../core/clock.js';
import { found, Refusal } from '../../core/errors.js';
import { networkOf } from '../../core/http/requestLimits.js';
import { hashOf, newSecret } from '../../core/ids.js';
import { countAttempt } from '../attempts.js';
import { openSession } from '../sessions.js';
import { sendSignInCode, signIn } from '../signIn.js';

const TIME_TO_FINISH = 30 * MINUTE;

// With the address in it, a ticket joins only the account that the provider named.
const ticketHash = (ticket, email) => hashOf(`${ticket} ${email}`);

const lapsed = () => new Refusal('invalid', 'That sign-in is no longer valid. Start it again.');

/** What the app needs to send someone to `provider`, with a nonce that works once. */
export async function startSocialSignIn({ transaction, config }, provider, client) {
  found(provider, 'sign-in provider');
  const nonce = newSecret();
  await transaction(async (tx) => {
    if (config.rateLimits) {
      await countAttempt(tx, [{ key: `social-from:${networkOf(client)}`, max: 300, per: HOUR }]);
    }
    await tx.insert('social_nonces', {
      nonceHash: hashOf(nonce),
      provider: provider.name,
      expiresAt: after(tx.now, TIME_TO_FINISH),
    });
  });
  return { ...(await provider.describe()), nonce };
}

async function askForProof(context, provider, { issuer, subject, email: claimed }, client) {
  if (!emailField().isValidSync(claimed)) {
    const message = `${provider.name} did not share your email address. Sign in by email instead.`;
    throw new Refusal('invalid', message);
  }
  const email = emailField().cast(claimed);
  const ticket = newSecret();
  await sendSignInCode(context, { email }, client);
  await context.db.insert('social_tickets', {
    ticketHash: ticketHash(ticket, email),
    issuer,
    subject,
    expiresAt: after(context.clock.now(), TIME_TO_FINISH),
  });
  return { ticket, email };
}

/** A known identity gets `{token, user}`. A new one gets `{ticket, email}`, and a code by email. */
export async function exchangeSocialCode(context, providers, grant, client) {
  const started = await context.db.one(
    'DELETE FROM social_nonces WHERE nonce_hash = $1 AND expires_at >= $2 RETURNING provider',
    [hashOf(grant.nonce), context.clock.now()],
  );
  const provider = providers.get(started?.provider);
  if (!provider) throw lapsed();
  const identity = await provider.identify(grant);
  const session = await context.transaction(async (tx) => {
    const account = await tx.one(
      `SELECT u.* FROM social_identities i JOIN users u ON u.id = i.user_id
       WHERE issuer = $1 AND subject = $2 FOR KEY SHARE OF u`,
      [identity.issuer, identity.subject],
    );
    return account && openSession(tx, context.config, account);
  });
  return session ?? askForProof(context, provider, identity, client);
}

/** An ordinary sign-in by code, which also ties the ticket's identity to the account. */
export const linkIdentity = (context, { ticket, email, code }, client) =>
  signIn(context, { email, code }, client, async (tx, account) => {
    const identity = await tx.one(
      `DELETE FROM social_tickets WHERE ticket_hash = $1 AND expires_at >= $2
       RETURNING issuer, subject`,
      [ticketHash(ticket, email), tx.now],
    );
    if (!identity) throw lapsed();
    await tx.query(
      `INSERT INTO social_identities (issuer, subject, user_id, created_at)
       VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING`,
      [identity.issuer, identity.subject, account.id, tx.now],
    );
  });

export async function forgetUnfinishedSignIns({ db, clock }) {
  await db.query('DELETE FROM social_nonces WHERE expires_at < $1', [clock.now()]);
  await db.query('DELETE FROM social_tickets WHERE expires_at < $1', [clock.now()]);
}
