import { buf as computeCrc } from 'crc-32';
import { Zip, type ZipInputFile } from 'fflate';

import { STORED } from './zipFormat';

export type WriteChunk = (chunk: Uint8Array) => Promise<void>;

/** Await each call before the next. */
export interface ZipWriter {
  addBytes(name: string, bytes: Uint8Array): Promise<void>;
  /** Adds an entry whose content is the chunks that `produceChunks` writes. */
  addStream(name: string, produceChunks: (write: WriteChunk) => Promise<void>): Promise<void>;
  /** Writes the central directory. */
  finish(): Promise<void>;
}

/**
 * Streams a ZIP file to `write`. Entries are stored uncompressed, because JPEG data makes up nearly all of an archive.
 * fflate switches to ZIP64 above 65,535 entries or 4 GiB.
 */
export function createZipWriter(write: WriteChunk): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0).filter(({ length }) => length > 0)) {
      await write(chunk);
    }
  }

  const addStream: ZipWriter['addStream'] = async (name, produceChunks) => {
    // ZipPassThrough does the same, but its checksum takes nearly twice as long without a JIT.
    const entry: ZipInputFile = { filename: name, compression: STORED, size: 0, crc: 0 };
    zip.add(entry);
    await produceChunks((chunk) => {
      entry.size += chunk.length;
      entry.crc = computeCrc(chunk, entry.crc);
      entry.ondata?.(null, chunk as Uint8Array<ArrayBuffer>, false);
      return flushChunks();
    });
    entry.ondata?.(null, new Uint8Array(0), true);
    await flushChunks();
  };

  return {
    addStream,
    addBytes: (name, bytes) => addStream(name, (writeEntry) => writeEntry(bytes)),
    finish() {
      zip.end();
      return flushChunks();
    },
  };
}
