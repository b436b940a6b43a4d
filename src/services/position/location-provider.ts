export type LocationProvider = Record<string, never>;
