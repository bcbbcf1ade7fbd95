import type { ExportFile, FileSharing, PdfRenderer } from '../../types/services';
import type { DevicePlatform } from '../fakes/devicePlatform';
import type { BrowserFileSystem } from './browserFileSystem';
import { applyFaults } from './faults';

/** A page cannot produce a PDF, so the file holds the HTML. It is downloaded as `.html`, ready to print. */
export function createBrowserPdfRenderer(fileSystem: BrowserFileSystem): PdfRenderer {
  return { renderPdf: async (html) => fileSystem.addTemporaryFile(new TextEncoder().encode(html)) };
}

export function createBrowserFileSharing(
  platform: DevicePlatform,
  fileSystem: BrowserFileSystem,
): FileSharing {
  async function downloadFile({ uri, fileName }: ExportFile): Promise<void> {
    await applyFaults('share');
    const link = document.createElement('a');
    link.href = fileSystem.getUrl(uri);
    link.download = fileName.replace(/\.pdf$/, '.html');
    link.click();
  }

  return {
    shareFile: downloadFile,
    saveToDirectory: platform === 'android' ? (file) => downloadFile(file).then(() => true) : null,
  };
}
