import type { Migration } from '../migrate';

export const trackingMigrations: Migration[] = [];
