// The administrator's side: who is waiting, who is listed, and the verdicts that change it.
import { Refusal } from '../core/errors.js';
import { pageOf, readCursor } from '../core/paging.js';
import { wordPatterns } from '../core/searchText.js';
import { notify } from '../notifications/notify.js';
import { recordAdminAction } from '../users/adminActions.js';
import { lockVet, readFullProfile, saveVet, SELECT_FULL_PROFILE } from './profiles.js';

export const VERDICTS = {
  approve: { from: 'pending', to: 'verified' },
  reject: { from: 'pending', to: 'rejected' },
  suspend: { from: 'verified', to: 'suspended' },
  reinstate: { from: 'suspended', to: 'verified' },
};

export async function review(tx, admin, vetId, verdict, { note = null, applicationNumber }) {
  await lockVet(tx, vetId);
  const vet = await readFullProfile(tx, vetId);
  const { from, to } = VERDICTS[verdict];
  if (vet.verification === to) return vet;
  if (vet.verification !== from) {
    throw new Refusal('wrong_status', `This vet is ${vet.verification}, not ${from}.`);
  }
  if (applicationNumber && applicationNumber !== vet.applicationNumber) {
    throw new Refusal('wrong_status', 'This vet changed their details just now. Check them again.');
  }
  const wasVerified = vet.wasVerified || to === 'verified';
  await saveVet(tx, vetId, { verification: to, reviewNote: note, wasVerified });
  await notify(tx, [{ userId: vet.userId, kind: 'verification', targetId: vetId }]);
  await recordAdminAction(tx, admin, `${verdict}-vet`, vetId);
  return readFullProfile(tx, vetId);
}

async function listByApplication(db, condition, { q, cursor, limit }) {
  const [after = 0] = readCursor(cursor, 'number');
  const rows = await db.query(
    `${SELECT_FULL_PROFILE}
     WHERE ${condition} AND NOT hidden AND application_number > $1
       AND search_text || ' ' || city_key LIKE ALL ($2)
     ORDER BY application_number LIMIT $3`,
    [after, wordPatterns(q), limit + 1],
  );
  return pageOf(rows, limit, (vet) => [vet.applicationNumber]);
}

export const listApplications = (db, query) =>
  listByApplication(db, "verification = 'pending'", query);

export const listReviewed = (db, query) =>
  listByApplication(db, "verification IN ('verified', 'suspended')", query);
