// For every route: a sound request, and the status that each kind of caller gets for it.
// A caller who is not named gets 401 when signed out, and otherwise 403.
import { STAND_IN_CODE as code } from '../../standIn/index.js';
import { hoursOn, samplePhoto, vetApplication } from '../../testing/people.js';
import { ARTICLE, NEW_EMAIL, POST } from './scene.js';

const all =
  (...names) =>
  (status) =>
    Object.fromEntries(names.map((name) => [name, status]));
const owners = all('owner', 'otherOwner');
const vets = all('vet', 'pendingVet', 'suspendedVet', 'unrelatedVet');
const parties = (status) => ({ ...owners(status), ...vets(status) });
const anyRole = (status) => ({ ...parties(status), admin: status });
const signedIn = (status) => ({ ...anyRole(status), noRole: status, leaving: status });
const anyone = (status) => ({ ...signedIn(status), signedOut: status });

const photoForm = new FormData();
photoForm.append('file', new Blob([await samplePhoto().png().toBuffer()]), 'photo.png');

const email = NEW_EMAIL;
const askForCode = (path) => (caller) => caller.attempt('POST', path, { email });

const accounts = () => ({
  'GET /health/v1': { is: anyone(200) },
  'GET /openapi/v1': { is: anyone(200) },
  // Not an upgrade. A socket's own sign-in is tested in realtime/.
  'GET /realtime/v1': { is: anyone(404) },
  'GET /auth/v1/options': { is: anyone(200) },
  'POST /auth/v1/code': { body: { email }, is: anyone(204) },
  'POST /auth/v1/verify': {
    first: askForCode('/auth/v1/code'),
    body: { email, code },
    is: anyone(200),
  },
  'POST /auth/v1/reauth/code': { is: signedIn(204) },
  'POST /auth/v1/reauth': {
    first: askForCode('/auth/v1/reauth/code'),
    body: { code },
    is: signedIn(200),
  },
  'POST /auth/v1/sign-out': { is: signedIn(204) },
  'POST /auth/v1/email/code': { fresh: true, body: { email }, is: parties(204) },
  'POST /auth/v1/email': {
    fresh: true,
    first: askForCode('/auth/v1/email/code'),
    body: { email, code },
    is: { ...parties(200), admin: 400 },
  },
  // No provider is set up here, so everyone gets as far as being told so.
  'POST /auth/v1/social/start': { body: { provider: 'Example' }, is: anyone(404) },
  'GET /auth/v1/social/return': { query: { state: 'x', code: 'x' }, is: anyone(302) },
  'POST /auth/v1/social/exchange': {
    body: { code: 'x', codeVerifier: 'x', nonce: 'x', redirectUri: 'x' },
    is: anyone(400),
  },
  'POST /auth/v1/social/link': { body: { ticket: 'x', email, code }, is: anyone(400) },
  'GET /users/v1/me': { is: signedIn(200) },
  'PATCH /users/v1/me': { body: { city: 'Bath' }, is: signedIn(200) },
  'POST /users/v1/me/role': {
    body: { role: 'owner', displayName: 'Sam' },
    is: { ...signedIn(200), ...vets(409), admin: 409 },
  },
  'POST /users/v1/me/deletion': { fresh: true, is: { ...signedIn(204), vet: 409, leaving: 403 } },
  'DELETE /users/v1/me/deletion': { is: signedIn(204) },
});

const records = ({ owner, sparePet, photoId, notice }) => ({
  'GET /notifications/v1': { is: anyRole(200) },
  'GET /notifications/v1/:id': { id: notice.id, is: { ...anyRole(404), owner: 200 } },
  'POST /notifications/v1/:id/read': { id: notice.id, is: { ...anyRole(404), owner: 204 } },
  'POST /notifications/v1/read': { is: anyRole(204) },
  'POST /files/v1': { query: { purpose: 'pet' }, body: photoForm, is: owners(201) },
  'GET /files/v1/:id': { id: photoId, is: { ...anyRole(404), owner: 200, vet: 200 } },
  'GET /pets/v1': { is: owners(200) },
  'POST /pets/v1': { body: { name: 'Pip', species: 'bird', allergies: ['Seed'] }, is: owners(201) },
  'GET /pets/v1/:id': { id: owner.pet.id, is: { ...anyRole(404), owner: 200, vet: 200 } },
  'PATCH /pets/v1/:id': { id: owner.pet.id, body: {}, is: { owner: 200, otherOwner: 404 } },
  'DELETE /pets/v1/:id': { id: sparePet.id, is: { owner: 204, otherOwner: 404 } },
});

