import { API_URL } from '../config/server';
import { blobToDataUrl } from '../utils/readBlob';
import { api } from './api';

const UPLOAD_TIMEOUT = 60_000;

export const fileUrl = (id) => `${API_URL}/files/v1/${id}`;

export const { useGetFileQuery, useUploadPhotoMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    getFile: build.query({
      query: (id) => ({ url: fileUrl(id), responseType: 'blob' }),
      transformResponse: blobToDataUrl,
    }),
    uploadPhoto: build.mutation({
      query({ purpose, file }) {
        const data = new FormData();
        data.append('file', file);
        return {
          url: '/files/v1',
          method: 'post',
          params: { purpose },
          timeout: UPLOAD_TIMEOUT,
          data,
        };
      },
    }),
  }),
});

export const selectIsUploading = (state) =>
  Object.values(state[api.reducerPath].mutations).some(
    ({ endpointName, status }) => endpointName === 'uploadPhoto' && status === 'pending',
  );
