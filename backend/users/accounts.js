import { Refusal } from '../core/errors.js';
import { newId } from '../core/ids.js';

export const isAdminAddress = ({ adminEmails }, email) => adminEmails.includes(email);

export const roleOf = (config, row) => (isAdminAddress(config, row.email) ? 'admin' : row.role);

/** A vet who is made an administrator keeps their profile, but not their patients. */
export const practisingVetId = (user) => (user.role === 'vet' ? user.vetId : null);

/** A row of users as its owner sees it. `lastAuthAt` belongs to the device that asks. */
export const presentUser = (config, row, lastAuthAt) => ({
  id: row.id,
  // The backend is its own sign-in service, so an account has one id for both purposes.
  authId: row.id,
  email: row.email,
  role: roleOf(config, row),
  displayName: row.displayName,
  city: row.city,
  phone: row.phone,
  pushToken: row.pushToken,
  reminderLeadHours: row.reminderLeadHours,
  notificationsOn: row.notificationsOn,
  lastAuthAt,
  deletionRequestedAt: row.deletionRequestedAt,
  createdAt: row.createdAt,
});

export const findAccount = (db, id) => db.one('SELECT * FROM users WHERE id = $1', [id]);

/** The account with this address, created on its first sign-in. */
export const accountFor = (tx, email) =>
  tx.one(
    `INSERT INTO users (id, email, created_at) VALUES ($1, $2, $3)
     ON CONFLICT (email) DO UPDATE SET created_at = users.created_at RETURNING *`,
    [newId(), email, tx.now],
  );

/** First in the lock order. It keeps one person's bookings, pets and deletion in single file. */
export async function lockActiveAccount(tx, id) {
  const account = await tx.one(
    'SELECT id FROM users WHERE id = $1 AND deletion_requested_at IS NULL FOR NO KEY UPDATE',
    [id],
  );
  if (!account) throw new Refusal('forbidden', 'This account is being deleted.');
}

export const updateAccount = (db, id, changes) => db.update('users', id, changes);

export const eraseAccount = (tx, id) => tx.query('DELETE FROM users WHERE id = $1', [id]);

export async function chooseRole(db, user, { role, displayName, city }) {
  const account =
    user.role !== 'admin' &&
    (await db.one(
      `UPDATE users SET role = $2, display_name = $3, city = coalesce($4, city)
       WHERE id = $1 AND coalesce(role, $2) = $2 RETURNING *`,
      [user.id, role, displayName, city],
    ));
  if (!account) throw new Refusal('wrong_status', 'This account already has its role.');
  return account;
}
