import { strToU8, zipSync } from 'fflate';

import { MAX_ZIP_ENTRIES, readZipDirectory } from '../../../src/domain/zip/zipDirectory';
import { readZipEntry } from '../../../src/domain/zip/zipEntry';
import { createZipWriter } from '../../../src/domain/zip/zipWriter';

const CONTENT = strToU8('content');

function createReader(bytes) {
  return { sizeBytes: bytes.length, read: async (offset, length) => bytes.subarray(offset, offset + length) };
}

async function writeZip(entryCount) {
  const chunks = [];
  const zip = createZipWriter(async (chunk) => void chunks.push(chunk));
  for (let index = 0; index < entryCount; index += 1) {
    await zip.addBytes(String(index), CONTENT);
  }
  await zip.finish();
  return Buffer.concat(chunks);
}

async function readLastEntry(bytes) {
  const reader = createReader(bytes);
  const entry = (await readZipDirectory(reader)).at(-1);
  return { name: entry.name, text: Buffer.from(await readZipEntry(reader, entry, 100)).toString() };
}

describe('a ZIP64 file', () => {
  let zip64Bytes;

  beforeAll(async () => {
    zip64Bytes = await writeZip(65_536);
  });

  test('is read to its last entry', async () => {
    expect(await readLastEntry(zip64Bytes)).toEqual({ name: '65535', text: 'content' });
  });

  test('is rejected when it declares more than MAX_ZIP_ENTRIES', async () => {
    const bytes = Buffer.from(zip64Bytes);
    bytes.writeUInt32LE(MAX_ZIP_ENTRIES + 1, bytes.lastIndexOf('PK\x06\x06') + 32);

    await expect(readZipDirectory(createReader(bytes))).rejects.toMatchObject({ problem: 'tooLarge' });
  });
});

test('an offset beyond 4 GiB is read from the ZIP64 extra field', async () => {
  const expectedOffset = 5 * 2 ** 30;
  const offsetField = Buffer.alloc(8);
  offsetField.writeBigUInt64LE(BigInt(expectedOffset));
  // fflate refuses to write extra field 1, so the id is set afterwards.
  const bytes = Buffer.from(zipSync({ a: [CONTENT, { extra: { 2: offsetField } }] }));
  const headerStart = bytes.indexOf('PK\x01\x02');
  bytes.writeUInt32LE(0xffffffff, headerStart + 42);
  bytes.writeUInt16LE(1, headerStart + 46 + 'a'.length);

  const [entry] = await readZipDirectory(createReader(bytes));

  expect(entry.headerOffset).toBe(expectedOffset);
});

test('a comment after the directory is ignored', async () => {
  const bytes = Buffer.concat([await writeZip(1), Buffer.from('comment')]);
  bytes.writeUInt16LE('comment'.length, bytes.lastIndexOf('PK\x05\x06') + 20);

  expect(await readLastEntry(bytes)).toEqual({ name: '0', text: 'content' });
});
