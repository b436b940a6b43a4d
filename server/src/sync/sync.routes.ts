import type { Feature } from '../feature.ts';

export const sync: Feature = {};
