import { createRequire } from 'node:module';
import { dirname } from 'node:path';

/** Resolved by package name, because a bundle does not run from the directory of its sources. */
export const SERVER_DIRECTORY: string = dirname(
  createRequire(import.meta.url).resolve('@varda/server/package.json')
);
