import { answerBecomes, api } from './api';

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
        onQueryStarted: answerBecomes('getAvailability'),
        invalidatesTags: ['Availability'],
      }),
    }),
  });
