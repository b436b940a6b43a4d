import type { Language } from '../language.ts';
import { formatInviteCode } from './invite-code.ts';

// Shared links point to landing pages on the API, because most messaging apps do not make a
// custom-scheme URL tappable.

export function buildPlaceLink(apiUrl: string, placeId: string, language: Language): string {
  return `${apiUrl.replace(/\/$/, '')}/places/${placeId}/open?lang=${language}`;
}

export function buildInviteLink(apiUrl: string, code: string, language: Language): string {
  return `${apiUrl.replace(/\/$/, '')}/auth/invite/${formatInviteCode(code)}?lang=${language}`;
}
