import { getCurvePoint } from '../../../src/domain/network/edgeCurve';
import { findSelectionAt } from '../../../src/domain/network/hitTest';
import { generateNetwork, MEMMOTT_SIZE } from '../../support/generateNetwork';
import { createLayout, createNetwork } from './fixtures';

const TOLERANCE = 22;
const THIN_EDGE = { plant: 'ノアザミ', insect: 'ハナアブ' };

let layout;
let smallPlant;

beforeAll(async () => {
  layout = await createLayout(
    createNetwork([
      ['タンポポ', 'ミツバチ', 9],
      ['ノアザミ', 'ハナアブ', 1],
    ]),
  );
  smallPlant = layout.plants.find((plant) => plant.name === 'ノアザミ');
});

function tapBelowThinEdge(distance) {
  const { x, y } = getCurvePoint(
    layout.edges.find((edge) => edge.width === 1),
    0.5,
  );
  return findSelectionAt(layout, { x, y: y + distance }, TOLERANCE);
}

test('a tap 20 px from a 1 px edge selects it', () => {
  expect(tapBelowThinEdge(20)).toEqual(THIN_EDGE);
});

test('a tap beyond the tolerance selects nothing', () => {
  expect(tapBelowThinEdge(30)).toBeNull();
});

test('the smallest circle has a 44 px target, even where its edge starts', () => {
  expect(findSelectionAt(layout, { x: smallPlant.x + 21, y: smallPlant.y }, TOLERANCE)).toEqual({
    plant: 'ノアザミ',
  });
});

test('a tap on a label selects its node', () => {
  const { x, y } = smallPlant.label.bounds;

  expect(findSelectionAt(layout, { x: x + 1, y: y + 12 }, TOLERANCE)).toEqual({ plant: 'ノアザミ' });
});

describe('in a dense network', () => {
  let denseLayout;
  beforeAll(async () => {
    denseLayout = await createLayout(generateNetwork(MEMMOTT_SIZE));
  });

  test('a tap on the centre of each node selects that node', () => {
    const nodes = [...denseLayout.plants, ...denseLayout.insects];

    expect(nodes.map((node) => findSelectionAt(denseLayout, node, TOLERANCE))).toEqual(
      nodes.map((node) => ({ [node.side]: node.key })),
    );
  });

  test('an edge of the selected node precedes a nearer dimmed edge', () => {
    const { plant, insect } = denseLayout.edges.at(-1);
    const { x, y } = getCurvePoint({ plant, insect }, 0.5);

    const selection = findSelectionAt(denseLayout, { x, y: y + 10 }, TOLERANCE, { insect: insect.key });

    expect(selection).toEqual({ plant: plant.key, insect: insect.key });
  });
});
