import type { Feature } from '../feature.ts';

export const planner: Feature = {};
