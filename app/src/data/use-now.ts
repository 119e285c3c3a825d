import { useEffect, useState } from 'react';
import { useServices } from '../services';

const minuteMs = 60_000;

/** The time, to the minute, so that a screen left open notices when a day ends. */
export function useNow(): Date {
  const { clock, foreground } = useServices();
  const [now, setNow] = useState(clock);
  useEffect(() => {
    const tick = () => setNow(clock());
    const timer = setInterval(tick, minuteMs);
    const stop = foreground.subscribe(tick);
    return () => {
      clearInterval(timer);
      stop();
    };
  }, [clock, foreground]);
  return now;
}
