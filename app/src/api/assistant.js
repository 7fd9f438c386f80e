import { api, pagedList } from './api';

const MESSAGES = '/assistant/v1/messages';

export const { useListAssistantMessagesInfiniteQuery, useAskAssistantMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      listAssistantMessages: build.infiniteQuery({
        ...pagedList(MESSAGES),
        providesTags: ['Assistant'],
      }),
      askAssistant: build.mutation({
        query: (data) => ({ url: MESSAGES, method: 'POST', data }),
        invalidatesTags: ['Assistant'],
      }),
    }),
  });
