import { EVERY_HOUR } from '../core/jobs.js';
import { routes } from './routes.js';
import { sweepUnusedPhotos } from './sweep.js';

export default { routes, jobs: [{ run: sweepUnusedPhotos, schedule: EVERY_HOUR }] };
