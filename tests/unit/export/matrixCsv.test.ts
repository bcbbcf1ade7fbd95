import { createDevice, exportFile, parseCsv } from '../../support/archives';
import { repeatSeed } from '../../support/factories';

async function exportMatrix(seeds, insectField = 'insectName') {
  const { runtime } = await createDevice(seeds);
  return (await exportFile(runtime, { format: 'matrix', insectField })).bytes;
}

test('rows are plants, columns are insects and absent pairs are 0', async () => {
  const bytes = await exportMatrix([
    ...repeatSeed(3, { flowerName: 'タンポポ', insectName: 'ミツバチ' }),
    { flowerName: 'タンポポ', insectName: 'ハナアブ' },
    { flowerName: 'アザミ', insectName: 'ミツバチ' },
    { flowerName: 'ハルジオン' },
  ]);

  expect(parseCsv(bytes)).toEqual([
    { flower_name: 'タンポポ', ミツバチ: '3', ハナアブ: '1' },
    { flower_name: 'アザミ', ミツバチ: '1', ハナアブ: '0' },
  ]);
});

test('the columns can be insect groups', async () => {
  const bytes = await exportMatrix([{ flowerName: 'タンポポ', insectGroup: 'ハチ目' }], 'insectGroup');

  expect(parseCsv(bytes)).toEqual([{ flower_name: 'タンポポ', ハチ目: '1' }]);
});

test('row and column names that look like formulas stay text', async () => {
  const bytes = await exportMatrix([{ flowerName: '=1+1', insectName: '@A1' }]);

  expect(parseCsv(bytes)).toEqual([{ flower_name: "'=1+1", "'@A1": '1' }]);
});

test('records without a complete pair are rejected', async () => {
  await expect(exportMatrix([{ flowerName: 'タンポポ' }])).rejects.toMatchObject({
    userMessage: expect.stringContaining('両方がそろった記録がありません'),
  });
});
