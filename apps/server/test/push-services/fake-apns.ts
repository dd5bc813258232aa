import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createSecureServer } from 'node:http2';
import { text as readText } from 'node:stream/consumers';
import { generate as generateCertificate } from 'selfsigned';
import { onTestFinished } from 'vitest';
import { verifyJwt } from './verify-jwt';

const BUNDLE_ID = 'com.example.inbox';
const MAX_PAYLOAD_BYTES = 4096;
const IP_ADDRESS_NAME_TYPE = 7;

const { cert, private: key } = await generateCertificate([{ name: 'commonName', value: '127.0.0.1' }], {
  keyType: 'ec',
  algorithm: 'sha256',
  extensions: [{ name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: '127.0.0.1' }] }],
});

const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const providerToken = { key: privateKey.export({ type: 'pkcs8', format: 'pem' }), keyId: 'KEY123', teamId: 'TEAM123' };

/** Starts a fake of APNs for one test. It responds with `queuedErrors` first. */
export async function startFakeApns() {
  const acceptedRequests = [];
  const queuedErrors = [];
  const sessions = [];

  const httpServer = createSecureServer({ key, cert }, async (request, response) => {
    const body = await readText(request);
    const error = queuedErrors.shift() ?? findRequestError(request.headers, body);
    if (error !== null) {
      const { status, ...errorBody } = error;
      response.writeHead(status).end(JSON.stringify(errorBody));
      return;
    }
    acceptedRequests.push({ headers: request.headers, payload: JSON.parse(body) });
    response.end();
  });
  httpServer.on('session', (session) => sessions.push(session));
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  onTestFinished(() => {
    sessions.forEach((session) => session.destroy());
    httpServer.close();
  });

  const endpoint = { address: '127.0.0.1', port: httpServer.address().port, ca: [cert] };
  return { providerToken, bundleId: BUNDLE_ID, endpoint, acceptedRequests, queuedErrors, sessions };
}

function findRequestError(headers, body) {
  const jwt = verifyJwt(headers.authorization.replace('bearer ', ''), publicKey);
  if (
    jwt?.header.alg !== 'ES256' ||
    jwt.header.kid !== providerToken.keyId ||
    jwt.claims.iss !== providerToken.teamId
  ) {
    return { status: 403, reason: 'InvalidProviderToken' };
  }
  if (!/^\/3\/device\/[0-9a-f]+$/.test(headers[':path'])) {
    return { status: 400, reason: 'BadDeviceToken' };
  }
  if (headers['apns-topic'] !== BUNDLE_ID) {
    return { status: 400, reason: 'DeviceTokenNotForTopic' };
  }
  return Buffer.byteLength(body) > MAX_PAYLOAD_BYTES ? { status: 413, reason: 'PayloadTooLarge' } : null;
}
