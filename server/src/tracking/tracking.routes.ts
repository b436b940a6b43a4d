import type { Feature } from '../feature.ts';

export const tracking: Feature = {};
