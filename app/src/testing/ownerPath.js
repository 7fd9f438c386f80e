// Fictional records for the screens between Home and a booking, on Thursday 28 January 2027.
import { screen } from '@testing-library/react-native';
import { MINUTE } from '../../../rules/time.js';
import { api } from '../api/api';
import { slotsTag } from '../api/slots';
import { watchedVets } from '../api/watchedVets';
import { addDays, dateOf } from '../utils/time';
import { TODAY } from './clock';
import { page } from './fakeServer';
import { perform } from './gestures';

export const slotAt = (time, daysAhead = 0, utcOffsetMinutes = 0) => ({
  startAt: new Date(
    Date.parse(`${addDays(TODAY, daysAhead)}T${time}Z`) - utcOffsetMinutes * MINUTE,
  ).toISOString(),
  utcOffsetMinutes,
});

export const slotsAnswer = (slots, extra) => ({
  timezone: 'Europe/London',
  slotMinutes: 30,
  alertOn: false,
  days: Array.from({ length: 15 }, (_, days) => addDays(TODAY, days)).map((date) => ({
    date,
    slots: slots.filter((slot) => dateOf(slot) === date),
  })),
  ...extra,
});

export const FREE = [
  ...['09:30', '10:00', '14:00', '17:30'].map((time) => slotAt(time)),
  slotAt('09:00', 1),
];

export const OKOYE = {
  id: 'okoye',
  fullName: 'Dr Amara Okoye',
  clinicName: 'Harbourside Vets',
  city: 'Bristol',
  address: '1 Example Quay',
  phone: '+44 117 496 0123',
  timezone: 'Europe/London',
  bio: 'Nervous dogs are welcome.',
  qualifications: ['BVSc'],
  yearsPractice: 12,
  speciesTreated: ['dog', 'cat'],
  specialties: ['Dermatology'],
  services: ['Dental care'],
  feeNote: 'From £48',
  photoId: null,
};

export const cardOf = (vet, nextSlots = FREE.slice(0, 3)) => {
  const { id, fullName, clinicName, city, address, speciesTreated, timezone } = vet;
  return { id, fullName, clinicName, city, address, speciesTreated, timezone, nextSlots };
};

export const BISCUIT = {
  id: 'biscuit',
  name: 'Biscuit',
  species: 'dog',
  breed: 'Beagle',
  birthDate: '2022-06-01',
  estimatedAgeYears: null,
  sex: 'male',
  weightKg: 11.5,
  allergies: ['Chicken'],
  conditions: [],
  medications: [],
  vaccinationNotes: null,
  photoId: null,
};

export const visitAt = (slot, extra) => ({
  id: 'visit',
  ...slot,
  endAt: new Date(Date.parse(slot.startAt) + 30 * MINUTE).toISOString(),
  vetId: OKOYE.id,
  petId: BISCUIT.id,
  status: 'confirmed',
  visitType: 'clinic',
  reason: 'Check-up',
  timezone: 'Europe/London',
  vet: { ...OKOYE, listed: true },
  pet: BISCUIT,
  owner: { displayName: 'Sam Rivera' },
  actions: [],
  ...extra,
});

export const SLOTS = 'GET /availability/v1/okoye/slots';

export const ownerRoutes = (routes) => ({
  'GET /pets/v1': page([BISCUIT]),
  'GET /pets/v1/biscuit': BISCUIT,
  'GET /appointments/v1': page([]),
  'GET /vets/v1': page([cardOf(OKOYE)]),
  'GET /vets/v1/okoye': OKOYE,
  [SLOTS]: slotsAnswer(FREE),
  ...routes,
});

/** What the app does when its socket says that Dr Okoye's times are now `slots`. */
export const changeSlots = ({ server, store }, slots) =>
  perform(() => {
    server.routes[SLOTS] = slotsAnswer(slots);
    store.dispatch(api.util.invalidateTags([slotsTag(OKOYE.id)]));
    watchedVets.announce(OKOYE.id);
  });

/** The names of the time buttons, in the order in which they are drawn. */
export const timesShown = () =>
  screen
    .queryAllByLabelText(/^(Today|Tomorrow|\w{3},? \d+ \w{3}), \d\d:\d\d/)
    .map((button) => button.props.accessibilityLabel);

/** A route's answer that waits until the test calls `release`. */
export function held(answer) {
  let release;
  const promise = new Promise((resolve) => (release = () => perform(() => resolve(answer))));
  return { answer: () => promise, release };
}
