import type { UserDataExport } from '@varda/core/account/user-data';
import type { Context } from '../context.ts';
import { enforceRateLimit } from '../limits/limits.service.ts';
import { EXPORT_SECTIONS } from './export-sections.ts';

const EXPORT_LIMIT = { name: 'data_exports', max: 10, windowSeconds: 3600 };

export async function exportUserData(context: Context, userId: string): Promise<UserDataExport> {
  await enforceRateLimit(context, EXPORT_LIMIT, userId);
  const userData: UserDataExport = { exportedAt: context.clock.now().toISOString() };
  // Sequential, so that one export cannot exhaust the connection pool.
  for (const { name, read } of EXPORT_SECTIONS) userData[name] = await read(context, userId);
  return userData;
}
