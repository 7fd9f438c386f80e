import { EVERY_HOUR } from '../core/jobs.js';
import { purgeAccounts } from './purge.js';
import { routes } from './routes.js';

export default { routes, jobs: [{ run: purgeAccounts, schedule: EVERY_HOUR }] };
