import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { verifyJwt } from './verify-jwt';

const TOKEN_URL = 'https://oauth2.googleapis.com/token';
const SEND_URL = 'https://fcm.googleapis.com/v1/projects/test-project/messages:send';
const MAX_PAYLOAD_BYTES = 4096;

const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
const credentials = {
  projectId: 'test-project',
  clientEmail: 'push@example.com',
  privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }),
};

export function createFcmError(status, errorCode, headers = {}) {
  const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
  return { status, headers, body: { error: { code: status, details } } };
}

/** Starts a fake of Google's token endpoint and of FCM for one test. It responds with `queuedResponses` first. */
export async function startFakeFcm() {
  const accessTokens = new Set();
  const acceptedMessages = [];
  const queuedResponses = [];

  function issueAccessToken(form) {
    const claims = verifyJwt(form.get('assertion'), publicKey)?.claims;
    const isValid =
      form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      claims?.iss === credentials.clientEmail &&
      claims.aud === TOKEN_URL &&
      claims.scope === 'https://www.googleapis.com/auth/firebase.messaging';
    if (!isValid) {
      return { status: 400, body: { error: 'invalid_grant' } };
    }
    const accessToken = randomUUID();
    accessTokens.add(accessToken);
    return { status: 200, body: { access_token: accessToken, token_type: 'Bearer', expires_in: 3599 } };
  }

  function acceptMessage(authorization, body) {
    if (!accessTokens.has(authorization?.replace('Bearer ', ''))) {
      return { status: 401, body: { error: { code: 401, status: 'UNAUTHENTICATED' } } };
    }
    const { message } = JSON.parse(body);
    const hasOnlyStringData = Object.values(message.data).every((value) => typeof value === 'string');
    if (!hasOnlyStringData || Buffer.byteLength(body) > MAX_PAYLOAD_BYTES) {
      return createFcmError(400, 'INVALID_ARGUMENT');
    }
    acceptedMessages.push(message);
    return { status: 200, body: { name: `projects/test-project/messages/${randomUUID()}` } };
  }

  function routeRequest(request, body) {
    const originalUrl = decodeURIComponent(request.url.slice(1));
    if (originalUrl === TOKEN_URL) {
      return issueAccessToken(new URLSearchParams(body));
    }
    if (originalUrl === SEND_URL) {
      return queuedResponses.shift() ?? acceptMessage(request.headers.authorization, body);
    }
    return { status: 404, body: {} };
  }

  const httpServer = createServer(async (request, response) => {
    const { status, headers, body } = routeRequest(request, await readText(request));
    response.writeHead(status, { 'Content-Type': 'application/json', ...headers }).end(JSON.stringify(body));
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => httpServer.close());

  /** Sends every request to the fake, with the original URL as its path. */
  const fetchFromFake = (url, options) =>
    fetch(`http://127.0.0.1:${httpServer.address().port}/${encodeURIComponent(url)}`, options);

  return { credentials, fetch: fetchFromFake, accessTokens, acceptedMessages, queuedResponses };
}
