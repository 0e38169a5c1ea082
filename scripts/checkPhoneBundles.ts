import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { z } from 'zod';

import { fontFamilies } from '@/lib/theme/fonts';

import { REPOSITORY_ROOT, runExpo } from './dev/expoCli';

const PLATFORMS = ['android', 'ios'] as const;
const MAX_BYTECODE_BYTES = 6_500_000;
const LISTED_CONTRIBUTOR_COUNT = 10;
const FONT_EXTENSIONS = ['ttf', 'otf', 'woff', 'woff2'];
const ALLOWED_FONT_NAMES = Object.values(fontFamilies);
/** Source map paths start at the project root. */
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|test)\//;

type Platform = (typeof PLATFORMS)[number];
type SourceMap = z.infer<typeof sourceMapSchema>;

const metadataSchema = z.object({
  fileMetadata: z.record(
    z.enum(PLATFORMS),
    z.object({
      bundle: z.string(),
      assets: z.array(z.object({ path: z.string(), ext: z.string() })),
    }),
  ),
});
const assetMapSchema = z.record(
  z.string(),
  z.object({ name: z.string(), fileHashes: z.array(z.string()) }),
);
const sourceMapSchema = z.object({
  sources: z.array(z.string()),
  sourcesContent: z.array(z.string().nullable()),
});

function readJson<Value>(filePath: string, schema: z.ZodType<Value>): Value {
  return schema.parse(JSON.parse(readFileSync(filePath, 'utf8')));
}

function formatSize(sizeBytes: number): string {
  return `${(sizeBytes / 1_000_000).toFixed(2)} MB`;
}

function readBundle(outputDirectory: string, platform: Platform) {
  const metadata = readJson(path.join(outputDirectory, 'metadata.json'), metadataSchema);
  const assetMap = readJson(path.join(outputDirectory, 'assetmap.json'), assetMapSchema);
  const { bundle, assets } = metadata.fileMetadata[platform];
  const bundlePath = path.join(outputDirectory, bundle);
  const getAssetName = (fileHash: string) =>
    Object.values(assetMap).find((asset) => asset.fileHashes.includes(fileHash))?.name ?? fileHash;

  return {
    bytecodeBytes: statSync(bundlePath).size,
    assetBytes: assets
      .map((asset) => statSync(path.join(outputDirectory, asset.path)).size)
      .reduce((total, sizeBytes) => total + sizeBytes, 0),
    fontNames: assets
      .filter((asset) => FONT_EXTENSIONS.includes(asset.ext))
      .map((asset) => getAssetName(path.basename(asset.path))),
    sourceMap: readJson(`${bundlePath}.map`, sourceMapSchema),
  };
}

/** Source bytes per package, because bytecode cannot be attributed to a module. */
function listLargestContributors({ sources, sourcesContent }: SourceMap): [string, number][] {
  const bytesByPackage = new Map<string, number>();
  sources.forEach((sourcePath, sourceIndex) => {
    const packageName = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(sourcePath)?.[1] ?? 'clickwag';
    const sizeBytes = Buffer.byteLength(sourcesContent[sourceIndex] ?? '');
    bytesByPackage.set(packageName, (bytesByPackage.get(packageName) ?? 0) + sizeBytes);
  });
  return [...bytesByPackage]
    .sort(([, firstBytes], [, secondBytes]) => secondBytes - firstBytes)
    .slice(0, LISTED_CONTRIBUTOR_COUNT);
}

function listViolations(bundle: ReturnType<typeof readBundle>): string[] {
  const violations = [
    ...bundle.sourceMap.sources
      .filter((sourcePath) => FORBIDDEN_SOURCE_PATTERN.test(sourcePath))
      .map((sourcePath) => `contains the module ${sourcePath}`),
    ...bundle.fontNames
      .filter((fontName) => !ALLOWED_FONT_NAMES.includes(fontName))
      .map((fontName) => `ships the font ${fontName}`),
  ];
  if (bundle.bytecodeBytes > MAX_BYTECODE_BYTES) {
    violations.push(`has more than ${formatSize(MAX_BYTECODE_BYTES)} of bytecode`);
  }
  return violations;
}

function checkBundle(outputDirectory: string, platform: Platform): void {
  const bundle = readBundle(outputDirectory, platform);
  console.log(
    `\n${platform}: ${formatSize(bundle.bytecodeBytes)} of bytecode, ` +
      `${formatSize(bundle.assetBytes)} of assets. Largest packages by source size:`,
  );
  for (const [packageName, sizeBytes] of listLargestContributors(bundle.sourceMap)) {
    console.log(`  ${formatSize(sizeBytes)}  ${packageName}`);
  }
  for (const violation of listViolations(bundle)) {
    console.error(`Error: the ${platform} bundle ${violation}`);
    process.exitCode = 1;
  }
}

async function checkPhoneBundles(): Promise<void> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'clickwag-export-'));
  try {
    await runExpo(REPOSITORY_ROOT, [
      'export',
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      '--source-maps',
      '--dump-assetmap',
      '--output-dir',
      outputDirectory,
    ]);
    PLATFORMS.forEach((platform) => checkBundle(outputDirectory, platform));
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}

void checkPhoneBundles();
