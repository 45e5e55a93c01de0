import { registerDevMenuItems } from 'expo-dev-client';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** Calls `onOpen` on Ctrl+Shift+Period in the browser, or from Expo's dev menu on a phone. */
export function useOpenTrigger(onOpen) {
  const openPanel = useEffectEvent(onOpen);

  useEffect(() => {
    if (Platform.OS !== 'web') {
      registerDevMenuItems([
        { name: 'Developer panel', callback: () => openPanel(), shouldCollapse: true },
      ]);
      return undefined;
    }

    function handleKeyDown({ ctrlKey, shiftKey, code }) {
      if (ctrlKey && shiftKey && code === 'Period') {
        openPanel();
      }
    }
    // A focused TextInput stops key events from bubbling.
    window.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => window.removeEventListener('keydown', handleKeyDown, { capture: true });
  }, []);
}
