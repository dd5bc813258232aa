import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, request as createRequest } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execaNode } from 'execa';
import getPort from 'get-port';
import pg from 'pg';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createEmptyDatabase } from '../test/empty-database';
import { DISABLED_SERVICE_VARIABLES, isServerHealthy } from '../test/production-server';

const ADMIN_SHUTDOWN_ERROR_CODE = '57P01';

/** Runs the production bundle on an empty database. `overrides` sets environment variables. */
async function spawnServer(overrides = {}) {
  const port = await getPort({ host: '127.0.0.1' });
  const url = `http://127.0.0.1:${port}`;
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'inbox-media-'));
  const env = {
    DATABASE_URL: await createEmptyDatabase(),
    MEDIA_DIRECTORY: mediaDirectory,
    SECRET_KEY: 'ab'.repeat(32),
    PUBLIC_URL: url,
    HOST: '127.0.0.1',
    PORT: String(port),
    LOG_LEVEL: 'info',
    ...DISABLED_SERVICE_VARIABLES,
    META_GRAPH_URL: url,
    INSTAGRAM_GRAPH_URL: url,
    TELEGRAM_API_URL: url,
    ...overrides,
  };
  const serverProcess = execaNode('dist/main.js', { env, reject: false, all: true, nodeOptions: [] });
  let output = '';
  serverProcess.all.on('data', (chunk) => (output += chunk));
  onTestFinished(async () => {
    serverProcess.kill('SIGKILL');
    await rm(mediaDirectory, { recursive: true });
  });

  const isHealthy = () => isServerHealthy(url);
  return { url, databaseUrl: env.DATABASE_URL, serverProcess, isHealthy, getOutput: () => output };
}

async function startHealthyServer() {
  const server = await spawnServer();
  await expect.poll(server.isHealthy).toBe(true);
  return server;
}

/** Returns the lines that the server writes to stderr before it exits. */
async function getStartupErrors(overrides) {
  const { serverProcess } = await spawnServer(overrides);
  return (await serverProcess).stderr.split('\n');
}

describe('the production server', () => {
  it('logs that mail is disabled', async () => {
    const { serverProcess } = await startHealthyServer();

    serverProcess.kill('SIGTERM');

    expect((await serverProcess).stdout).toContain('SMTP_URL is not set');
  });

  it.each(['SIGTERM', 'SIGINT'])('exits with code 0 on %s', async (signal) => {
    const { serverProcess } = await startHealthyServer();

    process.kill(serverProcess.pid, signal);

    expect((await serverProcess).exitCode).toBe(0);
  });

  it('keeps running when the connection that releases a job is terminated', async () => {
    const { databaseUrl, isHealthy, getOutput } = await startHealthyServer();
    const client = new pg.Client(databaseUrl);
    await client.connect();

    await client.query(`
      create function terminate_connection() returns trigger language plpgsql
        as 'begin perform pg_terminate_backend(pg_backend_pid()); return old; end';
      create trigger terminate_connection before delete on graphile_worker._private_jobs
        for each row execute function terminate_connection();
      select from graphile_worker.add_job('delete_expired_rows');
    `);
    await client.end();

    await expect.poll(getOutput).toContain(ADMIN_SHUTDOWN_ERROR_CODE);
    expect(await isHealthy()).toBe(true);
  });

  it('completes a request that was in progress at SIGTERM', async () => {
    const { url, serverProcess, isHealthy } = await startHealthyServer();
    const headers = { 'Content-Type': 'application/json', Expect: '100-continue' };
    const request = createRequest(`${url}/auth/sign-out`, { method: 'POST', headers });
    await once(request, 'continue');
    process.kill(serverProcess.pid, 'SIGTERM');
    await expect.poll(isHealthy).toBe(false);

    request.end(JSON.stringify({ refreshToken: 'unknown' }));

    const [response] = await once(request, 'response');
    expect(response.statusCode).toBe(204);
  });
});

describe('a start-up problem gives one line', () => {
  it.each([
    ['SECRET_KEY', 'too-short'],
    ['MEDIA_DIRECTORY', 'package.json/media'],
    ['FCM_SERVICE_ACCOUNT_FILE', 'package.json'],
    ['APNS_KEY_FILE', 'package.json'],
  ])('for %s=%s', async (variableName, value) => {
    expect(await getStartupErrors({ [variableName]: value })).toEqual([expect.stringContaining(variableName)]);
  });

  it('for an unreachable database', async () => {
    const unusedPort = await getPort({ host: '127.0.0.1' });

    const errors = await getStartupErrors({ DATABASE_URL: `postgres://inbox@127.0.0.1:${unusedPort}/inbox` });

    expect(errors).toEqual([expect.stringContaining(`Cannot reach PostgreSQL at 127.0.0.1:${unusedPort}`)]);
  });

  it('for a port that is in use', async () => {
    const otherServer = createServer().listen(0, '127.0.0.1');
    await once(otherServer, 'listening');
    onTestFinished(() => otherServer.close());
    const { port } = otherServer.address();

    expect(await getStartupErrors({ PORT: String(port) })).toEqual([expect.stringContaining(`Port ${port} is in use`)]);
  });
});
