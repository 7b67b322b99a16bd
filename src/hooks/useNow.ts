import { useEffect, useState } from 'react';

import { MINUTE_MS, SECOND_MS } from '../utils/dates';

/** Returns the current time in epoch milliseconds, rounded down to a multiple of `resolutionMs`. */
export function useNow(resolutionMs: number = MINUTE_MS): number {
  const [now, setNow] = useState(() => getRoundedNow(resolutionMs));

  useEffect(() => {
    // Polling also follows a resume from the background and a change of the device's clock.
    const timer = setInterval(() => setNow(getRoundedNow(resolutionMs)), SECOND_MS);
    return () => clearInterval(timer);
  }, [resolutionMs]);

  return now;
}

function getRoundedNow(resolutionMs: number): number {
  return Math.floor(Date.now() / resolutionMs) * resolutionMs;
}
