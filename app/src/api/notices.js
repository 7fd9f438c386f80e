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
  }),
});

export const { useListNoticesInfiniteQuery, useCountUnreadNoticesQuery } = noticesApi;
