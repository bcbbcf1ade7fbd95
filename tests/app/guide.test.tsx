import { screen } from '@testing-library/react-native';

import { GROUP_GUIDES } from '../../src/data/guide/groupGuides';
import { findDictionaryEntry } from '../../src/domain/dictionary';
import { INSECT_GROUP_KEYS } from '../../types/models';
import { pressButton, renderApp } from '../support/renderApp';

async function openTopic(title) {
  await renderApp();
  await pressButton('虫のガイド');
  await pressButton(title);
}

test.each([
  ['ハチ目', 'はねは4まい'],
  ['チョウ目', 'ストローのような口'],
  ['ハエ目', 'はねは2まい'],
  ['甲虫目', 'せなかにまっすぐな線'],
  ['カメムシ目', 'せなかに大きな三角'],
  ['その他', 'カニグモ'],
  ['ハチ？ アブ？', 'とても短い'],
  ['写真のとり方', '小さすぎる'],
  ['ハチに気をつけよう', 'ひとつでもあれば、すぐ119番'],
])('the guide opens the page %s', async (title, expectedText) => {
  await openTopic(title);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("a group page shows a member's family and scientific name", async () => {
  await openTopic('ハチ目');

  expect(await screen.findByText('ミツバチ科・Apis mellifera')).toBeOnTheScreen();
});

test('the page about bees links to the safety page', async () => {
  await openTopic('ハチ目');

  await pressButton('ハチに気をつけよう');

  expect(await screen.findByText('さされてしまったら')).toBeOnTheScreen();
});

test('back returns to the index after reading the next page', async () => {
  await openTopic('ハチ目');
  await pressButton('つぎ：チョウ目');
  await screen.findByText('ストローのような口');

  await pressButton('もどる');

  expect(await screen.findByText('6つのなかま')).toBeOnTheScreen();
});

test('the last page has no next button', async () => {
  await openTopic('ハチ？ アブ？');

  expect(screen.queryByRole('button', { name: /^つぎ/ })).toBeNull();
});

test.each(INSECT_GROUP_KEYS)('the dictionary puts every member of the %s page in that group', (groupKey) => {
  const groupKeys = GROUP_GUIDES[groupKey].members.map(
    (member) => findDictionaryEntry('insectName', member.title)?.groupKey,
  );

  expect(new Set(groupKeys)).toEqual(new Set([groupKey]));
});
