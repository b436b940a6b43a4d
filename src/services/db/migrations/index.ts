import type { Migration } from '../migrate';
import { journalMigrations } from './journal';
import { packsMigrations } from './packs';
import { photosMigrations } from './photos';
import { placesMigrations } from './places';
import { pushMigrations } from './push';
import { syncMigrations } from './sync';
import { tripsMigrations } from './trips';
import { valuesMigrations } from './values';

export const MIGRATIONS: Migration[] = [
  ...valuesMigrations,
  ...syncMigrations,
  ...placesMigrations,
  ...packsMigrations,
  ...tripsMigrations,
  ...photosMigrations,
  ...pushMigrations,
  ...journalMigrations,
];
