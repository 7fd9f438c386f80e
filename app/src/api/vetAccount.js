import { answerBecomes, api } from './api';
import './ownVetProfile';

const ZONES_SHOWN = 5;

const profileWrite = (method) => ({
  query: (data) => ({ url: '/vets/v1/me', method, data }),
  onQueryStarted: answerBecomes('getOwnVetProfile'),
  invalidatesTags: ['OwnVetProfile', 'Availability', 'Appointment'],
});

export const { useApplyAsVetMutation, useUpdateVetProfileMutation, useSearchTimeZonesQuery } =
  api.injectEndpoints({
    endpoints: (build) => ({
      applyAsVet: build.mutation(profileWrite('post')),
      updateVetProfile: build.mutation(profileWrite('patch')),
      searchTimeZones: build.query({
        query: (q) => ({ url: '/vets/v1/time-zones', params: { q, limit: ZONES_SHOWN } }),
        transformResponse: ({ items }) => items,
      }),
    }),
  });
