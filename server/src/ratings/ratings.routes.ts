import type { Feature } from '../feature.ts';

export const ratings: Feature = {};
