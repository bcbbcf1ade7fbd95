import { screen } from '@testing-library/react-native';

import { FAKE_PNG_BASE64 } from '../../dev/fakes/fakeSvgRasterizer';
import { BEE_VISIT, FLY_VISIT } from '../support/factories';
import { findDiagram, openNetwork } from '../support/networkScreen';
import { pressButton, pressByRole } from '../support/renderApp';
import { receiveSharedFile } from '../support/sharedFiles';

const RECORDS = [{ ...BEE_VISIT, weather: 'sunny' }, FLY_VISIT];

async function shareImage(fakes) {
  await pressButton('図を画像にして送る');
  return receiveSharedFile(fakes);
}

test('the diagram is shared as a PNG named after the survey', async () => {
  const { fakes } = await openNetwork(RECORDS);

  const file = await shareImage(fakes);

  expect(file).toMatchObject({ fileName: 'みどり公園_つながり_20260517.png', mimeType: 'image/png' });
  expect(Buffer.from(file.bytes).toString('base64')).toBe(FAKE_PNG_BASE64);
});

test('the image of a filtered network names the filter', async () => {
  const { fakes } = await openNetwork(RECORDS);
  await pressButton('しぼりこむ');
  await pressByRole('checkbox', '天気、晴れ');
  await pressButton('結果を見る');
  await findDiagram(1, 1);

  await shareImage(fakes);

  const [{ svgXml }] = fakes.svgRasterizer.requests;
  expect(svgXml).toContain('天気：晴れ');
  expect(svgXml).not.toContain('ハナアブ');
});

test('a failed rasterisation shows an error and can be repeated', async () => {
  const { fakes } = await openNetwork(RECORDS);
  fakes.svgRasterizer.mode = 'error';
  await pressButton('図を画像にして送る');
  await screen.findByText(/うまくいきませんでした/);
  await pressButton('とじる');
  fakes.svgRasterizer.mode = 'complete';

  expect((await shareImage(fakes)).mimeType).toBe('image/png');
});

test('a full disk gives the storage message and shares nothing', async () => {
  const { fakes } = await openNetwork(RECORDS);
  fakes.fileSystem.setAvailableBytes(0);

  await pressButton('図を画像にして送る');

  expect(await screen.findByText(/空き容量が足りません/)).toBeOnTheScreen();
  expect(fakes.fileSharing.sharedFiles).toEqual([]);
});
