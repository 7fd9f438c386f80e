// Counted in each process's memory, so that a limit costs no query. The limits on signing in,
// which must hold across processes, are in auth/.
import rateLimit from '@fastify/rate-limit';
import { MINUTE } from '../../../rules/time.js';
import { Refusal } from '../errors.js';

const REQUESTS_A_MINUTE = 1200;
// A whole clinic may sit behind one address.
const USERS_AN_ADDRESS = 5;
const CALLERS_REMEMBERED = 100_000;

/** An address as limits count it: one IPv6 subscriber holds a whole /64. */
export const networkOf = (address = '') => rateLimit.normalizeIP(address);

/** Gives `countRequest(request)`, which counts against its user, or else its address. */
export async function limitRequests(app, { rateLimits, requestsAMinute }) {
  if (!rateLimits) return () => {};
  await app.register(rateLimit, { global: false });
  const max = requestsAMinute ?? REQUESTS_A_MINUTE;
  const limiter = (options) =>
    app.createRateLimit({ timeWindow: MINUTE, cache: CALLERS_REMEMBERED, ...options });
  const byUser = limiter({ max, keyGenerator: ({ user }) => user.id });
  const byAddress = limiter({
    max: max * USERS_AN_ADDRESS,
    keyGenerator: ({ ip }) => networkOf(ip),
  });

  return async (request) => {
    const { isExceeded, ttlInSeconds } = await (request.user ? byUser : byAddress)(request);
    if (!isExceeded) return;
    throw new Refusal('rate_limited', 'Too many requests. Try again in a minute.', {
      retryAfterSeconds: ttlInSeconds,
    });
  };
}
