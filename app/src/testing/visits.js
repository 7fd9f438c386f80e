import { DAY, HOUR, MINUTE } from '../../../rules/time.js';
import { actionsFor } from '../../../rules/transitions.js';
import { NOON } from './clock';

/** A visit as the server would give it to `party` now. It starts `hours` after NOON. */
export function visitFor(party, { hours = DAY / HOUR, pet = 'Biscuit', vet, ...changes } = {}) {
  const startAt = new Date(NOON + hours * HOUR).toISOString();
  const visit = {
    id: pet.toLowerCase(),
    startAt,
    endAt: new Date(Date.parse(startAt) + 30 * MINUTE).toISOString(),
    expiresAt: startAt,
    utcOffsetMinutes: 0,
    timezone: 'Europe/London',
    status: 'confirmed',
    revision: 0,
    visitType: 'clinic',
    reason: 'Limping',
    vetId: 'vet-1',
    petId: 'pet-1',
    pet: { id: 'pet-1', name: pet, species: 'dog' },
    owner: { displayName: 'Sam Rivera', phone: '07700 900123' },
    vet: {
      id: 'vet-1',
      fullName: 'Dr Amara Okoye',
      clinicName: 'Harbourside Vets',
      address: '1 Quay Street',
      city: 'Bristol',
      phone: '+44 (0)117 496 0123',
      listed: true,
      ...vet,
    },
    ...changes,
  };
  return { ...visit, actions: actionsFor(visit, party, Date.now()) };
}

export const noticeOf = (kind, changes) => ({
  id: `${kind}-notice`,
  kind,
  targetId: 'biscuit',
  read: false,
  createdAt: new Date(NOON).toISOString(),
  vetName: 'Dr Amara Okoye',
  visit: { startAt: new Date(NOON + DAY).toISOString(), utcOffsetMinutes: 0, petName: 'Biscuit' },
  ...changes,
});
