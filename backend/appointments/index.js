import { EVERY_FEW_SECONDS } from '../core/jobs.js';
import { expireRequests } from './expiry.js';
import { sendReminders, warnOfUnansweredRequests } from './reminders.js';
import { routes } from './routes.js';
import { refreshVisitsOfVet } from './status.js';

export default {
  routes,
  listeners: { 'vet.changed': (tx, { vetId }) => refreshVisitsOfVet(tx, vetId) },
  jobs: [expireRequests, warnOfUnansweredRequests, sendReminders].map((run) => ({
    run,
    schedule: EVERY_FEW_SECONDS,
  })),
};
