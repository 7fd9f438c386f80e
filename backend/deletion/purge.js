import { DELETION_GRACE_DAYS } from '../../rules/limits.js';
import { DAY } from '../../rules/time.js';
import { anonymiseVisits } from '../appointments/leaving.js';
import { signOutEverywhere } from '../auth/sessions.js';
import { after } from '../core/clock.js';
import { inBatches } from '../core/jobs.js';
import { eraseAccount } from '../users/accounts.js';

/** Everything else that a person has references their account, and goes with it. */
export function purgeAccounts(context) {
  return inBatches(context, () =>
    context.transaction(async (tx) => {
      const due = await tx.one(
        'SELECT id FROM users WHERE deletion_requested_at <= $1 LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED',
        [after(tx.now, -DELETION_GRACE_DAYS * DAY)],
      );
      if (!due) return false;
      await anonymiseVisits(tx, due.id);
      // They may have signed in since they asked, and their sockets must hear of this.
      await signOutEverywhere(tx, due.id);
      await eraseAccount(tx, due.id);
      return true;
    }),
  );
}
