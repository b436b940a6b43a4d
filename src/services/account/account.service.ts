import type { SignedIn } from '@varda/core/account/user';
import { combineUnsubscribes } from '@/lib/combine-unsubscribes';
import type { Foundation } from '@/services/foundation';
import type { Sync } from '@/services/sync/sync.service';
import { createProfileService, type ProfileService } from './profile.service';
import { createRevocationQueue } from './revocation-queue';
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
  const profileService = createProfileService(dependencies);
  const revocationQueue = createRevocationQueue(dependencies);
  const signOutService = createSignOutService(dependencies, revocationQueue);

  function isAccountSwitch(signedIn: SignedIn): boolean {
    const { user } = session.state.getState();
    return user !== null && user.id !== signedIn.user.id;
  }

  return {
    ...profileService,
    ...createSignInService(dependencies),
    ...signOutService,
    run: () => combineUnsubscribes([profileService.run(), revocationQueue.run()]),
    isAccountSwitch,
    async startSession(signedIn) {
      if (isAccountSwitch(signedIn)) await signOutService.signOut();
      await session.begin(signedIn);
    },
  };
}
