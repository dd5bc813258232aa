import { describe, expect, it } from 'vitest';
import { getStatementName } from './statement-names';

describe('getStatementName', () => {
  it.each([
    ['a page', 'select id from contacts limit $1', [40]],
    ['a bulk lookup', 'select id from contacts where phone = any($1)', [new Array(1000).fill('+966501234567')]],
    ['a migration', 'create table orders (); create table invoices ()', []],
  ])('gives no name to %s', (_title, text, values) => {
    expect(getStatementName(text, values)).toBeUndefined();
  });
});
