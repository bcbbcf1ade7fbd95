import { printToFileAsync } from 'expo-print';

import type { PdfRenderer } from '../types/services';

const A4_SIZE_PT = { width: 595, height: 842 };

/** iOS only. Android takes its margins from the document's `@page` rule. */
const MARGIN_PT = 36;

export const pdfRenderer: PdfRenderer = {
  async renderPdf(html) {
    const { uri } = await printToFileAsync({
      html,
      ...A4_SIZE_PT,
      margins: { top: MARGIN_PT, right: MARGIN_PT, bottom: MARGIN_PT, left: MARGIN_PT },
      // Otherwise Android scales the text by the device's font size setting.
      textZoom: 100,
    });
    return uri;
  },
};
