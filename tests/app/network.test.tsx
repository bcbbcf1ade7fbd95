import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import Svg, { Text } from 'react-native-svg';

import { GROUP_COLORS } from '../../constants/colors';
import * as ordering from '../../src/domain/network/ordering/orderNetwork';
import { BEE_VISIT, FLY_VISIT, repeatSeed } from '../support/factories';
import {
  drawDiagram,
  findDiagram,
  getEdge,
  getLabelElements,
  openNetwork,
  renderSurveyOnPhone,
  tapDiagram,
  tapLabel,
  VIEWPORT,
} from '../support/networkScreen';
import { enterText, pressAndroidBack, pressButton, pressByRole, pressText } from '../support/renderApp';

const BUMBLEBEE_VISIT = { flowerName: 'ノアザミ', insectName: 'マルハナバチ', insectGroup: 'ハチ目' };
const RECORDS = [...repeatSeed(3, BEE_VISIT), FLY_VISIT, BUMBLEBEE_VISIT];
const UNNAMED_VISIT = { ...BEE_VISIT, flowerName: 'レンゲ', insectName: '' };

async function openDiagram(records = RECORDS) {
  await openNetwork(records);
  await drawDiagram();
}

describe('modes', () => {
  test('the toggle merges the insects of one group', async () => {
    await openNetwork(RECORDS);
    await findDiagram(2, 3);

    await pressByRole('tab', '虫のなかま');

    expect(await findDiagram(2, 2)).toBeOnTheScreen();
  });

  test('the screen opens on groups when only they have edges', async () => {
    await openNetwork([UNNAMED_VISIT]);
    await findDiagram(1, 1);

    expect(screen.getByRole('tab', { name: '虫のなかま' })).toBeSelected();
  });

  test('the list view has every partner with its count', async () => {
    await openNetwork(RECORDS);

    await pressButton('リストで見る');

    const rows = await screen.findAllByRole('button', { name: /、\d+回$/ });
    expect(rows).toHaveLength(3);
    expect(rows[0]).toHaveAccessibleName('ミツバチ、3回');
  });

  test('the list by insect opens the records of a pair', async () => {
    await openNetwork(RECORDS);
    await pressButton('リストで見る');
    await pressByRole('tab', '虫ごと');

    await pressButton('タンポポ、3回');

    expect(await screen.findByRole('heading', { name: 'タンポポとミツバチ' })).toBeOnTheScreen();
  });
});

describe('selection', () => {
  test('a node lists only its partners, with their counts', async () => {
    await openDiagram();

    await tapLabel('タンポポ');

    expect(await screen.findByRole('button', { name: 'ミツバチ、3回' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'ハナアブ、1回' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /マルハナバチ/ })).toBeNull();
  });

  test('a node with many partners lists the rest on request', async () => {
    await openDiagram(
      Array.from({ length: 21 }, (_, index) => ({ flowerName: '花', insectName: `${index + 10}号` })),
    );
    await tapLabel('花');

    await pressButton('ほかの1種類も見る');

    expect(screen.getByRole('button', { name: '30号、1回' })).toBeOnTheScreen();
  });

  test('a node dims the nodes that are not its partners', async () => {
    await openDiagram();

    await tapLabel('タンポポ');

    expect(getLabelElements('ミツバチ').at(-1).props.fillOpacity).toBe(1);
    expect(getLabelElements('マルハナバチ').at(-1).props.fillOpacity).toBeLessThan(1);
  });

  test('a tap beside a 1 px edge shows its pair', async () => {
    await openDiagram();
    const { midpoint } = getEdge(GROUP_COLORS.diptera);

    await tapDiagram({ x: midpoint.x, y: midpoint.y + 8 });

    expect(await screen.findByRole('heading', { name: /タンポポと\sハナアブ/ })).toBeOnTheScreen();
  });

  test('a partner row leads to the records of that pair only', async () => {
    await openDiagram();
    await tapLabel('タンポポ');
    await pressButton('ミツバチ、3回');

    await pressButton('記録を見る');

    expect(await screen.findAllByRole('button', { name: /^ミツバチ、タンポポ/ })).toHaveLength(3);
    expect(screen.queryByRole('button', { name: /ハナアブ/ })).toBeNull();
  });

  test("a node's record list omits the records that its count omits", async () => {
    await openNetwork([BEE_VISIT, { flowerName: 'タンポポ' }]);
    await drawDiagram();
    await tapLabel('タンポポ');

    await pressButton('記録を見る');

    expect(await screen.findAllByRole('button', { name: /、タンポポ、/ })).toHaveLength(1);
  });

  test.each([
    ['a tap on the background', () => tapDiagram({ x: VIEWPORT.width / 2, y: 1 })],
    ['a second tap on the node', () => tapLabel('タンポポ')],
    ['the close button', () => pressButton('えらぶのをやめる')],
  ])('%s closes the panel', async (_description, close) => {
    await openDiagram();
    await tapLabel('タンポポ');
    await screen.findByRole('button', { name: '記録を見る' });

    await close();

    expect(screen.queryByRole('button', { name: '記録を見る' })).toBeNull();
  });

  if (Platform.OS === 'android') {
    test('the back button closes the panel and stays on the screen', async () => {
      await openDiagram();
      await tapLabel('タンポポ');
      await screen.findByRole('button', { name: '記録を見る' });

      await pressAndroidBack();

      expect(screen.queryByRole('button', { name: '記録を見る' })).toBeNull();
      expect(await findDiagram()).toBeOnTheScreen();
    });
  }
});

