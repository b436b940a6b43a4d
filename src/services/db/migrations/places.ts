import type { Migration } from '../migrate';

export const placesMigrations: Migration[] = [];
