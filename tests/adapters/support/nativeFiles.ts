import { Directory, File, Paths } from 'expo-file-system';

// jest-expo backs these classes with the in-memory native module that expo-file-system ships.

export function putFile(uri: string, bytes: ArrayLike<number>) {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(Uint8Array.from(bytes));
  return file;
}

export function listFileUris(directory: Directory = Paths.cache): string[] {
  return directory.list().flatMap((entry) => (entry instanceof Directory ? listFileUris(entry) : entry.uri));
}

export function deleteAllFiles() {
  for (const entry of [...Paths.cache.list(), ...Paths.document.list()]) {
    entry.delete();
  }
}
