import { useEffect, useRef, useState } from 'react';
import type { ViewProps } from 'react-native';

/** A thumb resting on the screen must not keep it out of date while it shows as live. */
const MAX_HOLD_MS = 2000;
const RELEASE_DELAY_MS = 150;

type TouchHandlers = Pick<ViewProps, 'onTouchStart' | 'onTouchEnd' | 'onTouchCancel'>;

/** Returns `value` as it was when a finger came down, until that finger lifts. */
export function useHeldValue<Value>(value: Value): [Value, TouchHandlers] {
  const [held, setHeld] = useState<{ value: Value } | null>(null);
  const releaseTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(releaseTimerRef.current), []);

  function scheduleRelease(delayMs: number): void {
    clearTimeout(releaseTimerRef.current);
    releaseTimerRef.current = setTimeout(() => setHeld(null), delayMs);
  }

  const handlers: TouchHandlers = {
    onTouchStart() {
      setHeld((current) => current ?? { value });
      if (held === null) scheduleRelease(MAX_HOLD_MS);
    },
    onTouchEnd: () => scheduleRelease(RELEASE_DELAY_MS),
    onTouchCancel: () => scheduleRelease(RELEASE_DELAY_MS),
  };
  return [held ? held.value : value, handlers];
}
