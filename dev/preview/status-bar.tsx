import { useEffect, useState, type ReactNode } from 'react';

const CLOCK_INTERVAL_MS = 10_000;
const timeFormat = new Intl.DateTimeFormat('en-GB', { timeStyle: 'short' });

export function StatusBar(): ReactNode {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const intervalId = setInterval(() => setNow(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return (
    <div className="status-bar" aria-hidden>
      <span>{timeFormat.format(now)}</span>
      <SignalAndBatteryIcon />
    </div>
  );
}

function SignalAndBatteryIcon(): ReactNode {
  return (
    <svg width="54" height="13" fill="none" stroke="currentColor" strokeLinecap="round">
      <path d="M2 11V9.5M7 11V7M12 11V4.5M17 11V2" strokeWidth="3" />
      <rect x="27.5" y="0.5" width="23" height="12" rx="4" opacity="0.45" />
      <rect x="29.5" y="2.5" width="19" height="8" rx="2" fill="currentColor" />
      <path d="M52.5 5v3" opacity="0.45" />
    </svg>
  );
}
