import type { Translate } from './translate';

/** Returns a translated fallback if `displayName` is empty. */
export function formatUserName({ displayName }: { displayName: string }, t: Translate): string {
  return displayName || t('friends.unnamed');
}
