import { useEffect, useMemo, useState } from 'react';
import { useAppSelector } from '../hooks';
import { selectClockOffsetMs, selectIsForeground } from './connection-slice';

/** Returns the time on the server's clock, updated every `intervalMs` and on return to the foreground. */
export function useServerTime(intervalMs: number): Date {
  const clockOffsetMs = useAppSelector(selectClockOffsetMs);
  const isForeground = useAppSelector(selectIsForeground);
  const [phoneTimeMs, setPhoneTimeMs] = useState(() => Date.now());

  useEffect(() => {
    if (!isForeground) {
      return;
    }
    const remainingMs = Math.min(phoneTimeMs + intervalMs - Date.now(), intervalMs);
    const timer = setTimeout(() => setPhoneTimeMs(Date.now()), Math.max(remainingMs, 0));
    return () => clearTimeout(timer);
  }, [intervalMs, isForeground, phoneTimeMs]);

  return useMemo(() => new Date(phoneTimeMs + clockOffsetMs), [phoneTimeMs, clockOffsetMs]);
}
