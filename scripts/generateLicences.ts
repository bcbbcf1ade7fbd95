// Writes the licences of everything that ships in the app. Run it after changing a runtime dependency.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { LicenceData, LicenceEntry } from '../types/licences';
import {
  ASSET_COMPONENTS,
  createComponent,
  NATIVE_COMPONENTS,
  ROOT_DIRECTORY,
  type Component,
} from './licences/components';
import { listShippedDirectories } from './licences/packageDirectories';
import { splitParagraphs } from './licences/splitParagraphs';

const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'assets', 'licences.json');
const LICENCE_FILE_NAME = /^(licen[cs]e|copying|notice)/i;

interface PackageManifest {
  name: string;
  license: string;
  author?: string | { name: string };
}

function readPackage(relativeDirectory: string): Component {
  const directory = path.join(ROOT_DIRECTORY, relativeDirectory);
  const readText = (fileName: string): string => readFileSync(path.join(directory, fileName), 'utf8');
  const { name, license, author }: PackageManifest = JSON.parse(readText('package.json'));
  const texts = readdirSync(directory)
    .filter((fileName) => LICENCE_FILE_NAME.test(fileName))
    .map(readText);
  // MPL-2.0 requires telling recipients where to obtain the source code.
  const sourceNotice = `Source code: https://www.npmjs.com/package/${name}`;
  if (texts.length > 0) {
    return { name, licence: license, text: [sourceNotice, ...texts].join('\n\n') };
  }
  const holder = (typeof author === 'object' ? author.name : author) ?? `the ${name} authors`;
  return createComponent(name, license, `${sourceNotice}\n\nCopyright (c) ${holder}`);
}

function generateLicences(): void {
  const packagesByName = new Map(
    listShippedDirectories()
      .map(readPackage)
      .map((item) => [item.name, item]),
  );
  const packages = [...packagesByName.values()].sort((a, b) => a.name.localeCompare(b.name, 'en'));

  const indexesByParagraph = new Map<string, number>();
  function storeParagraph(paragraph: string): number {
    const index = indexesByParagraph.get(paragraph) ?? indexesByParagraph.size;
    indexesByParagraph.set(paragraph, index);
    return index;
  }
  function toEntry({ name, licence, text }: Component): LicenceEntry {
    return { name, licence, paragraphIndexes: splitParagraphs(text).map(storeParagraph) };
  }

  const sections = {
    assets: ASSET_COMPONENTS.map(toEntry),
    packages: packages.map(toEntry),
    native: NATIVE_COMPONENTS.map(toEntry),
  };
  const data: LicenceData = { sections, paragraphs: [...indexesByParagraph.keys()] };
  writeFileSync(OUTPUT_PATH, `${JSON.stringify(data)}\n`);
}

generateLicences();
