const SEPARATOR = ':';

/** Includes `visitorId`, so that one visitor's `clientId` cannot collide with another's. */
export function formatProviderMessageId(visitorId: string, clientId: string): string {
  return `${visitorId}${SEPARATOR}${clientId}`;
}

/** Returns null for a reply, whose provider ID has no separator. */
export function parseClientId(providerMessageId: string | null): string | null {
  return providerMessageId?.split(SEPARATOR)[1] ?? null;
}
