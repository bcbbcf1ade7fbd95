const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
const START_OF_SCAN = 0xda;

/** APP1 holds EXIF and XMP, and APP13 holds IPTC. Each can contain a position. */
const METADATA_MARKERS = [0xe1, 0xed];

/** SOF0 to SOF15. C4, C8 and CC are other segments. */
const FRAME_MARKERS = [0xc0, 0xc1, 0xc2, 0xc3, 0xc5, 0xc6, 0xc7, 0xc9, 0xca, 0xcb, 0xcd, 0xce, 0xcf];

interface Segment {
  marker: number;
  start: number;
  end: number;
}

function readUint16(bytes: Uint8Array, offset: number): number {
  return (bytes[offset] ?? 0) * 256 + (bytes[offset + 1] ?? 0);
}

/** Returns the segments before the compressed pixels, up to the first malformed one. */
function listHeaderSegments(bytes: Uint8Array): Segment[] {
  const segments: Segment[] = [];
  let start = 2;
  while (bytes[start] === MARKER_PREFIX && bytes[start + 1] !== START_OF_SCAN) {
    const marker = bytes[start + 1] ?? 0;
    // Any number of FF bytes may precede a marker.
    const end = marker === MARKER_PREFIX ? start + 1 : start + 2 + readUint16(bytes, start + 2);
    if (end > bytes.length) {
      break;
    }
    segments.push({ marker, start, end });
    start = end;
  }
  return segments;
}

export function hasJpegSignature(bytes: Uint8Array): boolean {
  return bytes[0] === MARKER_PREFIX && bytes[1] === START_OF_IMAGE && bytes[2] === MARKER_PREFIX;
}

/** Returns the larger of the width and height in the frame header, or 0 when there is none. */
export function readJpegLongEdge(bytes: Uint8Array): number {
  const frame = listHeaderSegments(bytes).find(({ marker }) => FRAME_MARKERS.includes(marker));
  return frame ? Math.max(readUint16(bytes, frame.start + 5), readUint16(bytes, frame.start + 7)) : 0;
}

/** Returns a copy without EXIF, XMP and IPTC segments. The pixels are not re-encoded. */
export function removeJpegMetadata(bytes: Uint8Array): Uint8Array {
  const result = new Uint8Array(bytes.length);
  let resultLength = 0;
  let keptStart = 0;

  function copyUntil(keptEnd: number): void {
    result.set(bytes.subarray(keptStart, keptEnd), resultLength);
    resultLength += keptEnd - keptStart;
  }

  for (const { marker, start, end } of listHeaderSegments(bytes)) {
    if (METADATA_MARKERS.includes(marker)) {
      copyUntil(start);
      keptStart = end;
    }
  }
  copyUntil(bytes.length);
  return result.slice(0, resultLength);
}
