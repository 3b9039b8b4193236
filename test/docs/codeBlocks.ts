import { readFileSync } from 'node:fs';
import { execa } from 'execa';
import { resolveFromRoot } from '../../dev/paths';

export function listCodeBlocks(page: string, language: string) {
  const sections = readFileSync(resolveFromRoot(page), 'utf8').split(/^#{2,} /m);
  const blockPattern = new RegExp(`^\`\`\`${language}\\n(.*?)^\`\`\``, 'gms');
  return sections.flatMap((section) => {
    const [heading] = section.split('\n');
    return [...section.matchAll(blockPattern)].map(([, code]) => ({ heading, code }));
  });
}

export function getCodeBlock(page: string, heading: string, language: string) {
  const block = listCodeBlocks(page, language).find((candidate) => candidate.heading === heading);
  if (!block) throw new Error(`${page} has no ${language} block under "${heading}"`);
  return block.code;
}

/** Returns the block's standard output, and rejects when one of its commands fails. */
export async function runShellBlock(
  page: string,
  heading: string,
  options: { env: Record<string, string>; cwd?: string },
) {
  const script = getCodeBlock(page, heading, 'sh');
  return (await execa('sh', ['-euc', script], options)).stdout;
}
