import type { Feature } from '../feature.ts';

export const articles: Feature = {};
