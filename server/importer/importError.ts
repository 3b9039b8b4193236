import { RequestError } from '../http/requestError';

/** A problem with the whole file. It is raised before any row is loaded. */
export class ImportError extends RequestError {
  /** The command-line option that resolves the problem. The back office has controls instead. */
  readonly commandHint: string | undefined;

  constructor(code: string, message: string, commandHint?: string) {
    super(422, code, message);
    this.commandHint = commandHint;
  }
}
