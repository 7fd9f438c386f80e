import { api, pagedList } from './api';

const NOTICES = '/notifications/v1';

export const noticesApi = api.injectEndpoints({
  endpoints: (build) => ({
    listNotices: build.infiniteQuery({ ...pagedList(NOTICES), providesTags: ['Notice'] }),
    countUnreadNotices: build.query({
      query: () => ({ url: NOTICES, params: { limit: 1 } }),
      transformResponse: ({ unreadCount }) => unreadCount,
      providesTags: ['Notice'],
    }),
    // A mutation, so that it never joins a request that began before the notice was written.
    readLatestNotices: build.mutation({ query: () => NOTICES }),
    /** Those about `targetId`, or all. */
    markNoticesRead: build.mutation({
      query: ({ targetId } = {}) => ({
        url: `${NOTICES}/read`,
        method: 'post',
        data: { targetId },
      }),
      invalidatesTags: (_result, failure) => (failure ? [] : ['Notice']),
    }),
  }),
});

export const {
  useListNoticesInfiniteQuery,
  useCountUnreadNoticesQuery,
  useMarkNoticesReadMutation,
} = noticesApi;
