import type { Feature } from '../feature.ts';

export const position: Feature = {};