describe('records without both names', () => {
  test('the footer is absent when every record is shown', async () => {
    await openDiagram();

    expect(screen.queryByText(/表示していません/)).toBeNull();
  });

  test('the empty state says which names are needed', async () => {
    await openNetwork([{ flowerName: 'タンポポ' }]);

    expect(await screen.findByText(/^花の名前と虫の名前が両方ある記録を/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: '図を画像にして送る' })).toBeNull();
  });

  test('a record completed from the footer is laid out once, on returning to the diagram', async () => {
    await openNetwork([...RECORDS, UNNAMED_VISIT]);
    await pressButton(/1件は表示していません/);
    const orderNetwork = jest.spyOn(ordering, 'orderNetwork');
    await pressButton(/レンゲ/);
    await enterText('虫の名前', 'クマバチ');
    await pressButton('保存');
    await screen.findByRole('heading', { name: '名前がそろっていない記録' });
    expect(orderNetwork).not.toHaveBeenCalled();

    await pressButton('もどる');

    expect(await findDiagram(3, 4)).toBeOnTheScreen();
    expect(orderNetwork).toHaveBeenCalledTimes(1);
  });
});

describe('a network of 400 insects', () => {
  const records = Array.from({ length: 400 }, (_, index) => ({
    flowerName: `花${index % 2}`,
    insectName: `虫${index}`,
  }));

  test('draws only the nearby labels, in views no larger than the viewport', async () => {
    await openDiagram(records);

    expect(screen.UNSAFE_getAllByType(Text).length).toBeLessThan(80);
    for (const { props } of screen.UNSAFE_getAllByType(Svg)) {
      expect(props.width).toBeLessThanOrEqual(VIEWPORT.width);
      expect(props.height).toBeLessThanOrEqual(VIEWPORT.height);
    }
  });

  test('links to the nearest plant while none is in view', async () => {
    await openDiagram(records);

    expect(await screen.findByRole('button', { name: '下にある花0へ' })).toBeOnTheScreen();
  });
});

test('the controls and a progress bar show while the ordering runs', async () => {
  await renderSurveyOnPhone(RECORDS);
  jest.spyOn(ordering, 'orderNetwork').mockImplementationOnce(async (_network, reportProgress) => {
    await reportProgress(0.25);
    return new Promise(() => undefined);
  });

  await pressButton('つながり');

  expect(await screen.findByRole('progressbar')).toHaveAccessibilityValue({ now: 25 });
  expect(screen.getByRole('tab', { name: '虫のなかま' })).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  await renderSurveyOnPhone(RECORDS);
  jest.spyOn(ordering, 'orderNetwork').mockRejectedValueOnce(new Error('out of memory'));
  await pressButton('つながり');

  await pressText('もう一度ためす');

  expect(await findDiagram(2, 3)).toBeOnTheScreen();
});
