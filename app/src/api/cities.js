import { api } from './api';

export const { useSuggestCitiesQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    suggestCities: build.query({
      query: (q) => ({ url: '/vets/v1/cities', params: q ? { q } : {} }),
      transformResponse: ({ items }) => items.map(({ city }) => city),
    }),
  }),
});
