import { createApi } from '@reduxjs/toolkit/query/react';
import { http } from './http';

/** An endpoint's `query` gives a path below /api, or an axios request. */
async function baseQuery(request, { signal }) {
  try {
    const config = typeof request === 'string' ? { url: request } : request;
    const { data } = await http.request({ ...config, signal });
    return { data: data === '' ? null : data };
  } catch (error) {
    return { error };
  }
}

/** All server state. Each domain adds its endpoints in a file of its own. */
export const api = createApi({
  baseQuery,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  tagTypes: [
    'Me',
    'Pet',
    'Appointment',
    'Vet',
    'VetSearch',
    'OwnVetProfile',
    'Slots',
    'Availability',
    'Notice',
    'Guide',
    'Assistant',
    'Forum',
    'Report',
    'AdminVets',
  ],
  endpoints: () => ({}),
});

const withoutBlanks = (params = {}) =>
  Object.fromEntries(Object.entries(params).filter(([, value]) => value != null && value !== ''));

/** The `infiniteQuery` definition of a `{ items, nextCursor }` list. Its argument is its filters. */
export const pagedList = (url) => ({
  infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (page) => page.nextCursor },
  query: ({ queryArg, pageParam }) => ({
    url,
    params: withoutBlanks({ ...queryArg, cursor: pageParam }),
  }),
});

/** The items of every loaded page, each once: one can slip onto the next page between requests. */
export const itemsOf = (data) => [
  ...new Map(data?.pages.flatMap((page) => page.items).map((item) => [item.id, item])).values(),
];
