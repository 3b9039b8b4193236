// Exports the iOS and Android bundles, and reads the source maps of everything that ships.
import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { dirname, join, parse, relative } from 'node:path';
import { resolveFromRoot } from '../../dev/paths';
import { exportPhoneBundles } from '../../dev/phoneBundles';
import { withTemporaryDirectory } from './withTemporaryDirectory';

const ROOT_DIRECTORY = resolveFromRoot('');
const TOOLING_PATH = /^(dev|test|bench|scripts)\//;

/** Returns paths relative to the checkout. Without `sourceRoot`, a map's paths are relative to it. */
async function listSources(bundleDirectory: string, sourceRoot?: string) {
  const paths: string[] = [];
  for (const name of await readdir(bundleDirectory)) {
    if (!name.endsWith('.map')) continue;
    const mapFile = join(bundleDirectory, name);
    const { sources } = JSON.parse(await readFile(mapFile, 'utf8'));
    for (const source of sources) {
      paths.push(relative(ROOT_DIRECTORY, join(sourceRoot ?? dirname(mapFile), source)));
    }
  }
  return paths;
}

/** Finding `ownDirectory` shows that paths were resolved correctly, so the check cannot pass vacuously. */
function assertNoTooling(bundleName: string, sources: string[], ownDirectory: string) {
  const ownSourceCount = sources.filter((path) => path.startsWith(ownDirectory)).length;
  assert.ok(ownSourceCount > 0, `${bundleName}: no source is under ${ownDirectory}`);
  assert.deepEqual(
    sources.filter((path) => TOOLING_PATH.test(path)),
    [],
  );
  console.log(
    `${bundleName}: ${sources.length} sources, none from dev/, test/, bench/ or scripts/`,
  );
}

/** On Android, expo-router imports the Material Symbols fonts whether or not the app uses them. */
async function assertOnlyThemeFonts(platform: string, sources: string[]) {
  const themeSource = await readFile(resolveFromRoot('mobile/styles/theme.ts'), 'utf8');
  const fontNames = sources
    .filter((path) => /\.[ot]tf$/.test(path) && !path.includes('material-symbols'))
    .map((path) => parse(path).name);
  assert.ok(fontNames.length > 0, `${platform}: no source is a font`);
  assert.deepEqual(
    fontNames.filter((name) => !themeSource.includes(`'${name}'`)),
    [],
  );
  console.log(`${platform}: ${fontNames.length} text fonts, all named by the theme`);
}

/** A CommonJS dependency that requires zod gets a copy of its own, beside the app's ES modules. */
function assertOneZodCopy(platform: string, sources: string[]) {
  const copies = sources.filter((path) => path.includes('zod/v4/core/core.'));
  assert.equal(copies.length, 1, `${platform}: the copies of zod are [${copies.join(', ')}]`);
}

assertNoTooling('Server', await listSources(resolveFromRoot('dist/server')), 'server/link/');
assertNoTooling(
  'Back office',
  await listSources(resolveFromRoot('dist/server/backoffice/assets')),
  'backoffice/',
);

await withTemporaryDirectory(async (outputDirectory) => {
  await exportPhoneBundles(outputDirectory);

  for (const platform of ['ios', 'android']) {
    const bundleDirectory = join(outputDirectory, '_expo/static/js', platform);
    const sources = await listSources(bundleDirectory, ROOT_DIRECTORY);
    assertNoTooling(platform, sources, 'mobile/app/');
    await assertOnlyThemeFonts(platform, sources);
    assertOneZodCopy(platform, sources);
  }
});
