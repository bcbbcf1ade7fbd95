import licenceData from '../../../assets/licences.json';
import { dependencies } from '../../../package.json';
import { ASSET_COMPONENTS, NATIVE_COMPONENTS } from '../../../scripts/licences/components';
import { splitParagraphs } from '../../../scripts/licences/splitParagraphs';

const entries = Object.values(licenceData.sections).flat();
const names = entries.map((entry) => entry.name);

function getText(entry) {
  return entry.paragraphIndexes.map((index) => licenceData.paragraphs[index]).join('\n');
}

describe('assets/licences.json (update it with `npm run generate:licences`)', () => {
  test('lists every direct dependency', () => {
    expect(Object.keys(dependencies).filter((name) => !names.includes(name))).toEqual([]);
  });

  test('lists every font, model and native component', () => {
    const components = [...ASSET_COMPONENTS, ...NATIVE_COMPONENTS];

    expect(components.map(({ name }) => name).filter((name) => !names.includes(name))).toEqual([]);
  });

  test('lists an indirect dependency that the bundle contains', () => {
    expect(names).toContain('immer');
  });

  test.each(['metro', '@babel/core', 'jest', 'typescript'])('omits the build tool %s', (name) => {
    expect(names).not.toContain(name);
  });

  test('has the warranty disclaimer of a full licence text for every package', () => {
    const incompleteEntries = licenceData.sections.packages.filter((entry) => !/as is/i.test(getText(entry)));

    expect(incompleteEntries).toEqual([]);
  });
});

test('splitParagraphs joins the wrapped lines of a paragraph', () => {
  expect(splitParagraphs('First\r\n  line\r\n \r\nSecond\n')).toEqual(['First line', 'Second']);
});

test('splitParagraphs drops a rule under a heading', () => {
  expect(splitParagraphs('PREAMBLE\n-----\nText')).toEqual(['PREAMBLE', 'Text']);
});
