import { EVERY_MINUTE } from '../core/jobs.js';
import { recountCities } from './cities.js';
import { extendFreeSlots, projectFreeSlots } from './freeSlots.js';
import { routes } from './routes.js';

export default {
  routes,
  listeners: {
    'vet.changed': (tx, { cityKeys }) => recountCities(tx, cityKeys),
    'slots.changed': (tx, { diary, span }) => projectFreeSlots(tx, diary, span),
  },
  prepare: extendFreeSlots,
  jobs: [{ run: extendFreeSlots, schedule: EVERY_MINUTE }],
};
