import { fromByteArray } from 'base64-js';

import type { AppServices } from '../../types/services';
import { listPhotoCandidates } from '../database/reportQueries';
import { getCenterSquare, limitLongEdge } from '../domain/imageSize';
import type { ReportPhoto } from '../domain/report/reportData';
import type { Progress } from './progress';
import type { AppRuntime } from './runtime';

const MAX_PHOTO_COUNT = 6;
/** The later candidates replace photos that cannot be read. */
const MAX_CANDIDATE_COUNT = 30;
/** About 300 dpi at the printed size. */
const PHOTO_EDGE_PX = 640;
const PHOTO_QUALITY = 0.75;

/** Returns null when the photo is missing or unreadable. Encoding it again leaves no EXIF position in it. */
async function encodePhoto(
  { fileSystem, imageProcessor }: AppServices,
  photoPath: string,
): Promise<string | null> {
  const image = await imageProcessor.open(fileSystem.getDocumentUri(photoPath)).catch(() => null);
  if (image === null) {
    return null;
  }
  try {
    const crop = getCenterSquare(image);
    const uri = await image.saveJpeg({
      crop,
      size: limitLongEdge(crop, PHOTO_EDGE_PX),
      quality: PHOTO_QUALITY,
    });
    return fromByteArray(await fileSystem.readBytes(uri).finally(() => fileSystem.deleteFile(uri)));
  } finally {
    image.release();
  }
}

export async function loadReportPhotos(
  { services, database }: AppRuntime,
  surveyId: string,
  progress: Progress,
): Promise<ReportPhoto[]> {
  const candidates = await database.read((sql) => listPhotoCandidates(sql, surveyId, MAX_CANDIDATE_COUNT));
  const photos: ReportPhoto[] = [];
  for (const { photoPath, ...caption } of candidates) {
    await progress.report(photos.length / MAX_PHOTO_COUNT);
    const jpegBase64 = await encodePhoto(services, photoPath);
    if (jpegBase64 !== null) {
      photos.push({ caption, jpegBase64 });
    }
    if (photos.length === MAX_PHOTO_COUNT) {
      break;
    }
  }
  return photos;
}
