import type { Migration } from '../migrate';

export const journalMigrations: Migration[] = [];
