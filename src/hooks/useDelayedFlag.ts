import { useEffect, useState } from 'react';
import { useAppServices } from './useAppServices';

/** True once `isSet` has been true for `delayMs` without interruption. */
export function useDelayedFlag(isSet: boolean, delayMs: number): boolean {
  const { clock } = useAppServices();
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    setHasElapsed(false);
    return isSet ? clock.startTimeout(() => setHasElapsed(true), delayMs) : undefined;
  }, [clock, delayMs, isSet]);
  return isSet && hasElapsed;
}
