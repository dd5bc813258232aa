import type { SavedReply } from '@inbox/domain';
import { serverApi } from '../../../store/server-api';

export const { useGetSavedRepliesQuery } = serverApi.injectEndpoints({
  endpoints: (builder) => ({
    getSavedReplies: builder.query<SavedReply[], void>({
      query: () => ({ path: '/saved-replies', allPages: true }),
      providesTags: ['savedReplies'],
    }),
  }),
});
