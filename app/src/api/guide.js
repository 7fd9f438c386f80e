import { api, pagedList } from './api';

// Out-of-date first aid is never shown, so nothing is kept once its screen closes.
const unkept = { providesTags: ['Guide'], keepUnusedDataFor: 0 };

export const {
  useListArticlesInfiniteQuery,
  useGetArticleQuery,
  useGetLatestClinicQuery,
  useListAllArticlesInfiniteQuery,
  useGetArticleToEditQuery,
  useSaveArticleMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listArticles: build.infiniteQuery({ ...pagedList('/guide/v1'), ...unkept }),
    getArticle: build.query({ query: (id) => `/guide/v1/${id}`, ...unkept }),
    getLatestClinic: build.query({
      query: () => '/guide/v1/clinic',
      transformResponse: ({ clinic }) => clinic,
      providesTags: ['Appointment'],
    }),
    listAllArticles: build.infiniteQuery({ ...pagedList('/guide/v1/all'), ...unkept }),
    getArticleToEdit: build.query({ query: (id) => `/guide/v1/all/${id}`, ...unkept }),
    saveArticle: build.mutation({
      query: ({ id, ...data }) =>
        id
          ? { url: `/guide/v1/${id}`, method: 'PATCH', data }
          : { url: '/guide/v1', method: 'POST', data },
      invalidatesTags: ['Guide'],
    }),
  }),
});
