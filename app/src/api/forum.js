import { api, pagedList } from './api';

const POSTS = '/forum/v1/posts';

const change = (build, query) => build.mutation({ query, invalidatesTags: ['Forum', 'Report'] });

export const {
  useListPostsInfiniteQuery,
  useGetThreadQuery,
  useListReportsInfiniteQuery,
  useSavePostMutation,
  useDeletePostMutation,
  useReportPostMutation,
  useModeratePostMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listPosts: build.infiniteQuery({ ...pagedList(POSTS), providesTags: ['Forum'] }),
    getThread: build.query({ query: (id) => `${POSTS}/${id}`, providesTags: ['Forum'] }),
    listReports: build.infiniteQuery({
      ...pagedList('/forum/v1/reports'),
      providesTags: ['Report'],
    }),
    savePost: change(build, ({ id, ...data }) =>
      id ? { url: `${POSTS}/${id}`, method: 'patch', data } : { url: POSTS, method: 'post', data },
    ),
    deletePost: change(build, (id) => ({ url: `${POSTS}/${id}`, method: 'delete' })),
    reportPost: change(build, ({ id, reason }) => ({
      url: `${POSTS}/${id}/reports`,
      method: 'post',
      data: { reason },
    })),
    moderatePost: change(build, ({ id, verdict }) => ({
      url: `${POSTS}/${id}/${verdict}`,
      method: 'post',
      data: {},
    })),
  }),
});
