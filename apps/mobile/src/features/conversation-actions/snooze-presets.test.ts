import { getSnoozePresets } from './snooze-presets';

it.each([
  ['oneHour', '2027-01-31T23:30'],
  ['threeHours', '2027-02-01T01:30'],
  ['tomorrow', '2027-02-01T09:00'],
  ['nextWeek', '2027-02-07T09:00'],
])('computes the %s preset in local time', (name, expectedTime) => {
  const presets = getSnoozePresets(new Date('2027-01-31T22:30'));

  expect(presets).toContainEqual({ name, snoozedUntil: new Date(expectedTime) });
});
