import { z } from 'zod';

/** The body of a 204 response. It rejects the HTML page that a captive portal returns with 200. */
export const emptyBodySchema = z.literal('');
