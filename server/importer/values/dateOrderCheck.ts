import { ImportError } from '../importError';
import { parseWrittenDate } from './dateSyntax';

/** Up to this share of day-first dates among month-first ones counts as typing errors. */
const MAX_TYPING_ERROR_SHARE = 0.01;

const COMMAND_HINT = 'Add --date-order day-first or --date-order month-first.';

interface DateExample {
  line: number;
  text: string;
}

interface FieldEvidence {
  monthFirstCount: number;
  dayFirstCount: number;
  dayFirstExample?: DateExample;
  ambiguousExample?: DateExample;
  /** Dots are the custom of countries that write the day first. */
  ambiguousDottedExample?: DateExample;
}

export interface DateOrderCheck {
  addDate(field: string, text: string, line: number): void;
  /** Throws if reading the added dates month-first would be a guess. */
  assertMonthFirst(): void;
}

function isDayFirstField({ monthFirstCount, dayFirstCount }: FieldEvidence): boolean {
  return dayFirstCount > Math.ceil(monthFirstCount * MAX_TYPING_ERROR_SHARE);
}

function describeExample({ line, text }: DateExample): string {
  return `"${text}" on line ${line}`;
}

export function createDateOrderCheck(): DateOrderCheck {
  const evidenceByField = new Map<string, FieldEvidence>();
  return {
    addDate(field, text, line) {
      const written = parseWrittenDate(text);
      if (!written || written.hasExplicitOrder) return;
      const { month: first, day: second } = written;
      const [lower, higher] = [Math.min(first, second), Math.max(first, second)];
      if (lower === higher || lower < 1 || lower > 12 || higher > 31) return;

      const evidence = evidenceByField.get(field) ?? { monthFirstCount: 0, dayFirstCount: 0 };
      evidenceByField.set(field, evidence);
      if (second > 12) {
        evidence.monthFirstCount++;
      } else if (first > 12) {
        evidence.dayFirstCount++;
        evidence.dayFirstExample ??= { line, text };
      } else {
        evidence.ambiguousExample ??= { line, text };
        if (written.isDotted) evidence.ambiguousDottedExample ??= { line, text };
      }
    },

    assertMonthFirst() {
      const fields = [...evidenceByField.values()];
      const ambiguous = fields.find((evidence) => evidence.ambiguousExample)?.ambiguousExample;
      const dayFirst = fields.find(isDayFirstField)?.dayFirstExample;
      if (dayFirst && ambiguous) {
        const message =
          `The file has day-first dates, such as ${describeExample(dayFirst)}, so ` +
          `${describeExample(ambiguous)} is ambiguous. Set the date order.`;
        throw new ImportError('ambiguous_date_order', message, COMMAND_HINT);
      }
      for (const { ambiguousDottedExample, monthFirstCount } of fields) {
        if (!ambiguousDottedExample || monthFirstCount > 0) continue;
        const message =
          `${describeExample(ambiguousDottedExample)} is ambiguous, because dates with dots ` +
          'are often day-first. Set the date order.';
        throw new ImportError('ambiguous_date_order', message, COMMAND_HINT);
      }
    },
  };
}
