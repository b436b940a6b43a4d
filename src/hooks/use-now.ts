import { useEffect, useState } from 'react';
import { useApp } from './use-app';

/** The app's time, read again every `everyMs`. */
export function useNow(everyMs = 10_000): Date {
  const { clock } = useApp();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), everyMs);
    return () => clearInterval(timer);
  }, [clock, everyMs]);
  return now;
}
