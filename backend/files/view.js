import { requireFreshSignIn, requireRole } from '../auth/guard.js';
import { found } from '../core/errors.js';
import { vetMaySeePet } from '../core/visitConditions.js';
import { practisingVetId } from '../users/accounts.js';
import { recordAdminAction } from '../users/adminActions.js';
import { articleShowsImage } from './uses.js';

const isPublished = (db, id) =>
  db.one(
    `SELECT FROM guide_articles WHERE published AND ${articleShowsImage('$1::uuid')} LIMIT 1`,
    [id],
  );

const MAY_SEE = {
  pet: ({ db }, user, file) =>
    file.userId === user.id ||
    db.one(
      `SELECT FROM pets JOIN users ON users.id = owner_id AND deletion_requested_at IS NULL
       WHERE photo_id = $1 AND ${vetMaySeePet('$2', 'pets.id')} LIMIT 1`,
      [file.id, practisingVetId(user)],
    ),

  profile: ({ db }, user, file) =>
    file.userId === user.id ||
    db.one(
      `SELECT FROM vets WHERE photo_id = $1 AND NOT hidden AND (listed OR $3
         OR EXISTS (SELECT FROM appointments WHERE owner_id = $2 AND vet_id = vets.id))`,
      [file.id, user.id, user.role === 'admin'],
    ),

  async license({ clock, transaction }, user, file) {
    if (user.role !== 'admin') return false;
    requireFreshSignIn(user, clock.now());
    await transaction((tx) => recordAdminAction(tx, user, 'view-license', file.id));
    return true;
  },

  guide: (_context, user) => user.role === 'admin',
};

/** A photo's bytes. `identify` finds the caller, and is not needed for a published guide image. */
export async function viewPhoto(context, id, identify) {
  const { db } = context;
  const file = await db.one('SELECT id, user_id, purpose FROM files WHERE id = $1', [id]);
  if (!(file?.purpose === 'guide' && (await isPublished(db, id)))) {
    const user = await identify();
    requireRole(user);
    found(file && (await MAY_SEE[file.purpose](context, user, file)), 'photo');
  }
  return found(await db.one('SELECT jpeg FROM files WHERE id = $1', [id]), 'photo').jpeg;
}
