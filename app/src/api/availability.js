import { api } from './api';

export const { useGetAvailabilityQuery, usePreviewAvailabilityQuery, useSaveAvailabilityMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      getAvailability: build.query({
        query: () => '/availability/v1/me',
        providesTags: ['Availability', 'Appointment'],
      }),
      previewAvailability: build.query({
        query: (data) => ({ url: '/availability/v1/me/preview', method: 'post', data }),
        providesTags: ['Availability', 'Appointment'],
      }),
      saveAvailability: build.mutation({
        query: (data) => ({ url: '/availability/v1/me', method: 'put', data }),
        async onQueryStarted(_schedule, { dispatch, queryFulfilled }) {
          const saved = await queryFulfilled.catch(() => null);
          if (!saved) return;
          dispatch(api.util.updateQueryData('getAvailability', undefined, () => saved.data));
        },
        invalidatesTags: ['Availability'],
      }),
    }),
  });
