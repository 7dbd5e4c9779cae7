import { useEffect, useState } from 'react';

const MINUTE_MS = 60_000;

function startOfMinute(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

/** Looks every second, so it is right after a sleep or a clock change, but redraws once a minute. */
export function useCurrentMinute(): Date {
  const [minute, setMinute] = useState(startOfMinute);
  useEffect(() => {
    const timer = setInterval(() => setMinute(startOfMinute()), 1000);
    return () => clearInterval(timer);
  }, []);
  return new Date(minute);
}
