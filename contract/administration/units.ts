import { z } from 'zod';

export const unitIdsReplySchema = z.object({ unitIds: z.array(z.string()) });
