import { parseCsv } from '../../support/archives';
import { pressButton } from '../../support/renderApp';
import { renderSurvey } from '../../support/renderSurvey';
import { receiveSharedFile } from '../../support/sharedFiles';

test('10. the exported CSV has readable Japanese and the memo intact in one cell', async () => {
  const memo = '黄色,"大きい"';
  const { fakes } = await renderSurvey([{ flowerName: 'タンポポ', memo }]);

  await pressButton('書き出す');
  await pressButton('書き出す');

  const { bytes } = await receiveSharedFile(fakes);
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(parseCsv(bytes)).toEqual([expect.objectContaining({ flower_name: 'タンポポ', memo })]);
});
