import * as fc from 'fast-check';
import sharp from 'sharp';

import { getImageSize } from '../../../src/domain/network/networkImage';
import { renderDiagramSvg, splitIntoSlices } from '../../../src/domain/network/renderDiagramSvg';
import { generateNetwork, MEMMOTT_SIZE } from '../../support/generateNetwork';
import { createLayout, createNetwork, networkArbitrary, PROPERTY_OPTIONS } from './fixtures';

const PAGE_FRAME = { width: 700, minHeight: 0 };
const PAGE_HEIGHT = 900;

test('markup in a name, the title or a note stays text', async () => {
  const layout = await createLayout(createNetwork([['<b>A&B', '"\'</svg>', 1]]), PAGE_FRAME);

  const { svgXml } = renderDiagramSvg(layout, { title: '<i>', notes: ['<u>'] });

  for (const text of ['&lt;b&gt;A&amp;B', '&quot;&#39;&lt;/svg&gt;', '&lt;i&gt;', '&lt;u&gt;']) {
    expect(svgXml).toContain(`>${text}</text>`);
  }
});

test('control characters and lone surrogates leave the document well formed', async () => {
  const layout = await createLayout(createNetwork([['a\u0001\uFFFF', 'b\uD800🐝', 1]]), PAGE_FRAME);
  const { svgXml, width, height } = renderDiagramSvg(layout);

  expect(svgXml).toContain('b\uFFFD🐝');
  expect(await sharp(Buffer.from(svgXml)).metadata()).toMatchObject({ width, height });
});

test('the legend gives the range of both scales and the groups that occur', async () => {
  const layout = await createLayout(
    createNetwork([
      ['花', 'a', 3, 'diptera'],
      ['花', 'b', 1, 'diptera'],
    ]),
    PAGE_FRAME,
  );

  const { svgXml } = renderDiagramSvg(layout);

  expect(svgXml).toMatch(/きた回数（1〜3回）.*記録の数（1〜4件）.*ハエ目/);
  expect(svgXml).not.toContain('ハチ目');
});

test('the slices together draw each node once', async () => {
  const layout = await createLayout(generateNetwork(MEMMOTT_SIZE), PAGE_FRAME);

  const documents = splitIntoSlices(layout, PAGE_HEIGHT).map(
    (slice) => renderDiagramSvg(layout, { slice }).svgXml,
  );

  const labels = documents.join('').match(/(?<=>)[花虫]\d+(?=<)/g);
  expect(documents.length).toBeGreaterThan(1);
  expect(labels.sort()).toEqual([...layout.plants, ...layout.insects].map((node) => node.name).sort());
});

test('each slice fits the requested height', () =>
  fc.assert(
    fc.asyncProperty(networkArbitrary, async (network) => {
      const layout = await createLayout(network, PAGE_FRAME);

      const heights = splitIntoSlices(layout, 400).map((slice) => renderDiagramSvg(layout, { slice }).height);

      expect(Math.max(...heights)).toBeLessThanOrEqual(400);
    }),
    PROPERTY_OPTIONS,
  ));

test('an image has at most 16 megapixels, also after iOS rounds each side up', () =>
  fc.assert(
    fc.property(
      fc.record({
        width: fc.integer({ min: 600, max: 1000 }),
        height: fc.integer({ min: 200, max: 40_000 }),
      }),
      (svgSize) => {
        const { width, height } = getImageSize(svgSize);

        expect((width + 2) * (height + 2)).toBeLessThanOrEqual(16_000_000);
      },
    ),
    PROPERTY_OPTIONS,
  ));
