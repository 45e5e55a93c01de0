import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 500;

/** Returns a function to call on each press. It returns true for the second tap of a double tap. */
export function useDoubleTapCheck() {
  const lastPressTimeRef = useRef(0);

  return function isDoubleTap() {
    if (Math.abs(Date.now() - lastPressTimeRef.current) < DOUBLE_TAP_INTERVAL_MS) {
      return true;
    }
    lastPressTimeRef.current = Date.now();
    return false;
  };
}