function directory({ vet, pendingVet, suspendedVet }) {
  const verdict = ({ id }) => ({ fresh: true, id, body: { note: 'Checked' }, is: { admin: 200 } });
  const hours = {
    slotMinutes: 60,
    rules: hoursOn([1], 9, 11),
    blockedDates: ['2027-02-01'],
    timeOff: [{ date: '2027-02-08', startMinute: 540, endMinute: 600 }],
  };
  return {
    'GET /vets/v1': { is: anyRole(200) },
    'GET /vets/v1/cities': { is: signedIn(200) },
    'GET /vets/v1/:id': { id: vet.id, is: anyRole(200) },
    'POST /vets/v1/me': {
      body: vetApplication({ licenseDocId: pendingVet.profile.licenseDocId }),
      is: { ...vets(409), pendingVet: 201 },
    },
    'GET /vets/v1/time-zones': { is: vets(200) },
    'GET /vets/v1/me': { is: vets(200) },
    'PATCH /vets/v1/me': { body: { services: ['Dental'] }, is: vets(200) },
    'GET /vets/v1/applications': { is: { admin: 200 } },
    'GET /vets/v1/reviewed': { is: { admin: 200 } },
    'POST /vets/v1/:id/approve': verdict(pendingVet),
    'POST /vets/v1/:id/reject': verdict(pendingVet),
    'POST /vets/v1/:id/suspend': verdict(vet),
    'POST /vets/v1/:id/reinstate': verdict(suspendedVet),
    'GET /availability/v1/me': { is: vets(200) },
    'PUT /availability/v1/me': { body: hours, is: vets(200) },
    'POST /availability/v1/me/preview': { body: hours, is: vets(200) },
    'GET /availability/v1/:vetId/slots': { id: vet.id, is: anyRole(200) },
    'PUT /availability/v1/:vetId/alert': { id: vet.id, is: owners(204) },
    'DELETE /availability/v1/:vetId/alert': { id: vet.id, is: owners(204) },
  };
}

function visits({ owner, vet, requested, byVideo, begun }) {
  const itsParties = { ...parties(404), owner: 200, vet: 200 };
  const itsVet = { ...vets(404), vet: 200 };
  const reason = 'Limping';
  return {
    'POST /appointments/v1': {
      fresh: true,
      body: {
        vetId: vet.id,
        petId: owner.pet.id,
        startAt: '2027-02-04T15:00:00Z',
        visitType: 'clinic',
        reason,
      },
      is: { owner: 201, otherOwner: 404 },
    },
    'GET /appointments/v1': { is: parties(200) },
    'GET /appointments/v1/:id': { id: requested.id, is: itsParties },
    'GET /appointments/v1/:id/calendar.ics': { id: requested.id, is: itsParties },
    'PATCH /appointments/v1/:id': {
      id: byVideo.id,
      body: { videoLink: 'https://example.test/call' },
      is: itsVet,
    },
    'POST /appointments/v1/:id/confirm': { id: requested.id, is: itsVet },
    'POST /appointments/v1/:id/decline': { id: requested.id, body: { reason }, is: itsVet },
    'POST /appointments/v1/:id/cancel': { id: byVideo.id, is: itsParties },
    'POST /appointments/v1/:id/complete': { id: begun.id, is: itsVet },
    'POST /appointments/v1/:id/no-show': { id: begun.id, is: itsVet },
  };
}

const care = ({ article, draft }) => ({
  'GET /guide/v1': { is: anyone(200) },
  'GET /guide/v1/:id': { id: article.id, is: anyone(200) },
  'GET /guide/v1/clinic': { is: owners(200) },
  'GET /guide/v1/all': { is: { admin: 200 } },
  'GET /guide/v1/all/:id': { id: draft.id, is: { admin: 200 } },
  'POST /guide/v1': { fresh: true, body: ARTICLE, is: { admin: 201 } },
  'PATCH /guide/v1/:id': { fresh: true, id: draft.id, body: ARTICLE, is: { admin: 200 } },
  'GET /assistant/v1/messages': { is: owners(200) },
  'POST /assistant/v1/messages': {
    body: { text: 'How often should I brush her?' },
    is: owners(201),
  },
});

const forum = ({ post: { id } }) => ({
  'GET /forum/v1/posts': { is: anyRole(200) },
  'POST /forum/v1/posts': { body: POST, is: anyRole(201) },
  'GET /forum/v1/posts/:id': { id, is: anyRole(200) },
  'PATCH /forum/v1/posts/:id': { id, body: POST, is: { ...anyRole(404), owner: 200 } },
  'DELETE /forum/v1/posts/:id': { id, is: { ...anyRole(404), owner: 204 } },
  'POST /forum/v1/posts/:id/reports': {
    id,
    body: { reason: 'Spam' },
    is: { ...anyRole(201), owner: 400 },
  },
  'GET /forum/v1/reports': { is: { admin: 200 } },
  'POST /forum/v1/posts/:id/hide': { fresh: true, id, is: { admin: 204 } },
  'POST /forum/v1/posts/:id/dismiss': { fresh: true, id, is: { admin: 204 } },
});

/** By route: `{is, id, query, body, first, fresh}`. `first(caller)` prepares for the request. */
export const expectationsIn = (scene) =>
  Object.assign(
    {},
    ...[accounts, records, directory, visits, care, forum].map((part) => part(scene)),
  );

export const expectedStatus = ({ is }, caller) =>
  is[caller] ?? (caller === 'signedOut' ? 401 : 403);

/** A caller who gets furthest into the route. */
export const rightfulCaller = ({ is }) =>
  Object.keys(is).find((caller) => is[caller] < 400) ?? 'owner';
