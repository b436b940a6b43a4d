import type { Feature } from '../feature.ts';

export const warnings: Feature = {};
