import type { Feature } from '../feature.ts';

export const quakes: Feature = {};
