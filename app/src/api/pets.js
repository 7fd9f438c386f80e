import { MAX_PETS } from '../../../rules/limits.js';
import { api } from './api';

const pets = api.injectEndpoints({
  endpoints: (build) => ({
    listPets: build.query({
      query: () => ({ url: '/pets/v1', params: { limit: MAX_PETS } }),
      transformResponse: ({ items }) => items,
      providesTags: ['Pet'],
    }),
    getPet: build.query({
      query: (petId) => `/pets/v1/${petId}`,
      // A vet's access comes and goes with the pet's visits.
      providesTags: ['Pet', 'Appointment'],
      keepUnusedDataFor: 0,
    }),
    savePet: build.mutation({
      query: ({ id, ...data }) =>
        id
          ? { url: `/pets/v1/${id}`, method: 'PATCH', data }
          : { url: '/pets/v1', method: 'POST', data },
      invalidatesTags: ['Pet', 'Appointment'],
    }),
    deletePet: build.mutation({
      query: (petId) => ({ url: `/pets/v1/${petId}`, method: 'DELETE' }),
      invalidatesTags: ['Pet'],
    }),
  }),
});

/** `useListPetsQuery()` gives an array of all the owner's pets. */
export const { useListPetsQuery, useSavePetMutation, useDeletePetMutation } = pets;

/** One pet's query. Until it answers, and offline, it holds the pet as the owner's list has it. */
export function usePetQuery(petId) {
  const query = pets.useGetPetQuery(petId, { skip: !petId });
  const { data: listed } = pets.endpoints.listPets.useQueryState();
  return { ...query, currentData: query.currentData ?? listed?.find(({ id }) => id === petId) };
}
