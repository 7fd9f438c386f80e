import { useSelector } from 'react-redux';
import { api, pagedList } from './api';

const search = pagedList('/vets/v1');

const vets = api.injectEndpoints({
  endpoints: (build) => ({
    /** Takes `{ filters, round }`. The same filters in another round are a new search. */
    searchVets: build.infiniteQuery({
      ...search,
      query: ({ queryArg, pageParam }) => search.query({ queryArg: queryArg.filters, pageParam }),
      transformResponse: (page) => ({
        ...page,
        items: page.items.map((vet) => ({ ...vet, foundAt: Date.now() })),
      }),
      // Fetching an answer again would reorder it, so only a failed search is repeated.
      providesTags: (answer) => (answer ? [] : ['VetSearch']),
      keepUnusedDataFor: 0,
    }),
    getVet: build.query({
      query: (vetId) => `/vets/v1/${vetId}`,
      providesTags: ['Vet'],
      keepUnusedDataFor: 0,
    }),
  }),
});

export const useSearchVetsQuery = (filters, round) =>
  vets.useSearchVetsInfiniteQuery(
    { filters, round },
    { refetchOnFocus: false, refetchOnReconnect: false },
  );

const selectFoundVet = (state, vetId) =>
  Object.values(state[api.reducerPath].queries)
    .filter((query) => query.endpointName === 'searchVets')
    .flatMap((query) => query.data?.pages ?? [])
    .flatMap((page) => page.items)
    .find((vet) => vet.id === vetId);

/** A vet's profile. Until that comes, `vet` is what the search knows of them, if anything. */
export function useVetQuery(vetId) {
  const query = vets.useGetVetQuery(vetId);
  const vet = useSelector((state) => query.currentData ?? selectFoundVet(state, vetId));
  return { ...query, vet };
}
