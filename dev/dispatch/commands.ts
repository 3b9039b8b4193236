import { dispatchItemSchemas } from '@watchlamp/contract/link/dispatch';
import { Argument, Command, InvalidArgumentError } from 'commander';
import {
  addComment,
  clearCall,
  createCall,
  sendUnit,
  setUnitStatus,
  setWarrant,
  type DispatcherAction,
  type DispatcherInput,
  type NewCallOptions,
  type WarrantOptions,
} from './dispatcherActions';
import type { LinkClient } from '../linkClient';
import {
  listOpenAssignments,
  listOpenCalls,
  type AssignmentItem,
  type DispatchState,
} from './dispatchState';
import { createDispatchSystem } from './dispatchSystem';
import { replayFile } from './replay';

const CALL_ARGUMENT_HELP = 'the last digits of a call number (default: the newest, yours first)';

function formatOpenCalls(state: DispatchState): string[] {
  return listOpenCalls(state).map((call) => {
    const units = listOpenAssignments(state, call).map(
      ({ unitId, status }) => `${unitId} ${status}`,
    );
    const summary = `${call.number}  P${call.priority}  ${call.nature.padEnd(28)}${call.address.padEnd(28)}`;
    return summary + (units.join(', ') || 'pending');
  });
}

function parseSpeed(text: string): number {
  const speed = Number(text);
  if (Number.isFinite(speed) && speed > 0) return speed;
  throw new InvalidArgumentError('Must be a number above zero.');
}

export function createDispatchProgram(
  link: LinkClient,
  journalFile: string,
  printLine: (line: string) => void,
): Command {
  const system = createDispatchSystem(link, journalFile);

  async function runAction(
    buildAction: (input: DispatcherInput) => DispatcherAction,
  ): Promise<void> {
    const action = buildAction({ state: await system.readState(), at: new Date().toISOString() });
    await system.sendChanges(action.changes);
    printLine(action.confirmation);
  }

  const program = new Command('npm run dispatch --').description(
    'Act as the dispatcher of the agency that "npm run dev" is running',
  );
  program
    .command('list')
    .description('list the open calls')
    .action(async () => printLine(formatOpenCalls(await system.readState()).join('\n')));
  program
    .command('call <nature>')
    .description('create a call')
    .option('--address <address>', 'the call’s address')
    .option('--priority <priority>', '1 (most urgent) to 5', Number, 2)
    .option('--zone <id>', 'the zone’s id', 'A')
    .option('--unit <ids...>', 'units to send at once')
    .action((nature: string, options: NewCallOptions) =>
      runAction((input) => createCall(input, nature, options)),
    );
  program
    .command('send <unit>')
    .description('send a unit to a call')
    .argument('[call]', CALL_ARGUMENT_HELP)
    .action((unit: string, callReference?: string) =>
      runAction((input) => sendUnit(input, unit, callReference)),
    );
  program
    .command('status <unit>')
    .description('set a unit’s status on its call')
    .addArgument(
      new Argument('<status>').choices(dispatchItemSchemas.assignments.shape.status.options),
    )
    .argument('[call]', CALL_ARGUMENT_HELP)
    .action((unit: string, status: AssignmentItem['status'], callReference?: string) =>
      runAction((input) => setUnitStatus(input, { unit, status, callReference })),
    );
  program
    .command('comment <text>')
    .description('add a comment to a call')
    .argument('[call]', CALL_ARGUMENT_HELP)
    .action((text: string, callReference?: string) =>
      runAction((input) => addComment(input, text, callReference)),
    );
  program
    .command('clear')
    .description('clear a call')
    .argument('[call]', CALL_ARGUMENT_HELP)
    .option('--disposition <code>', 'the disposition’s code', 'RPT')
    .action((callReference: string | undefined, options: { disposition: string }) =>
      runAction((input) => clearCall(input, options.disposition, callReference)),
    );
  program
    .command('warrant <name>')
    .description('issue or recall a warrant for a person, such as "Dana Keller"')
    .option('--text <text>', 'the warrant’s text', 'Felony warrant: failure to appear.')
    .option('--recall', 'recall the warrant that this command issued')
    .action((name: string, options: WarrantOptions) =>
      runAction((input) => setWarrant(input, name, options)),
    );
  program
    .command('replay <file>')
    .description('replay a calls-for-service CSV in San Francisco’s published layout')
    .option('--speed <factor>', 'seconds of the file for each real second', parseSpeed, 60)
    .action((file: string, { speed }: { speed: number }) =>
      replayFile(link, { file, speed, printLine }),
    );
  return program;
}
