import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { PAGE_MARGIN_POINTS } from '../domain/pdf/html';

// Only iOS reads this option. Android takes the margins from the document's @page rule.
const MARGINS = {
  top: PAGE_MARGIN_POINTS,
  right: PAGE_MARGIN_POINTS,
  bottom: PAGE_MARGIN_POINTS,
  left: PAGE_MARGIN_POINTS,
};

export const printer = {
  /** Prints `html` on US Letter pages and returns the bytes of the PDF. */
  async createPdf(html) {
    const { uri } = await printToFileAsync({ html, margins: MARGINS });
    const file = new File(uri);
    try {
      return await file.bytes();
    } finally {
      file.delete();
    }
  },
};
