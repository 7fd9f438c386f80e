// What an owner or a vet does to an existing visit.
import { isDone } from '../../rules/transitions.js';
import { markTargetRead } from '../notifications/notify.js';
import { requireAllowed, saveVisit, tellOfChange, transition } from './status.js';
import { findOwnVisit, presentVisit } from './visits.js';

async function giveVideoLink(tx, visit, party, videoLink) {
  requireAllowed('set-video-link', visit, party, tx.now);
  if (videoLink === visit.videoLink) return;
  await saveVisit(tx, visit, { videoLink });
  await tellOfChange(tx, visit, { by: party, kind: 'updated' });
}

async function take(tx, visit, party, action, input) {
  if (action === 'set-video-link') return giveVideoLink(tx, visit, party, input.videoLink);

  // A double tap succeeds and tells nobody twice, but a link that came with it is not dropped.
  if (isDone(action, visit)) {
    const isNewLink = input.videoLink && input.videoLink !== visit.videoLink;
    return isNewLink && giveVideoLink(tx, visit, party, input.videoLink);
  }
  requireAllowed(action, visit, party, tx.now);
  return transition(tx, visit, { action, by: party, ...input });
}

export async function act(tx, user, id, action, input = {}) {
  tx.queue(
    `SELECT FROM vets WHERE id = (SELECT vet_id FROM appointments WHERE id = $1) FOR NO KEY UPDATE`,
    [id],
  );
  await take(tx, await findOwnVisit(tx, user, id), user.role, action, input);
  await markTargetRead(tx, user.id, id);
  return presentVisit(await findOwnVisit(tx, user, id), user, tx.now);
}
