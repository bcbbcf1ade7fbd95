const objectUrls = new WeakMap<Uint8Array, string>();

/** Returns a `blob:` URL of `bytes`, the same one on each call. */
export function getObjectUrl(bytes: Uint8Array): string {
  const url = objectUrls.get(bytes) ?? URL.createObjectURL(new Blob([new Uint8Array(bytes)]));
  objectUrls.set(bytes, url);
  return url;
}
