import { fireAlerts } from './alerts.js';

/**
 * Follows every change to a vet's time, under the vet's lock. `diary` is as it now stands.
 * `taken` or `freed` is the one `{startAt, endAt}` that changed; without either, anything may have.
 */
export async function announceSlots(tx, diary, { taken, freed } = {}) {
  await tx.emit('slots.changed', { diary, span: taken ?? freed });
  tx.broadcast({ type: 'slots_changed', targetId: diary.vetId });
  if (!taken) await fireAlerts(tx, diary);
}
