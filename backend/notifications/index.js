import { EVERY_FEW_SECONDS } from '../core/jobs.js';
import { emailUnreadNotices } from './emailFallback.js';
import { deliverOutbox } from './outbox.js';
import { routes } from './routes.js';

export default {
  routes,
  jobs: [
    { run: emailUnreadNotices, schedule: EVERY_FEW_SECONDS },
    { run: deliverOutbox, schedule: EVERY_FEW_SECONDS },
  ],
};
