// Runs every check that reads the public sample data. docs/development.md lists the files.
import assert from 'node:assert/strict';
import { resolve } from 'node:path';
import { execa } from 'execa';
import { resolveFromRoot } from '../../dev/paths';

const [dataDirectory] = process.argv.slice(2);
assert.ok(dataDirectory, 'Usage: npm run check:public-data -- DATA_DIRECTORY');

const resolveData = (path: string) => resolve(dataDirectory, path);
const checks = [
  ['test/checks/mediaRoundTrip.ts', resolveData('media')],
  ['test/checks/publicImports.ts', resolveData('.')],
  ['bench/searchQuality/main.ts', resolveData('names/febrl2.csv'), resolveData('names/febrl3.csv')],
  ['test/checks/sanFranciscoReplay.ts', resolveData('calls/sf_fire_2020.csv')],
];

const failedScripts = [];
for (const [script, ...args] of checks) {
  console.log(`\n${script}`);
  const options = { stdio: 'inherit', preferLocal: true, reject: false } as const;
  const { failed } = await execa('tsx', [resolveFromRoot(script), ...args], options);
  if (failed) failedScripts.push(script);
}
for (const script of failedScripts) console.error(`Failed: ${script}`);
console.log(`\n${checks.length - failedScripts.length} passed, ${failedScripts.length} failed`);
process.exitCode = failedScripts.length > 0 ? 1 : 0;
