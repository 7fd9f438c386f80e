// Reading visits, in the one shape that the rules, the routes and the app all use.
import { actionsFor } from '../../rules/transitions.js';
import { found } from '../core/errors.js';
import { idOrNull } from '../core/ids.js';
import { utcOffsetMinutes } from '../core/zones.js';

const FORMER_VET = 'Former vet';
const FORMER_OWNER = 'Former client';
const FORMER_PET = 'Pet';

/** Selects the rows of `source`, a query on appointments, with their parties and any move. */
export const withParties = (source) => `
  SELECT a.id, a.vet_id, a.owner_id, a.pet_id, a.start_at, a.end_at, a.visit_type, a.reason,
    a.status, a.expires_at, a.decline_reason, a.cancel_reason, a.cancelled_by, a.video_link,
    a.reminder_sent_at, a.replaces_id, a.moved_to_id, a.revision, a.created_at, a.updated_at,
    coalesce(v.timezone, a.timezone) AS timezone, v.user_id AS vet_user_id,
    v.full_name, v.clinic_name, v.address, v.city, v.phone AS clinic_phone, v.photo_id, v.listed,
    u.display_name, u.phone AS owner_phone, p.name AS pet_name, p.species,
    standing.start_at AS standing_start_at,
    proposed.id AS proposed_id, proposed.start_at AS proposed_start_at
  FROM (${source}) a
  LEFT JOIN vets v ON v.id = a.vet_id
  LEFT JOIN users u ON u.id = a.owner_id AND u.deletion_requested_at IS NULL
  LEFT JOIN pets p ON p.id = a.pet_id
  LEFT JOIN appointments standing
    ON a.status = 'requested' AND standing.id = a.replaces_id AND standing.status = 'confirmed'
  LEFT JOIN appointments proposed ON proposed.replaces_id = a.id AND proposed.status = 'requested'`;

export function visitOf(row) {
  const { timezone } = row;
  const timeOf = (id, startAt) =>
    startAt && { id, startAt, utcOffsetMinutes: utcOffsetMinutes(timezone, startAt) };
  return {
    id: row.id,
    startAt: row.startAt,
    endAt: row.endAt,
    timezone,
    utcOffsetMinutes: utcOffsetMinutes(timezone, row.startAt),
    vetId: row.vetId,
    ownerId: row.ownerId,
    petId: row.petId,
    visitType: row.visitType,
    reason: row.reason,
    status: row.status,
    expiresAt: row.expiresAt,
    declineReason: row.declineReason,
    cancelReason: row.cancelReason,
    cancelledBy: row.cancelledBy,
    videoLink: row.videoLink,
    reminderSentAt: row.reminderSentAt,
    replacesId: row.replacesId,
    movedToId: row.movedToId,
    replaces: timeOf(row.replacesId, row.standingStartAt),
    replacement: timeOf(row.proposedId, row.proposedStartAt),
    revision: row.revision,
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
    pet: { id: row.petId, name: row.petName ?? FORMER_PET, species: row.species ?? 'other' },
    owner: { displayName: row.displayName ?? FORMER_OWNER, phone: row.ownerPhone },
    vet: {
      id: row.vetId,
      fullName: row.fullName ?? FORMER_VET,
      clinicName: row.clinicName,
      address: row.address,
      city: row.city,
      phone: row.clinicPhone,
      photoId: row.photoId,
      listed: row.listed ?? false,
    },
    vetUserId: row.vetUserId,
    actions: null,
  };
}

/** The visit as one of its parties sees it. JSON leaves out what is undefined. */
export const presentVisit = (visit, user, now) => ({
  ...visit,
  vetUserId: undefined,
  actions: actionsFor(visit, user.role, now),
});

const BY_ID = withParties('SELECT * FROM appointments WHERE id = $1');

export async function findVisit(db, id) {
  const row = await db.one(BY_ID, [idOrNull(id)]);
  return row && visitOf(row);
}

/** The visit, if `user` is one of its two parties. */
export async function findOwnVisit(db, user, id) {
  const visit = await findVisit(db, id);
  const partyId = user.role === 'vet' ? visit?.vetUserId : visit?.ownerId;
  return found(partyId === user.id && visit, 'visit');
}
