export type PhotoProvider = Record<string, never>;
