import { screen } from '@testing-library/react-native';

import { GROUP_COLORS } from '../../../constants/colors';
import { BEE_VISIT, FLY_VISIT, repeatSeed } from '../../support/factories';
import { drawDiagram, getEdge, openNetwork, tapDiagram, tapLabel } from '../../support/networkScreen';

const RECORDS = [...repeatSeed(3, BEE_VISIT), FLY_VISIT];

test('8. the honeybee edge has weight 3 and is thicker than the hoverfly edge, and the dandelion counts 4', async () => {
  await openNetwork(RECORDS);
  await drawDiagram();
  const beeEdge = getEdge(GROUP_COLORS.hymenoptera);
  const flyEdge = getEdge(GROUP_COLORS.diptera);

  expect([beeEdge.strokeWidth, flyEdge.strokeWidth]).toEqual([8, 1]);
  await tapDiagram(beeEdge.midpoint);
  expect(await screen.findByText('3回きました')).toBeOnTheScreen();
  await tapDiagram(flyEdge.midpoint);
  expect(await screen.findByText('1回きました')).toBeOnTheScreen();
  await tapLabel('タンポポ');
  expect(await screen.findByText('4件・2種類の虫がきました')).toBeOnTheScreen();
});

test('9. the footer says that 1 record without an insect name is not shown', async () => {
  await openNetwork([...RECORDS, { flowerName: 'タンポポ' }]);

  expect(await screen.findByText('名前がそろっていない1件は表示していません')).toBeOnTheScreen();
});
