import { z } from 'zod';
import { instantSchema } from '../fields.ts';

/** The response of `GET /me/export`. Each export section adds one property. */
export const userDataExportSchema = z.looseObject({ exportedAt: instantSchema });
export type UserDataExport = z.infer<typeof userDataExportSchema>;

/** The response of `GET /auth/account-status`. */
export const accountStatusSchema = z.object({ isDeleted: z.boolean() });
