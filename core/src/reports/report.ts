import { z } from 'zod';

export const REPORT_REASONS = ['offensive', 'unsafe', 'privacy', 'unrelated'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const reportSchema = z.object({ reason: z.enum(REPORT_REASONS) });
