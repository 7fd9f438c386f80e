import { availabilitySchema } from '../../rules/availability.js';
import { found } from '../core/errors.js';
import { clearAlert, setAlert } from './alerts.js';
import { loadDiary, presentSlots } from './diary.js';
import { previewSchedule, readSchedule, saveSchedule } from './schedule.js';

export function routes(app, { db, clock, transaction }) {
  const vet = { config: { access: 'vet' } };
  const owner = { config: { access: 'owner' } };
  const vetsDraft = { ...vet, schema: { body: availabilitySchema } };

  app.get('/availability/v1/me', vet, ({ user }) => readSchedule(db, user.vetId, clock.now()));

  app.put('/availability/v1/me', vetsDraft, ({ user, body }) =>
    transaction((tx) => saveSchedule(tx, user.vetId, body)),
  );

  app.post('/availability/v1/me/preview', vetsDraft, ({ user, body }) =>
    previewSchedule(db, user.vetId, body, clock.now()),
  );

  app.get('/availability/v1/:vetId/slots', async ({ user, params }) => {
    const now = clock.now();
    const diary = await loadDiary(db, params.vetId, now, user.id);
    found(diary?.listed, 'vet');
    return presentSlots(diary, now);
  });

  app.put('/availability/v1/:vetId/alert', owner, async ({ user, params }, reply) => {
    await transaction((tx) => setAlert(tx, user.id, params.vetId));
    return reply.code(204).send();
  });

  app.delete('/availability/v1/:vetId/alert', owner, async ({ user, params }, reply) => {
    await clearAlert(db, user.id, params.vetId);
    return reply.code(204).send();
  });
}
