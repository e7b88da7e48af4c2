// Writes the data of the Licences screen from the installed packages. With --check it writes
// nothing, and fails if the committed file is out of date.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import type { LicenceData, LicenceNotice } from '../src/licences/licences';
import { groupBy } from '../src/utils/collections';

interface Manifest {
  license: string;
  repository: string | { url: string };
  dependencies: Record<string, string>;
}

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_FILE = path.join(REPOSITORY_DIRECTORY, 'src/licences/licences.json');
const LICENCE_FILE_PATTERN = /^licen[cs]e(\.md|\.txt)?$/i;

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

function getPackageDirectory(packageName: string): string {
  return path.join(REPOSITORY_DIRECTORY, 'node_modules', packageName);
}

/** Joins the lines of each paragraph, so that the text wraps at any screen width. */
function readLicenceText(directory: string, fileName: string): string {
  return readFileSync(path.join(directory, fileName), 'utf8')
    .replace(/^-{3,}\s*$/gm, '')
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

function createReferenceText(licence: string, repositoryUrl: string): string {
  return `Distributed under the ${licence} licence. Its text is published at ${repositoryUrl}`;
}

function getRepositoryUrl({ repository }: Manifest): string {
  const url = typeof repository === 'string' ? repository : repository.url;
  return url.replace(/^git\+|\.git$/g, '');
}

function readLibraryNotice(packageName: string): LicenceNotice {
  const directory = getPackageDirectory(packageName);
  const manifest = readManifest(directory);
  const fileName = readdirSync(directory).find((name) => LICENCE_FILE_PATTERN.test(name));
  return {
    names: [packageName],
    licence: manifest.license,
    text: fileName
      ? readLicenceText(directory, fileName)
      : createReferenceText(manifest.license, getRepositoryUrl(manifest)),
  };
}

function readGoogleFontNotice(fontName: string): LicenceNotice {
  const directory = getPackageDirectory(`@expo-google-fonts/${fontName.toLowerCase()}`);
  return {
    names: [fontName],
    licence: 'OFL-1.1',
    text: readLicenceText(directory, 'LICENSE_FONT'),
  };
}

function mergeEqualNotices(notices: LicenceNotice[]): LicenceNotice[] {
  const groups = groupBy(notices, ({ licence, text }) => `${licence}\n${text}`);
  return [...groups.values()].map((group) =>
    group.reduce((merged, { names }) => ({ ...merged, names: [...merged.names, ...names] })),
  );
}

function collectLicences(): LicenceData {
  const packageNames = Object.keys(readManifest(REPOSITORY_DIRECTORY).dependencies);
  return {
    fonts: [
      readGoogleFontNotice('Onest'),
      readGoogleFontNotice('Literata'),
      // @expo/vector-icons ships this font without its licence file.
      {
        names: ['Feather'],
        licence: 'MIT',
        text: createReferenceText('MIT', 'https://github.com/feathericons/feather'),
      },
    ],
    libraries: mergeEqualNotices(packageNames.map(readLibraryNotice)),
  };
}

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
const content = `${JSON.stringify(collectLicences(), null, 2)}\n`;

if (!options.check) {
  writeFileSync(OUTPUT_FILE, content);
} else if (readFileSync(OUTPUT_FILE, 'utf8') !== content) {
  console.error(`${OUTPUT_FILE} is out of date. Run "npm run generate:licences".`);
  process.exitCode = 1;
}
