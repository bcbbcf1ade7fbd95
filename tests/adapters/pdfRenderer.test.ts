import { printToFileAsync } from 'expo-print';

import { pdfRenderer } from '../../services/pdfRenderer';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf', numberOfPages: 2 })),
}));

test('returns the URI of the PDF', async () => {
  expect(await pdfRenderer.renderPdf('<p>花</p>')).toBe('file:///cache/Print/1.pdf');
});

test("renders on A4 pages, whatever the device's font size", async () => {
  await pdfRenderer.renderPdf('<p>花</p>');

  expect(printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ html: '<p>花</p>', width: 595, height: 842, textZoom: 100 }),
  );
});

test('rejects when the PDF cannot be written', async () => {
  jest
    .mocked(printToFileAsync)
    .mockRejectedValueOnce(new Error('An error occured while writing the PDF data'));

  await expect(pdfRenderer.renderPdf('')).rejects.toThrow('writing the PDF');
});
