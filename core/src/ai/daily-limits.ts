/** How often a traveller may use each helper between two of Iceland's midnights. */
export const DAILY_LIMITS = { plan: 10, identify: 30 } as const;
export type LimitedUse = keyof typeof DAILY_LIMITS;
