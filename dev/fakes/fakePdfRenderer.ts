import type { PdfRenderer } from '../../types/services';
import type { MemoryFileSystem } from './memoryFileSystem';

export interface FakePdfRenderer extends PdfRenderer {
  /** The `html` of each successful call. */
  renderedHtml: string[];
  /** Makes `renderPdf` reject. */
  error: Error | null;
}

export function createFakePdfRenderer(fileSystem: MemoryFileSystem): FakePdfRenderer {
  const renderer: FakePdfRenderer = {
    renderedHtml: [],
    error: null,
    async renderPdf(html) {
      if (renderer.error) {
        throw renderer.error;
      }
      const uri = fileSystem.createTemporaryUri('Print', 'pdf');
      await fileSystem.writeBytes(uri, new TextEncoder().encode('%PDF-1.4\n%%EOF\n'));
      renderer.renderedHtml.push(html);
      return uri;
    },
  };
  return renderer;
}
