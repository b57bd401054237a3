import {useEffect, useState} from 'react';
import {useDependencies} from './useDependencies';

const TICK_INTERVAL_MS = 60_000;

/** The current time, refreshed each minute, for what a screen derives from it. */
export function useNow(): Date {
  const {clock} = useDependencies();
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(() => {
    const timer = setInterval(() => setNow(clock.getNow()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);

  return now;
}
