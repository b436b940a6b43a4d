import type { Migration } from '../migrate';

export const syncMigrations: Migration[] = [];
