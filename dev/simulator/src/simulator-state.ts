import type { SimulatedAccount } from './account';
import type { SimulatedFile } from './schemas';

export interface SimulatorState {
  url: string;
  /** The inbox server. Webhooks and media downloads go only to loopback addresses or to this origin. */
  serverUrl: string | null;
  clock: { now(): Date };
  accounts: SimulatedAccount[];
  filesById: Map<string, SimulatedFile>;
}

const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost', '[::1]'];

export function isLocalUrl({ serverUrl }: SimulatorState, url: string): boolean {
  const { hostname, origin } = new URL(url);
  return LOOPBACK_HOSTNAMES.includes(hostname) || origin === serverUrl;
}
