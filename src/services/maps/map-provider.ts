export type MapProvider = Record<string, never>;
