import { describe, expect, it } from 'vitest';
import { parseConfiguration } from './configuration';

const requiredVariables = {
  DATABASE_URL: 'postgres://inbox@127.0.0.1/inbox',
  PUBLIC_URL: 'https://inbox.example.com',
  MEDIA_DIRECTORY: 'media',
  SECRET_KEY: 'ab'.repeat(32),
};

describe('parseConfiguration', () => {
  it.each([
    ['HOST', '', '127.0.0.1'],
    ['PUBLIC_URL', 'https://inbox.example.com/', 'https://inbox.example.com'],
    ['TRUST_PROXY', 'false', false],
    ['TRUST_PROXY', 'loopback, 10.0.0.0/8', 'loopback, 10.0.0.0/8'],
  ])('reads %s="%s" as %j', (variableName, value, expectedValue) => {
    expect(parseConfiguration({ ...requiredVariables, [variableName]: value })[variableName]).toBe(expectedValue);
  });

  it.each([
    ['DATABASE_URL', ''],
    ['DATABASE_URL', 'postgres://inbox:pass/word@127.0.0.1/inbox'],
    ['PUBLIC_URL', 'inbox.example.com'],
    ['PORT', 'http'],
    ['TRUST_PROXY', 'my-proxy'],
  ])('names the variable when it refuses %s="%s"', (variableName, value) => {
    expect(() => parseConfiguration({ ...requiredVariables, [variableName]: value })).toThrow(variableName);
  });
});
