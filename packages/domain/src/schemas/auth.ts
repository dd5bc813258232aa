import { z } from 'zod';
import { convertToWesternDigits, countUtf8Bytes } from '../rules/text';
import { emailSchema, idSchema, storableTextSchema } from './common';
import { languageSchema, userSchema } from './users';

export const MIN_PASSWORD_LENGTH = 8;
/** bcrypt ignores input after this many bytes. */
export const MAX_PASSWORD_BYTES = 72;
export const EMAIL_CODE_LENGTH = 8;

export const newPasswordSchema = storableTextSchema
  .min(MIN_PASSWORD_LENGTH)
  .refine((password) => countUtf8Bytes(password) <= MAX_PASSWORD_BYTES, `Exceeds ${MAX_PASSWORD_BYTES} UTF-8 bytes`);

const existingPasswordSchema = z.string().min(1).max(1000);

const emailCodeSchema = z
  .string()
  .overwrite((code) => convertToWesternDigits(code).replace(/[\s\p{Format}-]/gu, ''))
  .length(EMAIL_CODE_LENGTH)
  .regex(/^\d+$/);

export const signInSchema = z.object({ email: emailSchema, password: existingPasswordSchema });
export type SignInRequest = z.infer<typeof signInSchema>;

export const authSessionSchema = z.object({ accessToken: z.string(), refreshToken: z.string(), user: userSchema });
export type AuthSession = z.infer<typeof authSessionSchema>;

export const refreshTokenRequestSchema = z.object({ refreshToken: z.string().min(1).max(200) });

export const changePasswordSchema = z.object({ currentPassword: existingPasswordSchema, password: newPasswordSchema });
export type ChangePasswordRequest = z.infer<typeof changePasswordSchema>;

export const requestPasswordResetSchema = z.object({
  email: emailSchema,
  locale: languageSchema.optional().describe('Language of the email when the user’s locale is `system`.'),
});
export type RequestPasswordResetRequest = z.infer<typeof requestPasswordResetSchema>;

export const confirmPasswordResetSchema = z.object({
  email: emailSchema,
  code: emailCodeSchema,
  password: newPasswordSchema,
});
export type ConfirmPasswordResetRequest = z.infer<typeof confirmPasswordResetSchema>;

export const verifyEmailCodeSchema = z.object({ email: emailSchema, code: emailCodeSchema });
export type VerifyEmailCodeRequest = z.infer<typeof verifyEmailCodeSchema>;

export const invitationSummarySchema = z.object({
  workspaceId: idSchema,
  workspaceName: z.string(),
  requiresPassword: z.boolean(),
});
export type InvitationSummary = z.infer<typeof invitationSummarySchema>;

export const acceptInvitationSchema = verifyEmailCodeSchema.extend({ password: newPasswordSchema.optional() });
export type AcceptInvitationRequest = z.infer<typeof acceptInvitationSchema>;
