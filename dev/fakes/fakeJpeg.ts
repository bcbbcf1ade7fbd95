import type { Size } from '../../types/services';

// A fake JPEG has no pixels: it is the start marker, a comment segment holding JSON, zero padding and the end marker.
const HEADER = [0xff, 0xd8, 0xff, 0xfe];
const END_MARKER = [0xff, 0xd9];
const LENGTH_FIELD_BYTES = 2;
const COMMENT_OFFSET = HEADER.length + LENGTH_FIELD_BYTES;

export const PHONE_PHOTO_SIZE: Size = { width: 3024, height: 4032 };

let imageCount = 0;

/** Each call returns different bytes, at least `minByteLength` of them. */
export function createFakeJpeg({ width, height }: Size = PHONE_PHOTO_SIZE, minByteLength = 0): Uint8Array {
  imageCount += 1;
  const comment = new TextEncoder().encode(JSON.stringify({ width, height, imageNumber: imageCount }));
  const bytes = new Uint8Array(Math.max(minByteLength, COMMENT_OFFSET + comment.length + END_MARKER.length));
  bytes.set([...HEADER, 0, LENGTH_FIELD_BYTES + comment.length]);
  bytes.set(comment, COMMENT_OFFSET);
  bytes.set(END_MARKER, bytes.length - END_MARKER.length);
  return bytes;
}

/** Throws when `bytes` are not a complete result of `createFakeJpeg`. */
export function getFakeJpegSize(bytes: Uint8Array): Size {
  const hasHeader = HEADER.every((byte, index) => bytes[index] === byte);
  const hasEndMarker = END_MARKER.every((byte, index) => bytes.at(index - END_MARKER.length) === byte);
  if (!hasHeader || !hasEndMarker) {
    throw new Error(`the ${bytes.length} bytes are not a readable image`);
  }
  const commentEnd = HEADER.length + (bytes[COMMENT_OFFSET - 1] ?? 0);
  const { width, height }: Size = JSON.parse(
    new TextDecoder().decode(bytes.slice(COMMENT_OFFSET, commentEnd)),
  );
  return { width, height };
}
