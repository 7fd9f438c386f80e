import { api } from './api';

export const slotsTag = (vetId) => ({ type: 'Slots', id: vetId });

export const { useGetSlotsQuery, useSetSlotAlertMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    getSlots: build.query({
      query: (vetId) => `/availability/v1/${vetId}/slots`,
      providesTags: (_answer, _failure, vetId) => [slotsTag(vetId)],
      // Free times that nobody is watching go out of date.
      keepUnusedDataFor: 0,
    }),
    setSlotAlert: build.mutation({
      query: ({ vetId, on }) => ({
        url: `/availability/v1/${vetId}/alert`,
        method: on ? 'PUT' : 'DELETE',
      }),
      invalidatesTags: (_answer, _failure, { vetId }) => [slotsTag(vetId)],
    }),
  }),
});
