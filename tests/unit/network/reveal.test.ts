import { findRevealTransform } from '../../../src/domain/network/reveal';
import { createLayout, createNetwork } from './fixtures';

const VIEWPORT = { width: 348, height: 300 };
const TOP = { x: 0, y: 0, scale: 1 };

let layout;

beforeAll(async () => {
  const links = Array.from({ length: 60 }, (_, index) => [
    index < 58 ? '多い花' : '少ない花',
    `虫${index}`,
    1,
  ]);
  layout = await createLayout(createNetwork(links));
});

test('a selection whose partners fit is panned into view with them', () => {
  const { y } = findRevealTransform(layout, { plant: '少ない花' }, TOP, VIEWPORT);

  const partnerYs = layout.edges
    .filter((edge) => edge.plant.name === '少ない花')
    .map((edge) => y + edge.insect.y);
  expect(Math.min(...partnerYs)).toBeGreaterThan(0);
  expect(Math.max(...partnerYs)).toBeLessThan(VIEWPORT.height);
});

test('a hidden node whose partners do not fit is centred', () => {
  const { y } = findRevealTransform(layout, { plant: '多い花' }, TOP, VIEWPORT);

  expect(y + layout.plants[0].y).toBeCloseTo(VIEWPORT.height / 2);
});

test('a visible node whose partners do not fit stays where it is', () => {
  expect(findRevealTransform(layout, { insect: layout.insects[1].key }, TOP, VIEWPORT)).toBeNull();
});

test('an edge that is taller than the viewport is panned to fill it', () => {
  const { plant, insect } = layout.edges.findLast((edge) => edge.plant.name === '多い花');

  const { y } = findRevealTransform(layout, { plant: plant.key, insect: insect.key }, TOP, VIEWPORT);

  expect(y + plant.y).toBeLessThan(50);
  expect(y + insect.y).toBeGreaterThan(VIEWPORT.height);
});
