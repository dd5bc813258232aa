import { accountDeletionPlanSchema, deleteAccountSchema, updateUserSchema, userSchema } from '@inbox/domain';
import type { ServerContext } from '../../context';
import type { ApiServer } from '../../http/api-server';
import { deleteAccount, getDeletionPlan } from './delete-account';
import { getUser, updateUser } from './users';

export function registerUserRoutes(app: ApiServer, context: ServerContext): void {
  const { database } = context;

  app.get('/me', {
    config: { access: 'user' },
    schema: { summary: 'Get the signed-in user', response: { 200: userSchema } },
    handler: ({ user }) => getUser(database, user.userId),
  });

  app.patch('/me', {
    config: { access: 'user' },
    schema: { summary: 'Update the profile and preferences', body: updateUserSchema, response: { 200: userSchema } },
    handler: ({ user, body }) => updateUser(database, user.userId, body),
  });

  app.get('/me/deletion-plan', {
    config: { access: 'user' },
    schema: {
      summary: 'Get the effect of account deletion on each workspace',
      response: { 200: accountDeletionPlanSchema },
    },
    handler: ({ user }) => getDeletionPlan(database, user.userId),
  });

  app.delete('/me', {
    config: { access: 'user' },
    schema: { summary: 'Delete the account', body: deleteAccountSchema.nullish() },
    handler: async ({ user, body }, reply) => {
      await deleteAccount(context, user.userId, body?.successors ?? []);
      return reply.status(204).send();
    },
  });
}
