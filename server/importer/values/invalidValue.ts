/** Returned, not thrown: a file can hold millions, and a stack trace for each would be slow. */
export class InvalidValue {
  /** Continues a sentence whose subject is the value, as in `is not a date`. */
  readonly reason: string;

  constructor(reason: string) {
    this.reason = reason;
  }
}
