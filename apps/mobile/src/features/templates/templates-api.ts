import type { Template } from '@inbox/domain';
import { serverApi } from '../../store/server-api';

export const { useGetApprovedTemplatesQuery } = serverApi.injectEndpoints({
  endpoints: (builder) => ({
    getApprovedTemplates: builder.query<Template[], string>({
      query: (channelId) => ({ path: '/templates', query: { channelId }, allPages: true }),
      transformResponse: (templates: Template[]) => templates.filter((template) => template.approved),
      providesTags: ['templates'],
    }),
  }),
});
