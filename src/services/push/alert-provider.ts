export type AlertProvider = Record<string, never>;
