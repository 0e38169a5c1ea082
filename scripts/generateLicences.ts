import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { format, resolveConfig } from 'prettier';
import { z } from 'zod';

import packageJson from '../package.json';

interface LicensedPackage {
  name: string;
  licence: string;
  copyright: string;
}

const PROJECT_ROOT = path.join(__dirname, '..');
const OUTPUT_PATH = path.join(PROJECT_ROOT, 'lib/licences/licences.json');
const FONT_PACKAGE = '@expo-google-fonts/figtree';

/** Listed explicitly, because the dependency tree is mostly build tools that do not ship. */
const TRANSITIVE_PACKAGES = [
  '@babel/runtime',
  'bignumber.js',
  'expo-modules-core',
  'invariant',
  'lodash',
  'nanoid',
  'promise',
  'react-freeze',
  'react-native-css-interop',
  'scheduler',
  'whatwg-fetch',
];

/** For each licence, an installed copy and the words that follow its copyright header. */
const LICENCE_SOURCES: Record<string, { file: string; firstWords: string; endMarker?: string }> = {
  'Apache-2.0': {
    file: 'class-variance-authority/LICENSE',
    firstWords: 'Apache License',
    endMarker: 'END OF TERMS AND CONDITIONS',
  },
  ISC: { file: 'lucide-react-native/LICENSE', firstWords: 'Permission to use', endMarker: '---' },
  MIT: { file: 'react/LICENSE', firstWords: 'Permission is hereby granted' },
  'OFL-1.1': { file: `${FONT_PACKAGE}/LICENSE_FONT`, firstWords: 'SIL OPEN FONT LICENSE' },
  'Unicode-DFS-2016': { file: 'make-plural/LICENSE', firstWords: 'Permission is hereby granted' },
};

const manifestSchema = z.object({ license: z.string() });
const authorSchema = z.object({ author: z.string() });

function getInstalledPath(...segments: string[]): string {
  return path.join(PROJECT_ROOT, 'node_modules', ...segments);
}

function readInstalledFile(...segments: string[]): string {
  return readFileSync(getInstalledPath(...segments), 'utf8').replaceAll('\r\n', '\n');
}

/** The lookahead skips sentences of the licence terms that start with the same word. */
function extractCopyright(licenceText: string): string {
  const notices = licenceText.match(/^ *Copyright (?!Holder|and ).+$/gm) ?? [];
  return [...new Set(notices.map((notice) => notice.replaceAll('`', '').trim()))].join('\n');
}

function readPackage(name: string): LicensedPackage {
  const manifest: unknown = JSON.parse(readInstalledFile(name, 'package.json'));
  const licenceFile = readdirSync(getInstalledPath(name)).find((fileName) =>
    /^licen[cs]e(\.md|\.txt)?$/i.test(fileName),
  );
  return {
    name,
    // The font package's own code is MIT; the font files have a separate entry.
    licence: name === FONT_PACKAGE ? 'MIT' : manifestSchema.parse(manifest).license,
    copyright: licenceFile
      ? extractCopyright(readInstalledFile(name, licenceFile))
      : `Copyright ${authorSchema.parse(manifest).author}`,
  };
}

function readFont(): LicensedPackage {
  const copyright = extractCopyright(readInstalledFile(FONT_PACKAGE, 'LICENSE_FONT'));
  return { name: 'Figtree', licence: 'OFL-1.1', copyright };
}

/** Joins hard-wrapped lines, which would wrap a second time on a phone. */
function unwrapParagraphs(text: string): string {
  return text
    .replace(/^-+$/gm, '')
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

function readLicenceText(licence: string): string {
  const source = LICENCE_SOURCES[licence];
  if (!source) throw new Error(`LICENCE_SOURCES has no entry for licence "${licence}".`);

  const text = readInstalledFile(source.file);
  const startIndex = text.indexOf(source.firstWords);
  const endIndex = source.endMarker ? text.indexOf(source.endMarker, startIndex) : text.length;
  if (startIndex < 0 || endIndex < 0) {
    throw new Error(`"${source.file}" lacks the firstWords or endMarker of licence "${licence}".`);
  }
  return unwrapParagraphs(text.slice(startIndex, endIndex));
}

async function generateLicences() {
  const packageNames = new Set([...Object.keys(packageJson.dependencies), ...TRANSITIVE_PACKAGES]);
  const packages = [readFont(), ...[...packageNames].sort().map(readPackage)];
  const licences = [...new Set(packages.map(({ licence }) => licence))].sort();
  const texts = Object.fromEntries(licences.map((licence) => [licence, readLicenceText(licence)]));

  const prettierOptions = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
  const json = JSON.stringify({ packages, texts }, null, 2);
  writeFileSync(OUTPUT_PATH, await format(json, prettierOptions));
  console.log(`Wrote ${packages.length} packages and ${licences.length} licence texts.`);
}

void generateLicences();
