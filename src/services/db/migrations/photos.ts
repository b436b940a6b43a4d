import type { Migration } from '../migrate';

export const photosMigrations: Migration[] = [];
