import { lookup } from 'node:dns';
import { isIP, type LookupFunction } from 'node:net';
import { Agent, buildConnector } from 'undici';
import { isHttpUrl, isPublicAddress, UrlNotAllowedError } from './public-addresses';

export type GuardedFetch = (url: string, init?: RequestInit) => Promise<Response>;

interface GuardOptions {
  /** URLs from the operator's configuration. Their origins may have private addresses. */
  trustedUrls?: string[];
  allowsPrivateAddresses?: boolean;
}

/**
 * Returns a `fetch` for URLs that a webhook or an administrator supplied. It throws `UrlNotAllowedError` instead of
 * connecting to a private address. The check is part of each connection, so it covers redirects and DNS rebinding.
 */
export function createGuardedFetch(options: GuardOptions = {}): GuardedFetch {
  // Node's `RequestInit` declares `dispatcher` with the types of an older undici version.
  const dispatcherOption: object = { dispatcher: new Agent({ connect: createGuardedConnector(options) }) };

  return async (url, init) => {
    if (!isHttpUrl(url)) {
      throw new UrlNotAllowedError('Expected an http or https URL');
    }
    try {
      return await fetch(url, { ...init, ...dispatcherOption });
    } catch (error) {
      throw error instanceof Error && error.cause instanceof UrlNotAllowedError ? error.cause : error;
    }
  };
}

function createGuardedConnector({
  trustedUrls = [],
  allowsPrivateAddresses = false,
}: GuardOptions): buildConnector.connector {
  const trustedOrigins = new Set(trustedUrls.map((url) => new URL(url).origin));
  const connectToAnyAddress = buildConnector({});
  const connectToPublicAddress = buildConnector({ lookup: lookUpPublicAddresses, autoSelectFamily: true });

  return (target, callback) => {
    const { protocol, hostname, host = hostname } = target;
    if (allowsPrivateAddresses || trustedOrigins.has(`${protocol}//${host}`)) {
      connectToAnyAddress(target, callback);
    } else if (isIP(hostname) !== 0 && !isPublicAddress(hostname)) {
      // Node skips `lookup` when the host is an IP address.
      callback(createPrivateAddressError(hostname), null);
    } else {
      connectToPublicAddress(target, callback);
    }
  };
}

/** With `autoSelectFamily`, Node expects the list of all addresses. */
const lookUpPublicAddresses: LookupFunction = (hostname, options, callback) => {
  lookup(hostname, { ...options, all: true }, (error, addresses) => {
    if (error === null && !addresses.every(({ address }) => isPublicAddress(address))) {
      callback(createPrivateAddressError(hostname), []);
    } else {
      callback(error, addresses);
    }
  });
};

function createPrivateAddressError(hostname: string): UrlNotAllowedError {
  return new UrlNotAllowedError(`Refused to connect to a private address: hostname=${hostname}`);
}
