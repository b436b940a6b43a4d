import type { Migration } from '../migrate';

export const tripsMigrations: Migration[] = [];
