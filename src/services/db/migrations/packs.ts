import type { Migration } from '../migrate';

export const packsMigrations: Migration[] = [];
