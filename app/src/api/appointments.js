import { MAX_PAGE_SIZE } from '../../../rules/limits.js';
import { api, pagedList } from './api';

const VISITS = '/appointments/v1';

function actionRequest({ visitId, action, ...data }) {
  const url = `${VISITS}/${visitId}`;
  if (action === 'set-video-link') return { url, method: 'patch', data };
  return { url: `${url}/${action}`, method: 'post', data };
}

async function readDiary(_arg, _api, _options, baseQuery) {
  const read = (scope, cursor) =>
    baseQuery({ url: VISITS, params: { scope, cursor, limit: MAX_PAGE_SIZE } });

  const upcoming = [];
  let cursor;
  do {
    const { data, error } = await read('upcoming', cursor);
    if (error) return { error };
    upcoming.push(...data.items);
    cursor = data.nextCursor;
  } while (cursor);

  // Read last, so that a visit which ends meanwhile is in both lists rather than in neither.
  const { data, error } = await read('unmarked');
  if (error) return { error };
  const ended = new Set(data.items.map((visit) => visit.id));
  return {
    data: {
      upcoming: upcoming.filter((visit) => !ended.has(visit.id)),
      unmarked: data.items,
      moreUnmarked: data.nextCursor !== null,
    },
  };
}

export const {
  useListVisitsInfiniteQuery,
  useGetVisitQuery,
  useGetDiaryQuery,
  useActOnVisitMutation,
  useReadCalendarFileMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    /** Filters: `scope` (upcoming or past), `status`, `petId`, `limit`. */
    listVisits: build.infiniteQuery({ ...pagedList(VISITS), providesTags: ['Appointment'] }),
    getVisit: build.query({ query: (id) => `${VISITS}/${id}`, providesTags: ['Appointment'] }),
    /** All of a vet's upcoming visits, which the booking window bounds, and the latest unmarked. */
    getDiary: build.query({ queryFn: readDiary, providesTags: ['Appointment'] }),
    /** Also refreshes after a refusal, which means that the screen was out of date. */
    actOnVisit: build.mutation({
      query: actionRequest,
      invalidatesTags: ['Appointment', 'Notice', 'Pet', 'Slots'],
    }),
    // A mutation, because the file is wanted once and must never come from a cache.
    readCalendarFile: build.mutation({
      query: (id) => ({ url: `${VISITS}/${id}/calendar.ics`, responseType: 'text' }),
    }),
  }),
});
