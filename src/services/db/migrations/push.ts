import type { Migration } from '../migrate';

export const pushMigrations: Migration[] = [];
