import ipaddr from 'ipaddr.js';

/** The message omits the URL, because its path or query can contain a token. */
export class UrlNotAllowedError extends Error {}

/** False for loopback, private, link-local and other special-purpose ranges, also when mapped into IPv6. */
export function isPublicAddress(address: string): boolean {
  return ipaddr.isValid(address) && ipaddr.process(address).range() === 'unicast';
}

export function isHttpUrl(url: string): boolean {
  return URL.canParse(url) && ['http:', 'https:'].includes(new URL(url).protocol);
}

/** Does not resolve the host name. `createGuardedFetch` checks the resolved addresses of each connection. */
export function isPublicUrl(url: string): boolean {
  if (!isHttpUrl(url)) {
    return false;
  }
  const hostname = new URL(url).hostname.replace(/^\[|\]$/g, '');
  return ipaddr.isValid(hostname) ? isPublicAddress(hostname) : !/(^|\.)localhost\.?$/.test(hostname);
}
