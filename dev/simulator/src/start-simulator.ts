import multipart, { type MultipartFile } from '@fastify/multipart';
import fastify, { type FastifyInstance } from 'fastify';
import { z } from 'zod';
import { SimulatedAccount } from './account';
import { connectChannel, type AdminClient } from './connect-channel';
import { registerControlRoutes } from './control/control-routes';
import { BYTES_PER_MEGABYTE } from './media/file-format';
import { registerPublicFileRoute } from './media/stored-files';
import { ProviderError } from './provider-error';
import { registerGraphRoutes } from './providers/meta/graph-routes';
import { registerSignedHttpRoutes } from './providers/signed-http/routes';
import { registerTelegramRoutes } from './providers/telegram/routes';
import type { AccountOptions, SimulatedFile } from './schemas';
import type { SimulatorState } from './simulator-state';

const HOST = '127.0.0.1';
const MAX_BODY_BYTES = 128 * BYTES_PER_MEGABYTE;

export interface Simulator extends SimulatorState {
  app: FastifyInstance;
  /** The variables that point an inbox server at this simulator. */
  environment: Record<string, string>;
  createAccount(options: AccountOptions): SimulatedAccount;
  /** Creates an account, and a channel for it through the admin API. */
  connectAccount(admin: AdminClient, options: AccountOptions): Promise<SimulatedAccount & { channelId: string }>;
  listen(): Promise<void>;
  stop(): Promise<void>;
}

/** Starts a simulator on a free loopback port. */
export async function startSimulator(): Promise<Simulator> {
  const simulator = await createSimulator(0);
  await simulator.listen();
  return simulator;
}

/** The caller can add routes to `app` before it calls `listen`. */
export async function createSimulator(port: number): Promise<Simulator> {
  const app = fastify({
    forceCloseConnections: true,
    bodyLimit: MAX_BODY_BYTES,
    routerOptions: { maxParamLength: 2000 },
  });
  const simulator: Simulator = {
    app,
    url: `http://${HOST}:${port}`,
    serverUrl: null,
    clock: { now: () => new Date() },
    accounts: [],
    filesById: new Map(),
    get environment() {
      return {
        META_GRAPH_URL: `${simulator.url}/facebook`,
        INSTAGRAM_GRAPH_URL: `${simulator.url}/instagram`,
        TELEGRAM_API_URL: `${simulator.url}/telegram`,
        ALLOW_PRIVATE_CALLBACK_URLS: 'true',
      };
    },
    createAccount(options) {
      const account = new SimulatedAccount(simulator, options);
      simulator.accounts.push(account);
      return account;
    },
    async connectAccount(admin, options) {
      const account = simulator.createAccount(options);
      return Object.assign(account, { channelId: await connectChannel(admin, account) });
    },
    async listen() {
      simulator.url = await app.listen({ host: HOST, port });
    },
    async stop() {
      // Pending webhook retries must not reach whichever process gets the server's port next.
      for (const account of simulator.accounts) {
        account.webhookUrl = null;
      }
      await app.close();
    },
  };
  await registerRoutes(app, simulator);
  return simulator;
}

async function registerRoutes(app: FastifyInstance, simulator: Simulator): Promise<void> {
  app.setErrorHandler((error, _request, reply) => {
    if (error instanceof ProviderError) {
      return reply.status(error.statusCode).send(error.body);
    }
    if (error instanceof z.ZodError) {
      return reply.status(400).send({ message: z.prettifyError(error) });
    }
    return reply.send(error);
  });
  await app.register(multipart, {
    attachFieldsToBody: 'keyValues',
    limits: { fileSize: MAX_BODY_BYTES },
    onFile: attachFileValue,
  });
  registerGraphRoutes(app, simulator);
  registerTelegramRoutes(app, simulator);
  await registerSignedHttpRoutes(app, simulator);
  registerPublicFileRoute(app, simulator);
  registerControlRoutes(app, simulator);
}

/** @fastify/multipart copies `part.value` into the request body. */
async function attachFileValue(part: MultipartFile): Promise<void> {
  const file: SimulatedFile = { bytes: await part.toBuffer(), mime: part.mimetype, fileName: part.filename };
  Object.assign(part, { value: file });
}
