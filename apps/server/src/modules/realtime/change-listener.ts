import type { Server } from 'node:http';
import pg from 'pg';
import type { ServerContext } from '../../context';
import type { ApiServer } from '../../http/api-server';
import { CHANGE_NOTIFICATION_CHANNEL, type Change } from './publish-changes';

const MAX_BATCH_SIZE = 200;
const RECONNECT_DELAY_MS = 500;
const HEALTH_CHECK_INTERVAL_MS = 10_000;
const DATABASE_TIMEOUT_MS = 10_000;

interface ChangeHandlers {
  /** Receives the changes of every replica in commit order. The next call starts after this one has settled. */
  onChanges(changes: Change[]): Promise<void>;
  /** The connection was lost or `onChanges` threw, so clients must reconnect and refetch. */
  onChangesMissed(): void;
}

/** Each module has its own Fastify scope, so the HTTP server identifies the replica. */
const listenersByServer = new WeakMap<Server, ChangeListener>();

/** Listens for as long as `app` runs, on one connection per replica. While `isConnected` is false, changes are missed. */
export function registerChangeListener(
  app: ApiServer,
  context: ServerContext,
  handlers: ChangeHandlers,
): { readonly isConnected: boolean } {
  const listener = listenersByServer.get(app.server) ?? createChangeListener(app, context);
  listener.consumers.push(handlers);
  return listener;
}

function createChangeListener(app: ApiServer, context: ServerContext): ChangeListener {
  const listener = new ChangeListener(context);
  listenersByServer.set(app.server, listener);
  app.addHook('onReady', () => listener.connect());
  app.addHook('onClose', () => listener.stop());
  return listener;
}

class ChangeListener {
  readonly consumers: ChangeHandlers[] = [];
  isConnected = false;
  private client: pg.Client | null = null;
  private timer: NodeJS.Timeout | undefined;
  private queuedChanges: Change[] = [];
  private isDispatching = false;

  constructor(private readonly context: ServerContext) {}

  async connect(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.context.configuration.DATABASE_URL,
      application_name: CHANGE_NOTIFICATION_CHANNEL,
      connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
      query_timeout: DATABASE_TIMEOUT_MS,
    });
    this.client = client;
    client.on('error', (error) => this.reconnect(client, error));
    client.on('notification', ({ payload = '' }) => this.enqueueChange(JSON.parse(payload) as Change));

    try {
      await client.connect();
      await client.query(`listen ${CHANGE_NOTIFICATION_CHANNEL}`);
    } catch (error) {
      this.reconnect(client, error);
      return;
    }
    if (client !== this.client) {
      return;
    }
    this.isConnected = true;
    // A connection that only listens would not notice a network partition.
    this.timer = setInterval(() => {
      client.query('select 1').catch((error: unknown) => this.reconnect(client, error));
    }, HEALTH_CHECK_INTERVAL_MS);
  }

  async stop(): Promise<void> {
    const { client } = this;
    this.client = null;
    this.isConnected = false;
    this.queuedChanges = [];
    clearTimeout(this.timer);
    await client?.end();
  }

  private reconnect(failedClient: pg.Client, error: unknown): void {
    if (failedClient !== this.client) {
      return;
    }
    this.context.logger.warn({ error }, 'LISTEN connection failed');
    void this.stop();
    this.consumers.forEach((consumer) => consumer.onChangesMissed());
    this.timer = setTimeout(() => void this.connect(), RECONNECT_DELAY_MS);
  }

  private enqueueChange(change: Change): void {
    this.queuedChanges.push(change);
    if (!this.isDispatching) {
      this.isDispatching = true;
      // Deferring lets the other notifications of the same commit join the batch.
      setImmediate(() => void this.dispatchQueuedChanges());
    }
  }

  private async dispatchQueuedChanges(): Promise<void> {
    while (this.queuedChanges.length > 0) {
      const changes = this.queuedChanges.splice(0, MAX_BATCH_SIZE);
      await Promise.all(this.consumers.map((consumer) => this.dispatchToConsumer(consumer, changes)));
    }
    this.isDispatching = false;
  }

  private async dispatchToConsumer(consumer: ChangeHandlers, changes: Change[]): Promise<void> {
    try {
      await consumer.onChanges(changes);
    } catch (error) {
      this.context.logger.error({ error }, 'Dispatching changes failed');
      consumer.onChangesMissed();
    }
  }
}
