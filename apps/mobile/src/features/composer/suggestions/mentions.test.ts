import { filterMentionableMembers, findMentionedUserIds, getMentionQuery, insertMention } from './mentions';

const members = [
  { userId: 'sara', displayName: 'Sara', role: 'agent' },
  { userId: 'sara-aziz', displayName: 'Sara Aziz', role: 'agent' },
  { userId: 'omar', displayName: 'عمر فهد', role: 'admin' },
];

it.each([
  ['@', ''],
  ['Ask @sa', 'sa'],
  ['layla@example', null],
  ['@Sara thanks', null],
])('reads the mention query of "%s"', (draft, expectedQuery) => {
  expect(getMentionQuery(draft)).toBe(expectedQuery);
});

it('replaces the query with the full name', () => {
  expect(insertMention('Ask @sa', 'Sara Aziz')).toBe('Ask @Sara Aziz ');
});

it.each([
  ['@Sara Aziz please check', ['sara-aziz']],
  ['@Sara, then @عمر فهد، then @Sara', ['sara', 'omar']],
  ['@Sarah is a customer', []],
  ['orders@Sara.example', []],
])('finds the members mentioned in "%s"', (body, expectedUserIds) => {
  expect(findMentionedUserIds(body, members)).toEqual(expectedUserIds);
});

it('excludes agents who cannot see the conversation', () => {
  const mentionableMembers = filterMentionableMembers(members, { assigneeId: 'sara' }, 'own_and_unassigned');

  expect(mentionableMembers.map((member) => member.userId)).toEqual(['sara', 'omar']);
});
