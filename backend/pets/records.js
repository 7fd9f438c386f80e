import { found } from '../core/errors.js';
import { pageOf, readCursor } from '../core/paging.js';
import { vetMaySeePet } from '../core/visitConditions.js';
import { practisingVetId } from '../users/accounts.js';

export const presentPet = ({ seq, deleted, ...pet }) => pet;

export async function listPets(db, ownerId, { cursor, limit }) {
  const [after = 0] = readCursor(cursor, 'number');
  const rows = await db.query(
    'SELECT * FROM pets WHERE owner_id = $1 AND NOT deleted AND seq > $2 ORDER BY seq LIMIT $3',
    [ownerId, after, limit + 1],
  );
  return pageOf(rows, limit, (pet) => [pet.seq], presentPet);
}

/** Health details are the owner's, and a vet's only through a visit. */
export async function readPet(db, user, id) {
  const pet = await db.one(
    `SELECT pets.* FROM pets JOIN users ON users.id = owner_id AND deletion_requested_at IS NULL
     WHERE pets.id = $1 AND NOT deleted AND (owner_id = $2 OR ${vetMaySeePet('$3', '$1')})`,
    [id, user.id, practisingVetId(user)],
  );
  return presentPet(found(pet, 'pet'));
}
