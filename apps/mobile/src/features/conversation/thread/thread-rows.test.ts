import { createMessage } from '../../../../test/factories';
import { buildThreadRows } from './thread-rows';

const NO_UNREAD = { lastReadSequence: 0, lastSequence: 0 };

function createInbound(sequence, localTime) {
  const providerTimestamp = new Date(localTime).toISOString();
  return createMessage({ sequence, direction: 'in', senderType: 'customer', providerTimestamp });
}

function createOutbound(sequence, localTime, overrides = {}) {
  const createdAt = new Date(localTime).toISOString();
  const sender = { direction: 'out', senderType: 'user', senderUserId: 'sara' };
  return createMessage({ sequence, ...sender, providerTimestamp: null, createdAt, ...overrides });
}

function getSequences(rows) {
  return rows.map((row) => row.message.sequence).reverse();
}

it('orders consecutive customer messages by provider timestamp', () => {
  const messages = [createInbound(1, '2027-01-09T10:02'), createInbound(2, '2027-01-09T10:01')];

  expect(getSequences(buildThreadRows(messages, [], NO_UNREAD))).toEqual([2, 1]);
});

it('keeps a late customer message after the reply that preceded its arrival', () => {
  const messages = [
    createInbound(1, '2027-01-09T10:02'),
    createOutbound(2, '2027-01-09T10:03'),
    createInbound(3, '2027-01-09T10:01'),
  ];

  expect(getSequences(buildThreadRows(messages, [], NO_UNREAD))).toEqual([1, 2, 3]);
});

it('marks the first message of each day', () => {
  const messages = [
    createInbound(1, '2027-01-08T23:58'),
    createInbound(2, '2027-01-08T23:59'),
    createInbound(3, '2027-01-09T00:00'),
  ];

  const rows = buildThreadRows(messages, [], NO_UNREAD);

  expect(getSequences(rows.filter((row) => row.isFirstOfDay))).toEqual([1, 3]);
});

it.each([
  ['the same sender a minute later', createOutbound(2, '2027-01-09T10:01'), false],
  ['the same sender five minutes later', createOutbound(2, '2027-01-09T10:05'), true],
  ['a colleague', createOutbound(2, '2027-01-09T10:01', { senderUserId: 'omar' }), true],
  ['a private note', createOutbound(2, '2027-01-09T10:01', { kind: 'note' }), true],
])('sets isFirstOfGroup for %s', (_description, message, expectedIsFirstOfGroup) => {
  const [newestRow] = buildThreadRows([createOutbound(1, '2027-01-09T10:00'), message], [], NO_UNREAD);

  expect(newestRow.isFirstOfGroup).toBe(expectedIsFirstOfGroup);
});

it('does not group the system messages of one member', () => {
  const systemFields = { kind: 'system', senderType: 'system' };
  const messages = [1, 2].map((sequence) => createOutbound(sequence, '2027-01-09T10:00', systemFields));

  const [newestRow] = buildThreadRows(messages, [], NO_UNREAD);

  expect(newestRow.isFirstOfGroup).toBe(true);
});

it.each([
  [{ lastReadSequence: 1, lastSequence: 4 }, [3]],
  [{ lastReadSequence: 2, lastSequence: 2 }, []],
])('marks the first unread customer message of %j', (unreadRange, expectedSequences) => {
  const messages = [
    createInbound(1, '2027-01-09T10:00'),
    createOutbound(2, '2027-01-09T10:01'),
    createInbound(3, '2027-01-09T10:02'),
    createInbound(4, '2027-01-09T10:03'),
  ];

  const rows = buildThreadRows(messages, [], unreadRange);

  expect(getSequences(rows.filter((row) => row.isFirstUnread))).toEqual(expectedSequences);
});
