import { randomUUID } from 'node:crypto';
import { TEST_PASSWORD } from '../test-workspace';
import { defineCase } from './request-case';

const emailedCode = { email: 'noor@example.com', code: '12345678' };

/** The public routes that parse text from their caller. */
export const publicCases = [
  defineCase('POST /auth/sign-in', { body: { email: 'noor@example.com', password: TEST_PASSWORD } }),
  defineCase('POST /auth/refresh', { body: { refreshToken: 'unknown' } }),
  defineCase('POST /auth/sign-out', { body: { refreshToken: 'unknown' } }),
  defineCase('POST /auth/reset', { body: { email: 'noor@example.com' } }),
  defineCase('POST /auth/reset/verify', { body: emailedCode }),
  defineCase('POST /auth/reset/confirm', { body: { ...emailedCode, password: TEST_PASSWORD } }),
  defineCase('POST /auth/invitation/verify', { body: emailedCode }),
  defineCase('POST /auth/invitation/accept', { body: { ...emailedCode, password: TEST_PASSWORD } }),
  defineCase('GET /webhooks/meta'),
  defineCase('POST /webhooks/telegram/:id', { params: ['channelId'] }),
  defineCase('POST /webhooks/http/:id', { params: ['channelId'] }),
  defineCase('GET /webchat/channels/:id', { params: ['webchatChannelId'] }),
  defineCase('POST /webchat/channels/:id/sessions', { params: ['webchatChannelId'] }),
];

/** The routes that need a website visitor's token. */
export const visitorCases = [
  defineCase('GET /webchat/messages'),
  defineCase('POST /webchat/media', { query: 'kind=document' }),
  defineCase('POST /webchat/messages', {
    body: { clientId: randomUUID(), kind: 'text', body: 'Hello', profile: { name: 'Dana', email: 'dana@example.com' } },
  }),
];

/** Every route that takes no token in a header. Sockets authenticate in their first frame, and webhooks by signature. */
export const publicRoutes = [
  ...publicCases.map(({ route }) => route),
  'POST /webhooks/meta',
  'GET /ws',
  'GET /webchat/ws',
  'GET /health',
  'OPTIONS *',
  'GET /',
  'GET /console',
  'GET /console/*',
  'GET /account/delete',
  'GET /widget.js',
  'GET /widget-panel.js',
  'GET /assets/:fileName',
  'GET /documentation',
  'GET /documentation/json',
  'GET /documentation/yaml',
  'GET /documentation/static/*',
  'GET /documentation/static/index.html',
  'GET /documentation/static/swagger-initializer.js',
];
