import { useCallback, useEffect, useRef } from 'react';

/** Calls `onIdle` once `timeoutMs` has passed. Returns the function that restarts the timeout. */
export function useIdleTimeout(onIdle: () => void, timeoutMs: number): () => void {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const latestOnIdle = useRef(onIdle);
  useEffect(() => {
    latestOnIdle.current = onIdle;
  });

  const restart = useCallback(() => {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => latestOnIdle.current(), timeoutMs);
  }, [timeoutMs]);

  useEffect(() => {
    restart();
    return () => clearTimeout(timer.current);
  }, [restart]);

  return restart;
}
