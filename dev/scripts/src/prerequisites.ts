import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { StartupError } from '@inbox/server/startup-error';
import { createLocalDatabase, dropLocalDatabase } from '@inbox/server/test/local-databases';

/** Throws a `StartupError` unless the role of `DATABASE_URL` can connect and create databases. */
export async function checkDatabaseAccess(): Promise<void> {
  const databaseName = `inbox_check_${randomUUID()}`;
  await createLocalDatabase(databaseName);
  await dropLocalDatabase(databaseName);
}

export async function checkPortsAreFree(portsByVariableName: Record<string, number>): Promise<void> {
  for (const [variableName, port] of Object.entries(portsByVariableName)) {
    const server = createServer();
    try {
      await once(server.listen(port, '127.0.0.1'), 'listening');
    } catch {
      throw new StartupError(
        `Port ${port} is not available. Stop the program that uses it, or set ${variableName} to another port.`,
      );
    }
    await once(server.close(), 'close');
  }
}

/** Returns `LAN_ADDRESS`, or else this computer's first IPv4 address other than loopback. */
export function findLanAddress(): string {
  const interfaceAddresses = Object.values(networkInterfaces()).flat();
  const firstAddress = interfaceAddresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  const lanAddress = process.env.LAN_ADDRESS ?? firstAddress;
  if (lanAddress === undefined) {
    throw new StartupError('This computer has no network address. Connect it to the phone’s network, or omit --lan.');
  }
  return lanAddress;
}
