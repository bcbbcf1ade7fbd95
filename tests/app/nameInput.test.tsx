import { screen, waitFor } from '@testing-library/react-native';

import { findObservation } from '../../src/database/observationRepository';
import { enterText, pressButton } from '../support/renderApp';
import { renderSurvey } from '../support/renderSurvey';

const OTHER_RECORD = {
  flowerName: 'ヒマワリ',
  insectName: 'もんしろちょう',
  observedAt: '2026-05-17T08:00:00+09:00',
};

/** Opens the editor on a record with `fields`, in a survey that also holds OTHER_RECORD. */
async function openEditor(fields = {}) {
  const record = { observedAt: '2026-05-17T09:15:00+09:00', ...fields };
  const { runtime, seeded } = await renderSurvey([record, OTHER_RECORD]);
  await pressButton(/09:15/);
  await screen.findByRole('button', { name: 'ヒマワリ' });
  return {
    async saveRecord() {
      await pressButton('保存');
      await waitFor(() => expect(screen.queryByLabelText('花の名前')).toBeNull());
      return runtime.database.read((sql) => findObservation(sql, seeded.observations[0].id));
    },
  };
}

test('pressing a recent name fills the field', async () => {
  const { saveRecord } = await openEditor();

  await pressButton('ヒマワリ');

  expect((await saveRecord()).flowerName).toBe('ヒマワリ');
});

test('a recent name replaces the name that the field holds', async () => {
  await openEditor({ flowerName: 'コスモス' });

  await pressButton('ヒマワリ');

  expect(screen.getByLabelText('花の名前')).toHaveDisplayValue('ヒマワリ');
});

test('a completion replaces the typed hiragana', async () => {
  await openEditor();

  await enterText('花の名前', 'しろつ');
  await pressButton('シロツメクサ');

  expect(screen.getByLabelText('花の名前')).toHaveDisplayValue('シロツメクサ');
});

test('typing does not write text back to the input, which would end kana composition', async () => {
  await openEditor();
  const input = screen.getByLabelText('花の名前');

  await enterText('花の名前', 'ﾀﾝﾎ　ｐ');

  expect(screen.getByLabelText('花の名前')).toBe(input);
  expect(input.props.value ?? input.props.defaultValue).toBe('');
});

test('a name that is not in the dictionary is saved', async () => {
  const { saveRecord } = await openEditor();

  await enterText('花の名前', 'なぞの白い花');
  await screen.findByText('候補にない名前も、そのまま使えます');

  expect((await saveRecord()).flowerName).toBe('なぞの白い花');
});

test('the clear button empties the name', async () => {
  const { saveRecord } = await openEditor({ flowerName: 'コスモス' });

  await pressButton('花の名前を消す');

  expect((await saveRecord()).flowerName).toBe('');
});

test('a dictionary name shows its family', async () => {
  await openEditor({ flowerName: 'シロツメクサ' });

  expect(screen.getByText('マメ科')).toBeOnTheScreen();
});

test.each([
  ['a dictionary insect', 'ヒラタアブ', 'ハエ目'],
  ['a survey name that is in the dictionary', 'もんしろちょう', 'チョウ目'],
])('choosing %s fills an empty group', async (_description, insectName, insectGroup) => {
  const { saveRecord } = await openEditor();

  await pressButton(insectName);

  expect(await saveRecord()).toMatchObject({ insectName, insectGroup });
});

test('choosing an insect keeps the group that the user chose', async () => {
  const { saveRecord } = await openEditor({ insectGroup: 'ハチ目' });

  await pressButton('もんしろちょう');

  expect((await saveRecord()).insectGroup).toBe('ハチ目');
});

test("the chosen group's names are offered first", async () => {
  await openEditor({ insectGroup: '甲虫目' });

  await enterText('虫の名前', 'はな');

  expect(screen.getAllByRole('button', { name: /^ハナ/ })[0]).toHaveAccessibleName('ハナムグリ');
});
