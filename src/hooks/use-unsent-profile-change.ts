import type { ProfileChange } from '@varda/core/account/profile';
import { PROFILE_TOPIC } from '@/services/account/profile.service';
import { useApp } from './use-app';
import { useStored } from './use-stored';

/** The queued profile changes, merged. Empty until the first read completes. */
export function useUnsentProfileChange(): ProfileChange {
  const { getUnsentProfileChange } = useApp().account;
  return useStored(['unsent-profile-change'], [PROFILE_TOPIC], getUnsentProfileChange).data ?? {};
}
