/** Characters that Windows, macOS or a URI reserves, and control characters. Android rejects brackets. */
const UNSAFE_CHARACTERS = /[\\/:*?"<>|[\]{}^`#%\p{Cc}\p{Cs}]/gu;

/** Leaves room for the date and extension within the 255-byte limit of file systems. */
const MAX_BASE_NAME_BYTES = 230;

/** Returns `baseName_YYYYMMDD.extension`, with unsafe characters and a leading dot replaced by underscores. */
export function buildExportFileName(baseName: string, localDate: string, extension: string): string {
  const safeName = baseName.replace(UNSAFE_CHARACTERS, '_').replace(/^\./, '_');
  const characters = Array.from(safeName);
  const encoder = new TextEncoder();
  while (encoder.encode(characters.join('')).length > MAX_BASE_NAME_BYTES) {
    characters.pop();
  }
  return `${characters.join('')}_${localDate.replaceAll('-', '')}.${extension}`;
}
