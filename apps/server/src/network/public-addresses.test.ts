import { describe, expect, it } from 'vitest';
import { isPublicAddress, isPublicUrl } from './public-addresses';

describe('isPublicAddress', () => {
  it.each(['93.184.215.14', '172.32.0.1', '2a03:2880:f12f::1'])('accepts %s', (address) => {
    expect(isPublicAddress(address)).toBe(true);
  });

  it.each([
    ['loopback', '127.0.0.1'],
    ['unspecified', '0.0.0.0'],
    ['private', '10.1.2.3'],
    ['private', '172.16.0.1'],
    ['private', '192.168.1.1'],
    ['link-local', '169.254.10.10'],
    ['carrier-grade NAT', '100.64.0.1'],
    ['multicast', '224.0.0.1'],
    ['IPv6 loopback', '::1'],
    ['IPv6 unique local', 'fd12::1'],
    ['IPv6 link-local', 'fe80::1'],
    ['IPv4-mapped', '::ffff:127.0.0.1'],
    ['NAT64', '64:ff9b::a00:1'],
  ])('refuses the %s address %s', (_range, address) => {
    expect(isPublicAddress(address)).toBe(false);
  });
});

describe('isPublicUrl', () => {
  it('accepts a host name', () => {
    expect(isPublicUrl('https://shop.example/callback')).toBe(true);
  });

  it.each([
    'http://localhost:3000',
    'http://app.localhost',
    'http://[::1]/',
    'http://2130706433/',
    'ftp://shop.example',
    'text',
  ])('refuses %s', (url) => {
    expect(isPublicUrl(url)).toBe(false);
  });
});
