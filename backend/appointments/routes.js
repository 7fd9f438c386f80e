import {
  bookingSchema,
  cancelSchema,
  confirmSchema,
  declineSchema,
  videoLinkSchema,
  visitListSchema,
} from '../../rules/appointments.js';
import { Refusal } from '../core/errors.js';
import { act } from './act.js';
import { bookOnce } from './bookOnce.js';
import { calendarFileOf } from './calendarFile.js';
import { listVisits } from './list.js';
import { findOwnVisit, presentVisit } from './visits.js';

const MAX_KEY_LENGTH = 255;
const PARTIES = ['owner', 'vet'];

const ACTIONS = {
  confirm: { config: { access: 'vet' }, schema: { body: confirmSchema } },
  decline: { config: { access: 'vet' }, schema: { body: declineSchema } },
  cancel: { config: { access: PARTIES }, schema: { body: cancelSchema } },
  complete: { config: { access: 'vet' } },
  'no-show': { config: { access: 'vet' } },
};

function idempotencyKeyOf(headers) {
  const key = headers['idempotency-key'] || null;
  if (key?.length > MAX_KEY_LENGTH) {
    throw new Refusal('invalid', `Idempotency-Key can be at most ${MAX_KEY_LENGTH} characters.`);
  }
  return key;
}

export function routes(app, context) {
  const { db, clock, transaction } = context;
  const config = { access: PARTIES };

  app.post(
    '/appointments/v1',
    { config: { access: 'owner', fresh: true }, schema: { body: bookingSchema } },
    async ({ user, body, headers }, reply) => {
      const key = idempotencyKeyOf(headers);
      return reply.code(201).send(await bookOnce(context, user, body, key));
    },
  );

  app.get(
    '/appointments/v1',
    { config, schema: { querystring: visitListSchema } },
    ({ user, query }) => listVisits(db, user, query, clock.now()),
  );

  app.get('/appointments/v1/:id', { config }, async ({ user, params }) =>
    presentVisit(await findOwnVisit(db, user, params.id), user, clock.now()),
  );

  app.get('/appointments/v1/:id/calendar.ics', { config }, async ({ user, params }, reply) => {
    const file = calendarFileOf(await findOwnVisit(db, user, params.id));
    return reply
      .type('text/calendar; charset=utf-8')
      .header('content-disposition', 'attachment; filename="vet-visit.ics"')
      .send(file);
  });

  app.patch(
    '/appointments/v1/:id',
    { config: { access: 'vet' }, schema: { body: videoLinkSchema } },
    ({ user, params, body }) =>
      transaction((tx) => act(tx, user, params.id, 'set-video-link', body)),
  );

  for (const [action, options] of Object.entries(ACTIONS)) {
    app.post(`/appointments/v1/:id/${action}`, options, ({ user, params, body }) =>
      // A body that no schema has checked is never passed on.
      transaction((tx) => act(tx, user, params.id, action, options.schema && body)),
    );
  }
}
