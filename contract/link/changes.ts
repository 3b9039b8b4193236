import { z } from 'zod';
import { idSchema } from '../primitives';
import { dispatchItemSchemas, systemItemSchema } from './dispatch';
import { linkItemSchema } from './item';
import { recordItemSchemas } from './records';

export const MAX_LINK_ITEM_COUNT = 5000;
export const MAX_LINK_BODY_BYTES = 16 * 1024 * 1024;

export const linkItemSchemas = { ...dispatchItemSchemas, ...recordItemSchemas };
export type LinkListName = keyof typeof linkItemSchemas;
export type LinkItem<List extends LinkListName> = z.infer<(typeof linkItemSchemas)[List]>;

const linkListNameSchema = z.object(linkItemSchemas).keyof();

/** An assignment has no id of its own; the status `available` releases it. */
const removalSchema = linkItemSchema.extend({
  list: linkListNameSchema.exclude(['assignments']),
  id: idSchema,
});
export type Removal = z.infer<typeof removalSchema>;

const listSchemas = Object.fromEntries(
  Object.entries(linkItemSchemas).map(([list, itemSchema]) => [list, z.array(itemSchema)]),
) as { [List in LinkListName]: z.ZodArray<(typeof linkItemSchemas)[List]> };

/** Counts the items of an unvalidated body, so that an oversized one is refused before parsing. */
export function countLinkItems(body: unknown): number {
  if (typeof body !== 'object' || body === null) return 0;
  const lists = Object.values(body).filter((value) => Array.isArray(value));
  return lists.reduce((itemCount, list) => itemCount + list.length, 0);
}

/** The field that a removal's `id` names, where that is not `id`. */
export const LINK_KEY_FIELDS: Partial<Record<LinkListName, string>> = {
  dispositions: 'code',
  reports: 'number',
  callerLocations: 'callId',
};

/** Strict, because ignoring a misspelled list name would silently drop its warrants or calls. */
const linkListsSchema = z
  .strictObject({ system: systemItemSchema, ...listSchemas, removed: z.array(removalSchema) })
  .partial();
export type LinkChanges = z.infer<typeof linkListsSchema>;

/**
 * The lists of a request have no order. Either guess at one would be silently wrong for some
 * sender, losing a reissued warrant or keeping a recalled one.
 */
function checkRemovalOrder(changes: LinkChanges, context: z.RefinementCtx): void {
  const removalIndexes = new Map<string, number>();
  changes.removed?.forEach(({ list, id, updatedAt }, index) => {
    if (!updatedAt) removalIndexes.set(`${list} ${id}`, index);
  });
  if (removalIndexes.size === 0) return;

  for (const list of linkListNameSchema.options) {
    changes[list]?.forEach((item: Record<string, unknown>, index) => {
      const removalIndex = removalIndexes.get(
        `${list} ${String(item[LINK_KEY_FIELDS[list] ?? 'id'])}`,
      );
      if (removalIndex === undefined || item.updatedAt) return;
      context.addIssue({
        code: 'custom',
        path: [list, index, 'updatedAt'],
        message:
          `removed[${removalIndex}] removes this item, and neither has updatedAt to show which is ` +
          'later. Send only the later one, or give both an updatedAt',
      });
    });
  }
}

export const linkChangesSchema = linkListsSchema.superRefine(checkRemovalOrder);

/** `unchanged` includes items that were ignored for being older than the stored data. */
export const changeCountsSchema = z.object({
  added: z.int(),
  changed: z.int(),
  unchanged: z.int(),
});
export type ChangeCounts = z.infer<typeof changeCountsSchema>;

export function sumChangeCounts(counts: ChangeCounts[]): ChangeCounts {
  const total = { added: 0, changed: 0, unchanged: 0 };
  for (const { added, changed, unchanged } of counts) {
    total.added += added;
    total.changed += changed;
    total.unchanged += unchanged;
  }
  return total;
}
