import { signedOut } from '../store/session';
import { api, onSuccess } from './api';
import { adoptUser } from './users';

const DELETION = '/users/v1/me/deletion';

export const {
  useRequestEmailCodeMutation,
  useChangeEmailMutation,
  useRequestDeletionMutation,
  useUndoDeletionMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    requestEmailCode: build.mutation({
      query: (data) => ({ url: '/auth/v1/email/code', method: 'post', data }),
    }),
    changeEmail: build.mutation({
      query: (data) => ({ url: '/auth/v1/email', method: 'post', data }),
      onQueryStarted: adoptUser,
    }),
    requestDeletion: build.mutation({
      query: () => ({ url: DELETION, method: 'post', data: {} }),
      invalidatesTags: (_, failure) => (failure ? ['Appointment'] : []),
      onQueryStarted: onSuccess((_, { dispatch }) => dispatch(signedOut())),
    }),
    undoDeletion: build.mutation({
      query: () => ({ url: DELETION, method: 'delete' }),
      invalidatesTags: ['Me'],
    }),
  }),
});
