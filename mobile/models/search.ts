import { searchableTypeSchema, type SearchableType } from '@watchlamp/contract/records';
import {
  searchQuerySchema,
  type SearchField,
  type SearchQuery,
  type SearchReply,
} from '@watchlamp/contract/search';
import { z } from 'zod';
import { formatCalendarDate, parseTypedDate } from './calendarDate';
import { formatCount } from './plural';

const MAX_RECENT_SEARCH_COUNT = 10;

export const SEARCH_FIELDS: Record<SearchableType, [SearchField, ...SearchField[]]> = {
  person: ['lastName', 'firstName', 'dob', 'licenseNumber', 'licenseState'],
  vehicle: ['plate', 'state', 'vin'],
  property: ['serial', 'description'],
  incident: ['number', 'from', 'to'],
};
const ALL_SEARCH_FIELDS = Object.values(SEARCH_FIELDS).flat();

const formValuesSchema = z.object({
  type: searchableTypeSchema,
  terms: z.record(z.enum(ALL_SEARCH_FIELDS), z.string()),
});
/** `terms` holds the text typed under every type, so that switching type loses none of it. */
export type SearchFormValues = z.infer<typeof formValuesSchema>;

export function isDateField(field: SearchField): boolean {
  return field === 'dob' || field === 'from' || field === 'to';
}

export function toFormValues(query: SearchQuery): SearchFormValues {
  const entries = ALL_SEARCH_FIELDS.map((field) => {
    const term = query[field] ?? '';
    return [field, isDateField(field) ? term.replace(/(\d+)-(\d+)-(\d+)/, '$2/$3/$1') : term];
  });
  return { type: query.type, terms: Object.fromEntries(entries) };
}

/** Applies the server's own rules. An error that belongs to no field is reported on `type`. */
export function createSearchFormSchema(
  currentYear: number,
): z.ZodType<SearchQuery, SearchFormValues> {
  return formValuesSchema.transform(({ type, terms }, context) => {
    const addError = (message: string, field?: PropertyKey): void =>
      context.addIssue({ code: 'custom', message, path: field ? ['terms', field] : ['type'] });

    const query: SearchQuery = { type };
    for (const field of SEARCH_FIELDS[type]) {
      const text = terms[field].trim();
      const term = text && isDateField(field) ? parseTypedDate(text, currentYear) : text;
      if (term === null) addError('Enter a real date, like 07041990', field);
      else if (term) query[field] = term;
    }
    if (context.issues.length > 0) return z.NEVER;

    const issues = searchQuerySchema.safeParse(query).error?.issues ?? [];
    for (const { message, path } of issues) addError(message, path[0]);
    return query;
  });
}

function describeTerm(field: SearchField, term: string): string {
  if (field === 'dob') return formatCalendarDate(term);
  return isDateField(field) ? `${field} ${formatCalendarDate(term)}` : term;
}

export function describeSearch(query: SearchQuery): string {
  return SEARCH_FIELDS[query.type]
    .flatMap((field) => (query[field] ? describeTerm(field, query[field]) : []))
    .join(' · ');
}

/** Similar records are counted apart, so that a namesake is never reported as a result. */
export function describeResultCount({ results, more }: SearchReply): string {
  const similarCount = results.filter(({ match }) => match === 'similar').length;
  const matchCount = results.length - similarCount;
  if (similarCount === 0)
    return more ? `${matchCount}+ results` : formatCount(matchCount, 'result');
  const similarText = `${similarCount}${more ? '+' : ''} similar`;
  return matchCount === 0 ? similarText : `${formatCount(matchCount, 'result')}, ${similarText}`;
}

export function addRecentSearch(recentSearches: SearchQuery[], query: SearchQuery): SearchQuery[] {
  const otherSearches = recentSearches.filter(
    (recent) => JSON.stringify(recent) !== JSON.stringify(query),
  );
  return [query, ...otherSearches].slice(0, MAX_RECENT_SEARCH_COUNT);
}
