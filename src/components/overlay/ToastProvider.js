import { createContext, use, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const DURATIONS_MS = { success: 2500, error: 7000 };

const ShowToastContext = createContext(null);
export const CurrentToastContext = createContext(null);

/** @returns {(message: string, tone?: 'success' | 'error') => void} */
export function useToast() {
  return use(ShowToastContext);
}

/** Holds the current toast above the navigator, so it outlives the screen that showed it. */
export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setToast(null), DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  function showToast(message, tone = 'success') {
    setToast({ message, tone });
    AccessibilityInfo.announceForAccessibility(message);
  }

  return (
    <ShowToastContext value={showToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}
