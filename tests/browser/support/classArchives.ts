import sharp from 'sharp';

import { updateSettings } from '../../../src/operations/updateSettings';
import { createDevice, exportFile } from '../../support/archives';
import { BEE_PHOTO_PATH } from './preview';

const FLOWER_NAMES = ['タンポポ', 'シロツメクサ', 'ハルジオン', 'ノアザミ'];
const INSECT_NAMES = [
  'セイヨウミツバチ',
  'ナミホシヒラタアブ',
  'ベニシジミ',
  'マメコガネ',
  'コアオハナムグリ',
];

/** Returns one archive per team, for `chooseFiles`. Each has 20 records: every flower with every insect. */
export async function createClassArchives(teamCount: number) {
  const photo = await sharp(BEE_PHOTO_PATH).resize(320).jpeg().toBuffer();
  const files = [];
  for (let teamNumber = 1; teamNumber <= teamCount; teamNumber += 1) {
    const observerName = `${teamNumber}班`;
    const { runtime, survey, observations } = await createDevice(
      FLOWER_NAMES.flatMap((flowerName) =>
        INSECT_NAMES.map((insectName) => ({ flowerName, insectName, observerName })),
      ),
      'みどり公園 5月',
    );
    const { fileSystem } = runtime.fakes;
    observations.forEach(({ photoPath }) => fileSystem.putFile(fileSystem.getDocumentUri(photoPath), photo));
    await updateSettings(runtime, { observerName });
    const { fileName, bytes } = await exportFile(runtime, { surveyId: survey.id });
    files.push({ name: fileName, mimeType: 'application/zip', buffer: Buffer.from(bytes) });
  }
  return { files, photo };
}
