import { parseServerAddress } from './server-address';

it.each([
  ['inbox.example.com', 'https://inbox.example.com'],
  [' HTTPS://Inbox.Example.com/ ', 'https://inbox.example.com'],
  ['\u200Finbox.example.com:٨٤٤٣', 'https://inbox.example.com:8443'],
  ['example.com/inbox/', 'https://example.com/inbox'],
  ['https://inbox.example.com/console/team?tab=1', 'https://inbox.example.com'],
])('normalizes %j to %s', (address, serverUrl) => {
  expect(parseServerAddress(address, false)).toEqual({ serverUrl });
});

it.each(['', 'my server', 'sara@example.com', 'ftp://example.com', 'https://'])('refuses %j as invalid', (address) => {
  expect(parseServerAddress(address, false)).toEqual({ errorCode: 'invalid' });
});

it('refuses HTTP in a release build', () => {
  expect(parseServerAddress('http://inbox.example.com', false)).toEqual({ errorCode: 'insecure' });
});

it('accepts HTTP in a development build', () => {
  expect(parseServerAddress('http://localhost:3000', true)).toEqual({ serverUrl: 'http://localhost:3000' });
});
