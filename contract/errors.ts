import { z } from 'zod';

const MAX_REPORTED_ISSUE_COUNT = 5;

export const errorReplySchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;

/** Formats issues as `calls[3].priority: <cause>`, which names the list, the index and the field. */
export function formatValidationError(error: z.ZodError): string {
  const messages = error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT).map((issue) => {
    const path = z.core.toDotPath(issue.path);
    return path ? `${path}: ${issue.message}` : issue.message;
  });
  const omittedCount = error.issues.length - messages.length;
  return messages.join('; ') + (omittedCount > 0 ? ` (and ${omittedCount} more)` : '');
}
