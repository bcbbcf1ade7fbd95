import { screen } from '@testing-library/react-native';

import { SURVEY_NAME } from '../support/factories';
import { enterText, pressButton, pressByRole } from '../support/renderApp';
import { renderSurvey } from '../support/renderSurvey';

async function renderNameManager() {
  const app = await renderSurvey(
    ['タンポポ', 'タンポポ', 'たんぽぽ', 'タンポ'].map((flowerName) => ({ flowerName })),
  );
  await pressButton(`「${SURVEY_NAME}」のメニュー`);
  await pressButton('花と虫の名前をなおす');
  return app;
}

async function submitRename(rowLabel, name) {
  await pressButton(rowLabel);
  await enterText('花の名前', name);
  await pressButton('なおす');
}

function countSpellings({ fakes }) {
  const rows = fakes.database.query(
    'SELECT flower_name AS name, count(*) AS count FROM observations GROUP BY 1',
  );
  return Object.fromEntries(rows.map(({ name, count }) => [name, count]));
}

test('a name lists its spellings with their counts', async () => {
  await renderNameManager();

  expect(await screen.findByText('書き方：タンポポ 2件、たんぽぽ 1件')).toBeOnTheScreen();
});

test('renaming updates the records of every spelling', async () => {
  const app = await renderNameManager();

  await submitRename('タンポポ、3件', 'カントウタンポポ');

  expect(countSpellings(app)).toEqual({ カントウタンポポ: 3, タンポ: 1 });
});

test('renaming to a name in use asks for a confirmation that states the counts', async () => {
  await renderNameManager();

  await submitRename('タンポ、1件', 'たんぽぽ');

  expect(
    await screen.findByText(/「タンポ」の1件が「タンポポ」になり、あわせて4件になります/),
  ).toBeOnTheScreen();
});

test('a confirmed merge lists one name', async () => {
  await renderNameManager();
  await submitRename('タンポ、1件', 'たんぽぽ');

  await pressButton('まとめる');

  expect(await screen.findByRole('button', { name: 'タンポポ、4件' })).toBeOnTheScreen();
});

test('an empty name is rejected', async () => {
  await renderNameManager();

  await submitRename('タンポ、1件', '　');

  expect(await screen.findByText('名前を入れてください')).toBeOnTheScreen();
});

test('a field without names shows the empty state', async () => {
  await renderNameManager();

  await pressByRole('tab', '虫の名前');

  expect(await screen.findByText('名前はまだありません')).toBeOnTheScreen();
});
