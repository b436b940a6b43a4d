import type { Feature } from '../feature.ts';

export const leaving: Feature = {};
