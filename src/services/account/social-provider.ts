export type SocialProvider = Record<string, never>;
