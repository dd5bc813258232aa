import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { SimulatedAccount } from '../../account';
import { sendFile } from '../../media/stored-files';
import type { SimulatorState } from '../../simulator-state';
import { botMethods } from './bot-methods';
import { createTelegramError } from './telegram-errors';

export function registerTelegramRoutes(app: FastifyInstance, state: SimulatorState): void {
  function authenticateBot(botSegment: string, operation: string, body: unknown): SimulatedAccount {
    const account = state.accounts.find(({ token }) => botSegment === `bot${token}`);
    account?.calls.push({ operation, body });
    if (!account || account.isTokenRevoked) {
      throw createTelegramError(401, 'Unauthorized');
    }
    return account;
  }

  app.all<{ Params: { bot: string; method: string } }>('/telegram/:bot/:method', async (request) => {
    const { bot, method } = request.params;
    const account = authenticateBot(bot, method.startsWith('send') ? 'send' : method, request.body);
    const callMethod = botMethods[method];
    if (!callMethod) {
      throw createTelegramError(404, 'Not Found');
    }

    try {
      return { ok: true, result: await callMethod(account, request) };
    } catch (error) {
      throw error instanceof z.ZodError ? createTelegramError(400, `Bad Request: ${z.prettifyError(error)}`) : error;
    }
  });

  app.get<{ Params: { bot: string; fileId: string } }>('/telegram/file/:bot/files/:fileId', ({ params }, reply) => {
    authenticateBot(params.bot, 'download', undefined);
    return sendFile(reply, state.filesById.get(params.fileId));
  });
}
