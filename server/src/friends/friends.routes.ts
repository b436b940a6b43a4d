import type { Feature } from '../feature.ts';

export const friends: Feature = {};
