import type { SignedIn } from '@varda/core/account/user';
import type { Foundation } from '@/services/foundation';
import type { Sync } from '@/services/sync/sync.service';
import { createProfileService, type ProfileService } from './profile.service';
import { createSignInService, type SignInService } from './sign-in.service';
import { createSignOutService, type SignOutService } from './sign-out.service';

export interface Account extends ProfileService, SignInService, SignOutService {
  /** Whether the device holds the data of a user other than `signedIn.user`, as after a 401. */
  isAccountSwitch(signedIn: SignedIn): boolean;
  /** On an account switch, signs the previous user out first. */
  startSession(signedIn: SignedIn): Promise<void>;
}

export function createAccount(dependencies: Foundation & { sync: Sync }): Account {
  const { session } = dependencies;
  const signOutService = createSignOutService(dependencies);

  function isAccountSwitch(signedIn: SignedIn): boolean {
    const { user } = session.state.getState();
    return user !== null && user.id !== signedIn.user.id;
  }

  return {
    ...createProfileService(dependencies),
    ...createSignInService(dependencies),
    ...signOutService,
    isAccountSwitch,
    async startSession(signedIn) {
      if (isAccountSwitch(signedIn)) await signOutService.signOut();
      await session.begin(signedIn);
    },
  };
}
