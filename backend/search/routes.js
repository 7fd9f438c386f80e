import { textSearchSchema, vetSearchSchema } from '../../rules/vets.js';
import { suggestCities } from './cities.js';
import { searchVets } from './search.js';

export function routes(app, { db, clock }) {
  app.get('/vets/v1', { schema: { querystring: vetSearchSchema } }, ({ query }) =>
    searchVets(db, query, clock.now()),
  );

  // Sign-up asks for a city, before there is a role.
  app.get(
    '/vets/v1/cities',
    { config: { access: 'signedIn' }, schema: { querystring: textSearchSchema } },
    ({ query }) => suggestCities(db, query),
  );
}
