import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { afterAll, beforeEach } from 'vitest';
import { startSimulator } from '../src';

/** Starts a simulator and a webhook receiver for the tests of one file. */
export async function setUpTestSimulator() {
  const simulator = await startSimulator();
  const webhooks = [];
  const receiver = createServer(async (request, response) => {
    const rawBody = await text(request);
    webhooks.push({ headers: request.headers, rawBody, payload: JSON.parse(rawBody) });
    response.end();
  }).listen(0, '127.0.0.1');
  await once(receiver, 'listening');

  beforeEach(() => {
    webhooks.length = 0;
  });
  afterAll(async () => {
    await simulator.stop();
    receiver.close();
  });

  /** Returns a customer of a new account, who last wrote `hoursAgo` hours ago. */
  function createCustomer(accountOptions, hoursAgo = 1) {
    const webhookUrl = `http://127.0.0.1:${receiver.address().port}`;
    const account = simulator.createAccount({ webhookUrl, ...accountOptions });
    return account.createCustomer({ lastMessageAt: new Date(Date.now() - hoursAgo * 3_600_000) });
  }

  async function sendRequest(path, { token, body } = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(new URL(path, simulator.url), {
      method: body === undefined ? 'GET' : 'POST',
      headers: { Authorization: `Bearer ${token}`, ...(isJson && { 'Content-Type': 'application/json' }) },
      body: isJson ? JSON.stringify(body) : body,
    });
    return { status: response.status, body: await response.json() };
  }

  return { simulator, webhooks, createCustomer, sendRequest };
}

export function createFormData(fields, fileFieldName, { bytes, mime, fileName }) {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    formData.set(name, typeof value === 'string' ? value : JSON.stringify(value));
  }
  formData.set(fileFieldName, new Blob([bytes], { type: mime }), fileName);
  return formData;
}
