import { createContext } from 'react';

/** True inside a sheet, where text inputs must report their focus to the sheet. */
export const InsideSheetContext = createContext(false);

/** `{ sheetIds, setSheetIds, isFocused }`: a screen's open sheets, the topmost last, and its focus. */
export const OpenSheetsContext = createContext(null);

/** Holds `setHasOpenSheet`, which tells a layout to block its own controls while a sheet is open. */
export const SheetListenerContext = createContext(() => {});
