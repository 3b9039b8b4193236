import { userIdSchema } from '@watchlamp/contract/users';
import { z } from 'zod';

export const userParamsSchema = z.object({ id: userIdSchema });
export const uuidParamsSchema = z.object({ id: z.uuid('Must be a UUID') });
