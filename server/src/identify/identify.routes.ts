import type { Feature } from '../feature.ts';

export const identify: Feature = {};
