import type {
  AcceptInvitationRequest,
  ConfirmPasswordResetRequest,
  InvitationSummary,
  RequestPasswordResetRequest,
  VerifyEmailCodeRequest,
} from '@inbox/domain';
import { serverApi } from '../../../store/server-api';

const PUBLIC_POST = { method: 'POST', isPublic: true } as const;

export const {
  useRequestPasswordResetMutation,
  useVerifyResetCodeMutation,
  useConfirmPasswordResetMutation,
  useVerifyInvitationMutation,
  useAcceptInvitationMutation,
} = serverApi.injectEndpoints({
  endpoints: (builder) => ({
    requestPasswordReset: builder.mutation<void, RequestPasswordResetRequest>({
      query: (body) => ({ ...PUBLIC_POST, path: '/auth/reset', body }),
    }),
    verifyResetCode: builder.mutation<void, VerifyEmailCodeRequest>({
      query: (body) => ({ ...PUBLIC_POST, path: '/auth/reset/verify', body }),
    }),
    confirmPasswordReset: builder.mutation<void, ConfirmPasswordResetRequest>({
      query: (body) => ({ ...PUBLIC_POST, path: '/auth/reset/confirm', body }),
    }),
    verifyInvitation: builder.mutation<InvitationSummary, VerifyEmailCodeRequest>({
      query: (body) => ({ ...PUBLIC_POST, path: '/auth/invitation/verify', body }),
    }),
    acceptInvitation: builder.mutation<void, AcceptInvitationRequest>({
      query: (body) => ({ ...PUBLIC_POST, path: '/auth/invitation/accept', body }),
    }),
  }),
});
