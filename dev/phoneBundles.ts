import { execa } from 'execa';
import { resolveFromRoot } from './paths';
import { OFFLINE_EXPO_ENVIRONMENT } from './webBuilds';

/** Exports the shipped entry for iOS and Android, with source maps. */
export async function exportPhoneBundles(outputDirectory: string): Promise<void> {
  const runCommand = execa({
    cwd: resolveFromRoot('mobile'),
    env: OFFLINE_EXPO_ENVIRONMENT,
    preferLocal: true,
  });
  // The Hermes compiler has no build for Linux on Arm.
  const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
  const options = ['--source-maps', ...(hasHermesCompiler ? [] : ['--no-bytecode'])];
  await runCommand`expo export --platform ios --platform android --output-dir ${outputDirectory} ${options}`;
}
