import {
  formatDate,
  formatDayAndTime,
  formatDeadline,
  formatDuration,
  formatListTimestamp,
  formatTimeAgo,
} from './date-formats';

const NOW = '2027-03-20T19:30:00';

it.each([
  ['2027-03-20T18:02:00', 'en', '18:02'],
  ['2027-03-20T18:02:00', 'ar', '6:02 م'],
  ['2027-03-19T23:59:00', 'en', 'Yesterday'],
  ['2027-03-19T23:59:00', 'ar', 'أمس'],
  ['2027-03-18T08:00:00', 'en', 'Thursday'],
  ['2027-03-18T08:00:00', 'ar', 'الخميس'],
  ['2027-03-13T08:00:00', 'en', '13 Mar'],
  ['2026-12-31T08:00:00', 'ar', '31/12/2026'],
] as const)('formats the list timestamp %s in %s as %s', (date, language, expected) => {
  expect(formatListTimestamp(date, NOW, language)).toBe(expected);
});

it('formats an Arabic date with Western digits', () => {
  expect(formatDate('1994-03-12T00:00:00', 'ar')).toBe('12 مارس 1994');
});

it('names the next day', () => {
  expect(formatDayAndTime('2027-03-21T09:00:00', NOW, 'en')).toBe('Tomorrow, 09:00');
});

it.each([
  ['2027-03-21T09:00:00', 'en', 'tomorrow, 09:00'],
  ['2027-03-21T09:00:00', 'ar', 'الغد، 9:00 ص'],
  ['2027-03-23T09:00:00', 'en', 'Tuesday, 09:00'],
] as const)('formats the deadline %s in %s as %s', (date, language, expected) => {
  expect(formatDeadline(date, NOW, language)).toBe(expected);
});

it.each([
  ['2027-03-20T19:29:30', 'Just now'],
  ['2027-03-20T19:35:00', 'Just now'],
  ['2027-03-17T10:00:00', '3 days ago'],
  ['2027-02-27T10:00:00', '27 February'],
])('formats the age of %s as %s', (date, expected) => {
  expect(formatTimeAgo(date, NOW, 'en')).toBe(expected);
});

it.each([
  [0, '0:00'],
  [24.9, '0:24'],
  [300, '5:00'],
])('formats %d seconds as %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});
