import { screen } from '@testing-library/react-native';

import { parseCsv } from '../../support/archives';
import { saveRecord, shootPhoto } from '../../support/captureActions';
import { findDiagram } from '../../support/networkScreen';
import { enterText, openSurvey, pressButton, renderApp } from '../../support/renderApp';
import { receiveSharedFile } from '../../support/sharedFiles';

// failOnSideEffects.ts makes fetch, XMLHttpRequest and WebSocket throw, and fails the test when one is called.
test('7. creating, classifying, viewing the network and exporting work without a network', async () => {
  const { fakes } = await renderApp();

  await pressButton('調査をつくる');
  await enterText('調査の名前', '公園');
  await pressButton('つくる');
  await openSurvey('公園');
  await shootPhoto();
  await pressButton(/^ハチ目・\d+%/);
  await enterText('花の名前', 'タンポポ');
  await saveRecord();
  await pressButton('つながり');
  expect(await findDiagram('1', '1')).toBeOnTheScreen();
  await pressButton('もどる');
  await pressButton('書き出す');
  await screen.findByText('ファイルの種類');
  await pressButton('書き出す');

  expect(parseCsv((await receiveSharedFile(fakes)).bytes)).toMatchObject([
    { survey: '公園', flower_name: 'タンポポ', insect_group: 'ハチ目', suggestion_1: 'ハチ目' },
  ]);
});
