import { use, useEffect, useEffectEvent, useId } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

import { OpenSheetsContext } from './SheetContext';

/** Registers an open sheet with its host, hides the keyboard, and handles Android's back button. */
export function useSheetLifecycle(onClose) {
  const sheetId = useId();
  const { sheetIds, setSheetIds, isFocused } = use(OpenSheetsContext);
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
    setSheetIds((ids) => [...ids, sheetId]);
    return () => {
      Keyboard.dismiss();
      setSheetIds((ids) => ids.filter((id) => id !== sheetId));
    };
  }, [sheetId, setSheetIds]);

  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isFocused]);

  return { isCovered: sheetIds.slice(0, -1).includes(sheetId) };
}
