import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { SimulatedAccount } from '../../account';
import { sendFile } from '../../media/stored-files';
import type { SimulatorState } from '../../simulator-state';
import { uploadAttachment } from '../messenger/attachments';
import { handleMessengerSend } from '../messenger/send';
import { listTemplates } from '../whatsapp/list-templates';
import { describeMedia, uploadMedia } from '../whatsapp/media';
import { handleWhatsappSend } from '../whatsapp/send';
import { createGraphError } from './graph-errors';
import { getProfile, isOwnObjectId } from './profiles';

const OBJECT_PATH = '/:host/:version/:objectId';
const INSTAGRAM_TOKEN_LIFETIME_SEC = 60 * 86_400;

interface GraphRoute {
  Params: { objectId: string };
  Querystring: { access_token?: string; fields?: string; grant_type?: string };
}

/** `/facebook` stands for graph.facebook.com, and `/instagram` for graph.instagram.com. */
export function registerGraphRoutes(app: FastifyInstance, state: SimulatorState): void {
  function authenticateAccount(request: FastifyRequest<GraphRoute>, operation: string): SimulatedAccount {
    const token = request.headers.authorization?.replace(/^Bearer /, '') ?? request.query.access_token;
    const account = findAccount(state, token, request.params.objectId);
    account?.calls.push({ operation, body: request.body });
    if (!account || account.isTokenRevoked || !request.url.startsWith(`/${account.instagramLogin}/`)) {
      throw createGraphError('invalidToken', 'The access token is not valid for this host');
    }
    return account;
  }

  function authorizeEdge(request: FastifyRequest<GraphRoute>, operation: string): SimulatedAccount {
    const account = authenticateAccount(request, operation);
    if (!isOwnObjectId(account, request.params.objectId)) {
      throw createGraphError('unknownObject', `The token has no access to objectId=${request.params.objectId}`);
    }
    return account;
  }

  app.post<GraphRoute>(`${OBJECT_PATH}/messages`, (request) => {
    const account = authorizeEdge(request, isReceipt(request.body) ? 'receipt' : 'send');
    return account.type === 'whatsapp' ? handleWhatsappSend(account, request) : handleMessengerSend(account, request);
  });

  app.post<GraphRoute>(`${OBJECT_PATH}/media`, (request) =>
    uploadMedia(authorizeEdge(request, 'upload'), request.body),
  );

  app.post<GraphRoute>(`${OBJECT_PATH}/message_attachments`, (request) =>
    uploadAttachment(authorizeEdge(request, 'upload'), request.body),
  );

  app.post<GraphRoute>(`${OBJECT_PATH}/subscribed_apps`, (request) => {
    authenticateAccount(request, 'subscribe');
    return { success: true };
  });

  app.get<GraphRoute>(`${OBJECT_PATH}/message_templates`, (request) =>
    listTemplates(
      authenticateAccount(request, 'list_templates'),
      request.params.objectId,
      new URL(request.url, state.url),
    ),
  );

  app.get<GraphRoute>(OBJECT_PATH, (request) => {
    const account = authenticateAccount(request, 'read_object');
    const { objectId } = request.params;
    const file = state.filesById.get(objectId);
    return file ? describeMedia(state, objectId, file) : getProfile(account, objectId, request.query.fields);
  });

  app.get<GraphRoute>('/facebook/attachments/:objectId', (request, reply) => {
    authenticateAccount(request, 'download');
    return sendFile(reply, state.filesById.get(request.params.objectId));
  });

  app.get<GraphRoute>('/instagram/refresh_access_token', (request) => {
    const account = authenticateAccount(request, 'refresh_token');
    if (request.query.grant_type !== 'ig_refresh_token') {
      throw createGraphError('invalidParameter', 'grant_type must be ig_refresh_token');
    }
    account.token = account.provider.generateToken(account.externalId);
    return { access_token: account.token, token_type: 'bearer', expires_in: INSTAGRAM_TOKEN_LIFETIME_SEC };
  });
}

/** One token can cover several accounts, so `objectId` selects among them. */
function findAccount(state: SimulatorState, token: string | undefined, objectId: string): SimulatedAccount | undefined {
  const accounts = state.accounts.filter((account) => account.token === token);
  const owner = accounts.find(
    (account) =>
      isOwnObjectId(account, objectId) || objectId === account.businessAccountId || account.findCustomer(objectId),
  );
  return owner ?? accounts[0];
}

function isReceipt(body: unknown): boolean {
  return typeof body === 'object' && body !== null && ('status' in body || 'sender_action' in body);
}
