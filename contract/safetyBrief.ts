import { z } from 'zod';
import { warningKindSchema } from './badges';

/** `building` is the same street address with another apartment or suite. */
export const addressMatchSchema = z.enum(['same', 'building']);

export const safetyBriefSchema = z.object({
  hazards: z.array(
    z.object({
      id: z.string(),
      address: z.string(),
      match: addressMatchSchema,
      /**
       * True where one of the two addresses omits a directional or the street type. It is not a
       * value of `match`, because an app of release 1.0.0 rejects a reply with an unknown one.
       */
      isPossibleMatch: z.boolean().optional(),
      text: z.string(),
      activeUntil: z.string().nullable(),
    }),
  ),
  /** Active warnings on the call's incident and its people and vehicles, warrants first. */
  warnings: z.array(
    z.object({
      id: z.string(),
      kind: warningKindSchema,
      text: z.string(),
      recordType: z.enum(['person', 'vehicle', 'property', 'incident']),
      recordId: z.string(),
      recordLabel: z.string(),
      role: z.string().nullable(),
    }),
  ),
  earlierCalls: z.array(
    z.object({
      id: z.string(),
      number: z.string(),
      nature: z.string(),
      address: z.string(),
      match: addressMatchSchema,
      createdAt: z.string(),
      disposition: z.string().nullable(),
    }),
  ),
});
export type SafetyBrief = z.infer<typeof safetyBriefSchema>;
