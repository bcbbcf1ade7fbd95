const BYTES_PER_MB = 1e6;
const BYTES_PER_GB = 1e9;

/** Formats in decimal units, as the phone's own settings do: `0.4 MB`, `128 MB`, `1.2 GB`. */
export function formatByteSize(sizeBytes: number): string {
  const isGigabytes = Math.round(sizeBytes / BYTES_PER_MB) >= BYTES_PER_GB / BYTES_PER_MB;
  const value = sizeBytes / (isGigabytes ? BYTES_PER_GB : BYTES_PER_MB);
  return `${Number(value.toFixed(value < 10 ? 1 : 0))} ${isGigabytes ? 'GB' : 'MB'}`;
}
