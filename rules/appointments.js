import { choice, instant, line, listQuery, paragraph, record, reference } from './fields.js';
import { MAX_REASON_LENGTH } from './limits.js';
import { EXPIRED } from './transitions.js';

export const VISIT_TYPES = ['clinic', 'video'];
const STATUSES = ['requested', 'confirmed', 'declined', 'cancelled', 'completed', 'no_show'];

const reason = () => paragraph('Reason', MAX_REASON_LENGTH);

// No user name before the host: it is how a link passes itself off as another site's.
const HTTPS_LINK = /^https:\/\/[\p{L}\p{N}][\p{L}\p{N}.-]*(:\d{1,5})?([/?#]\S*)?$/u;

const videoLink = () =>
  line('Video link', 2000)
    .transform((value) => (typeof value === 'string' ? value.replace(/^https:/i, 'https:') : value))
    .matches(HTTPS_LINK, 'Enter the whole link, starting with https://');

export const bookingSchema = record({
  vetId: reference('Vet').required('Choose a vet.'),
  petId: reference('Pet').required('Choose a pet.'),
  startAt: instant('Start').required('Choose a time.'),
  visitType: choice('Visit type', VISIT_TYPES).required('Choose a visit type.'),
  reason: reason().required('Tell the vet what the visit is for.'),
  replacesId: reference('The visit to move'),
});

export const confirmSchema = record({ videoLink: videoLink() });
export const videoLinkSchema = record({ videoLink: videoLink().required('Enter the video link.') });
export const declineSchema = record({
  reason: reason()
    // That exact spelling means that the vet never answered.
    .transform((value) => (value === EXPIRED ? 'Expired' : value))
    .required('Give the owner a reason.'),
});
export const cancelSchema = record({ reason: reason() });

export const visitListSchema = listQuery({
  scope: choice('Scope', ['upcoming', 'past', 'unmarked']),
  status: choice('Status', STATUSES),
  petId: reference('Pet'),
});
