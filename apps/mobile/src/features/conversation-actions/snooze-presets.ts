import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';

const MORNING_HOUR = 9;

export interface SnoozePreset {
  name: 'oneHour' | 'threeHours' | 'tomorrow' | 'nextWeek';
  snoozedUntil: Date;
}

export function getSnoozePresets(now: Date): SnoozePreset[] {
  const thisMorning = setHours(startOfDay(now), MORNING_HOUR);
  return [
    { name: 'oneHour', snoozedUntil: addHours(now, 1) },
    { name: 'threeHours', snoozedUntil: addHours(now, 3) },
    { name: 'tomorrow', snoozedUntil: addDays(thisMorning, 1) },
    { name: 'nextWeek', snoozedUntil: addDays(thisMorning, 7) },
  ];
}
