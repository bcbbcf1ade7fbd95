import { screen } from '@testing-library/react-native';

import appConfig from '../../app.json';
import { MAX_OBSERVER_NAME_LENGTH } from '../../constants/limits';
import { getSettings } from '../../src/database/settingsRepository';
import { updateSettings } from '../../src/operations/updateSettings';
import { enterText, pressButton, pressByRole, renderApp } from '../support/renderApp';

async function openSettings(seed?) {
  const app = await renderApp({ seed });
  await pressButton('設定');
  await screen.findByText('バージョン');
  return app;
}

async function saveObserverName(text) {
  await pressButton('記録する人');
  await enterText('ニックネームや班の名前', text);
  await pressButton('保存');
}

describe('observer name', () => {
  test('is stored and shown in its normalised form', async () => {
    const { runtime } = await openSettings();

    await saveObserverName('　３班　');

    expect(await screen.findByText('3班')).toBeOnTheScreen();
    expect((await runtime.database.read(getSettings)).observerName).toBe('3班');
  });

  test('is removed by saving an empty field', async () => {
    await openSettings((runtime) => updateSettings(runtime, { observerName: '3班' }));

    await saveObserverName('');

    expect(await screen.findByText('名前を入れない')).toBeOnTheScreen();
  });

  test('is rejected when it exceeds MAX_OBSERVER_NAME_LENGTH', async () => {
    const { runtime } = await openSettings();

    await saveObserverName('あ'.repeat(MAX_OBSERVER_NAME_LENGTH + 1));

    expect(await screen.findByText(/30文字までにしてください/)).toBeOnTheScreen();
    expect((await runtime.database.read(getSettings)).observerName).toBe('');
  });
});

describe('haptics', () => {
  test('stop after the switch is turned off', async () => {
    const { fakes } = await openSettings();
    await pressByRole('switch', 'ボタンのしん動');
    await screen.findByRole('switch', { checked: false });
    fakes.playedHaptics.length = 0;

    await pressButton('プライバシー');

    expect(fakes.playedHaptics).toEqual([]);
  });

  test('stay off after a relaunch', async () => {
    const app = await openSettings();
    await pressByRole('switch', 'ボタンのしん動');
    await screen.findByRole('switch', { checked: false });

    await app.relaunch();
    await pressButton('設定');

    expect(await screen.findByRole('switch', { name: 'ボタンのしん動' })).not.toBeChecked();
  });
});

describe('backup', () => {
  test('says when no archive has been created', async () => {
    await openSettings();

    expect(screen.getByText('まだ書き出していません')).toBeOnTheScreen();
  });

  test("shows the last archive time in the device's zone", async () => {
    await openSettings((runtime) => updateSettings(runtime, { lastArchiveAt: '2026-05-16T23:30:00.000Z' }));

    expect(screen.getByText('前回：2026年5月17日 08:30')).toBeOnTheScreen();
  });

  test.each([
    ['バックアップを書き出す', '書き出す'],
    ['ファイルを読みこむ', 'ファイルを読みこむ'],
  ])('%s opens its screen', async (rowLabel, title) => {
    await openSettings();

    await pressButton(rowLabel);

    expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
  });
});

describe('storage', () => {
  test('shows the size of the documents directory', async () => {
    await openSettings(({ fakes: { fileSystem } }) =>
      fileSystem.putFile(fileSystem.getDocumentUri('photos/a.jpg'), new Uint8Array(2_500_000)),
    );

    expect(await screen.findByText('2.5 MB')).toBeOnTheScreen();
  });

  test('says that the size is unknown when measuring fails', async () => {
    await openSettings(({ services }) =>
      jest.spyOn(services.fileSystem, 'getDirectorySize').mockRejectedValue(new Error('EIO')),
    );

    expect(await screen.findByText('わかりません')).toBeOnTheScreen();
  });
});

describe('about', () => {
  test('shows the version from app.json', async () => {
    await openSettings();

    expect(screen.getByText(appConfig.expo.version)).toBeOnTheScreen();
  });

  test.each([
    ['プライバシー', 'インターネットを使いません'],
    ['虫の候補について', 'まちがえることがあります'],
  ])('%s opens its statement', async (rowLabel, expectedText) => {
    await openSettings();

    await pressButton(rowLabel);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('shows the full text of a licence', async () => {
    await openSettings();

    await pressButton('ライセンス');
    await pressButton('DotGothic16');

    expect(await screen.findByText(/THE FONT SOFTWARE IS PROVIDED "AS IS"/)).toBeOnTheScreen();
  });
});
