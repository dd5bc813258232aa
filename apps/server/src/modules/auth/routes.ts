import {
  authSessionSchema,
  changePasswordSchema,
  confirmPasswordResetSchema,
  refreshTokenRequestSchema,
  requestPasswordResetSchema,
  signInSchema,
  verifyEmailCodeSchema,
} from '@inbox/domain';
import type { ServerContext } from '../../context';
import type { ApiServer } from '../../http/api-server';
import { refreshSession, signOut } from './auth-sessions';
import { changePassword } from './change-password';
import { confirmPasswordReset, requestPasswordReset, verifyResetCode } from './password-reset';
import { signIn } from './sign-in';

export function registerAuthRoutes(app: ApiServer, context: ServerContext): void {
  app.post('/auth/sign-in', {
    config: { access: 'public' },
    schema: { summary: 'Start a session', body: signInSchema, response: { 200: authSessionSchema } },
    handler: ({ body, ip }) => signIn(context, body, ip),
  });

  app.post('/auth/refresh', {
    config: { access: 'public' },
    schema: {
      summary: 'Exchange a refresh token for new tokens',
      body: refreshTokenRequestSchema,
      response: { 200: authSessionSchema },
    },
    handler: ({ body }) => refreshSession(context, body.refreshToken),
  });

  app.post('/auth/sign-out', {
    config: { access: 'public' },
    schema: { summary: 'Revoke a session and its device token', body: refreshTokenRequestSchema },
    handler: async ({ body }, reply) => {
      await signOut(context.database, body.refreshToken);
      return reply.status(204).send();
    },
  });

  app.post('/auth/reset', {
    config: { access: 'public' },
    schema: { summary: 'Email a password reset code, if the account exists', body: requestPasswordResetSchema },
    handler: async ({ body, ip }, reply) => {
      await requestPasswordReset(context, body, ip);
      return reply.status(204).send();
    },
  });

  app.post('/auth/reset/verify', {
    config: { access: 'public' },
    schema: { summary: 'Check a password reset code without consuming it', body: verifyEmailCodeSchema },
    handler: async ({ body, ip }, reply) => {
      await verifyResetCode(context, body, ip);
      return reply.status(204).send();
    },
  });

  app.post('/auth/reset/confirm', {
    config: { access: 'public' },
    schema: { summary: 'Set a new password and revoke every session', body: confirmPasswordResetSchema },
    handler: async ({ body, ip }, reply) => {
      await confirmPasswordReset(context, body, ip);
      return reply.status(204).send();
    },
  });

  app.put('/me/password', {
    config: { access: 'user' },
    schema: { summary: 'Change the password and revoke the other sessions', body: changePasswordSchema },
    handler: async ({ user, body }, reply) => {
      await changePassword(context, user, body);
      return reply.status(204).send();
    },
  });
}
