export const EMERGENCY_NUMBER = '112';
/** Reaches Iceland's 112 from another country. Source: 112.is/en/samtal-vid-1-1-2. */
export const EMERGENCY_NUMBER_FROM_ABROAD = '+354 570 2112';
