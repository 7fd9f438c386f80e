import { EVERY_MINUTE } from '../core/jobs.js';
import { forgetOldAttempts } from './attempts.js';
import { forgetExpiredCodes } from './codes.js';
import { routes } from './routes.js';
import { endExpiredSessions } from './sessions.js';
import { forgetUnfinishedSignIns } from './social/identities.js';

export default {
  routes,
  jobs: [endExpiredSessions, forgetExpiredCodes, forgetOldAttempts, forgetUnfinishedSignIns].map(
    (run) => ({
      run,
      schedule: EVERY_MINUTE,
    }),
  ),
};
