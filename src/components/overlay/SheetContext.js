import { createContext } from 'react';

/** True inside a sheet, where text inputs must report their focus to the sheet. */
export const InsideSheetContext = createContext(false);

/** `{ sheetIds, setSheetIds }`: the sheets that are open above a screen, the topmost last. */
export const OpenSheetsContext = createContext(null);
