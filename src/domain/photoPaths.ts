const PHOTO_DIRECTORY = 'photos';

/** Returns the path, relative to the documents directory, of the photo named `fileId`. */
export function buildPhotoPath(fileId: string): string {
  return `${PHOTO_DIRECTORY}/${fileId}.jpg`;
}

export function getThumbnailPath(photoPath: string): string {
  return photoPath.replace(/\.jpg$/, '.thumb.jpg');
}
