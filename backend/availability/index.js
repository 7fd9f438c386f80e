import { EVERY_MINUTE } from '../core/jobs.js';
import { tendAlerts } from './alerts.js';
import { announceSlots } from './announce.js';
import { loadDiary } from './diary.js';
import { routes } from './routes.js';
import { startSchedule } from './schedule.js';

export default {
  routes,
  listeners: {
    'vet.added': (tx, { vetId }) => startSchedule(tx, vetId),
    'vet.changed': async (tx, { vetId }) => announceSlots(tx, await loadDiary(tx, vetId, tx.now)),
  },
  jobs: [{ run: tendAlerts, schedule: EVERY_MINUTE }],
};
