import { fireEventAsync, screen } from '@testing-library/react-native';

import { repeatSeed } from '../support/factories';
import { enterText, pressButton, pressByRole } from '../support/renderApp';
import { renderSurvey } from '../support/renderSurvey';

const RECORDS = ['アブ', 'チョウ', 'ハチ'].map((insectName) => ({ insectName }));

async function startSelection(insectName) {
  await fireEventAsync(await screen.findByText(insectName), 'longPress');
}

/** Opens a survey of RECORDS and selects アブ and チョウ. */
async function renderSelection() {
  const app = await renderSurvey(RECORDS);
  await startSelection('アブ');
  await pressByRole('checkbox', /^チョウ/);
  return app;
}

function listColumn({ fakes }, column) {
  return fakes.database
    .query(`SELECT ${column} AS value FROM observations ORDER BY insect_name`)
    .map((row) => row.value);
}

test('a name is set on the selected records only', async () => {
  const app = await renderSelection();

  await pressButton('なおす');
  await pressButton('花の名前');
  await enterText('花の名前', ' ﾀﾝﾎﾟﾎﾟ ');
  await pressButton('決定');
  await pressButton('かえる');

  expect(listColumn(app, 'flower_name')).toEqual(['タンポポ', 'タンポポ', '']);
});

test('the rows show a bulk change at once', async () => {
  await renderSelection();

  await pressButton('なおす');
  await pressButton('していたこと');
  await pressByRole('radio', 'していたこと、花粉');
  await pressButton('かえる');

  expect(await screen.findAllByText('5/17 10:42・花粉')).toHaveLength(2);
});

test('the confirmation states the count, field and value', async () => {
  await renderSelection();

  await pressButton('なおす');
  await pressButton('天気');
  await pressByRole('radio', '天気、雨');

  expect(await screen.findByText('2件の天気を 「雨」にしますか？')).toBeOnTheScreen();
});

test('a group typed in hiragana is stored as the bundled display name', async () => {
  const app = await renderSelection();

  await pressButton('なおす');
  await pressButton('虫のなかま');
  await enterText('ほかのなかまを書く', 'はち目');
  await pressButton('決定');
  await pressButton('かえる');

  expect(listColumn(app, 'insect_group')).toEqual(['ハチ目', 'ハチ目', null]);
});

test('the selected records move to a survey created in the picker', async () => {
  const app = await renderSelection();

  await pressButton('うつす');
  await pressButton('調査をつくる');
  await enterText('調査の名前', '花だん');
  await pressButton('つくる');
  await screen.findByText('2件を「花だん」に うつしますか？');
  await pressButton('うつす');

  expect(listColumn(app, '(SELECT name FROM surveys WHERE id = survey_id)')).toEqual([
    '花だん',
    '花だん',
    'みどり公園',
  ]);
});

test('deleting the selection leaves the other record with its files', async () => {
  const app = await renderSelection();

  await pressButton('削除');
  await pressButton('削除する');

  expect(listColumn(app, 'insect_name')).toEqual(['ハチ']);
  expect(app.fakes.fileSystem.listFiles()).toHaveLength(2);
});

test('selecting all includes the records beyond the loaded page', async () => {
  await renderSurvey([...repeatSeed(199), { insectName: 'アブ' }]);
  await startSelection('アブ');

  await pressButton('すべて');

  expect(await screen.findByText('200件をえらんだ')).toBeOnTheScreen();
});

test('changing the filter clears the selection, so that hidden records are not deleted', async () => {
  await renderSelection();

  await pressButton('記録をさがす');

  expect(screen.getByRole('button', { name: '削除' })).toBeDisabled();
});
