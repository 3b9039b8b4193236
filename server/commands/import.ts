import type { Command } from 'commander';

export function registerImportCommand(program: Command): void {
  program.command('import <kind> <file>').description('import a CSV file');
}
