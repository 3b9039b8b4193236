import { z } from 'zod';
import { badgeSchema } from './badges';
import { countCodePoints, createTextSchema, dateSchema, MAX_LABEL_LENGTH } from './primitives';
import { searchableTypeSchema, typedRecordSchemas, type SearchableType } from './records';
import { toSearchKey } from './searchKey';

export const MAX_SEARCH_RESULT_COUNT = 100;
export const MIN_SEARCH_TERM_LENGTH = 2;

const termSchema = createTextSchema(MAX_LABEL_LENGTH).trim().optional();
/** A form sends an unused field as an empty string. */
const dateTermSchema = z.preprocess((value) => value || undefined, dateSchema.optional());

const searchFieldsSchema = z.object({
  type: searchableTypeSchema,
  lastName: termSchema,
  firstName: termSchema,
  dob: dateTermSchema.optional(),
  licenseNumber: termSchema,
  licenseState: termSchema,
  plate: termSchema,
  state: termSchema,
  vin: termSchema,
  serial: termSchema,
  description: termSchema,
  number: termSchema,
  from: dateTermSchema.optional(),
  to: dateTermSchema.optional(),
});
export type SearchQuery = z.infer<typeof searchFieldsSchema>;
export type SearchField = Exclude<keyof SearchQuery, 'type'>;

export function hasPlateWildcard(plate: string): boolean {
  return /[?*]/.test(plate);
}

/** One Han character is a whole name, so it counts as long enough. */
function isLongEnough(term: string | undefined): boolean {
  const key = toSearchKey(term);
  return countCodePoints(key) >= MIN_SEARCH_TERM_LENGTH || /\p{Script=Han}/u.test(key);
}

/** A one-character plate is a full plate. A pattern needs two characters beside its wildcards. */
function isSearchablePlate(plate: string | undefined): boolean {
  const key = toSearchKey(plate);
  return hasPlateWildcard(key) ? isLongEnough(key.replace(/[?*]/g, '')) : key !== '';
}

function hasSufficientTerm(query: SearchQuery): boolean {
  const termsByType: Record<SearchableType, (string | undefined)[]> = {
    person: [query.lastName, query.firstName, query.dob, query.licenseNumber],
    vehicle: [query.state, query.vin],
    property: [query.serial, query.description],
    incident: [query.from, query.to],
  };
  if (query.type === 'vehicle' && isSearchablePlate(query.plate)) return true;
  if (query.type === 'incident' && toSearchKey(query.number) !== '') return true;
  return termsByType[query.type].some(isLongEnough);
}

/** Query of GET /search. Fields that belong to another `type` are ignored. */
export const searchQuerySchema = searchFieldsSchema
  .refine(hasSufficientTerm, `Enter at least ${MIN_SEARCH_TERM_LENGTH} characters in one field`)
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: 'Must not be before the start date',
  });

/** Ordered from best to worst. */
export const searchMatchSchema = z.enum(['exact', 'partial', 'similar']);
export type SearchMatch = z.infer<typeof searchMatchSchema>;

const resultShape = { match: searchMatchSchema, badges: z.array(badgeSchema) };

export const searchResultSchema = z.discriminatedUnion('type', [
  typedRecordSchemas.person.extend(resultShape),
  typedRecordSchemas.vehicle.extend(resultShape),
  typedRecordSchemas.property.extend(resultShape),
  typedRecordSchemas.incident.extend(resultShape),
]);
export type SearchResult = z.infer<typeof searchResultSchema>;

/** `more` is true when further records match beyond the best MAX_SEARCH_RESULT_COUNT. */
export const searchReplySchema = z.object({
  results: z.array(searchResultSchema),
  more: z.boolean(),
});
export type SearchReply = z.infer<typeof searchReplySchema>;
