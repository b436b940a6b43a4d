import { z } from 'zod';

/** Every error reply. Clients act on `code`; `message` is English, for developers. */
export const errorReplySchema = z.object({ code: z.string(), message: z.string() });
