import { createContext } from 'react';

/** True inside a sheet, where text inputs must report their focus to the sheet. */
export const InsideSheetContext = createContext(false);

/** `{ sheetIds, setSheetIds, isFocused }`: a screen's open sheets, the topmost last, and its focus. */
export const OpenSheetsContext = createContext(null);

/** Holds `setHasOpenSheet`, through which a layout covers its own controls beside a screen's sheet. */
export const SheetListenerContext = createContext(() => {});
