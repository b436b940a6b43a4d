import type { Account } from '@/services/account/account.service';
import type { Foundation } from '@/services/foundation';
import type { Friends } from '@/services/friends/friends.service';
import type { Position } from '@/services/position/position.service';
import type { Push } from '@/services/push/push.service';
import type { Sync } from '@/services/sync/sync.service';

export interface TrackingDependencies extends Foundation {
  account: Account;
  friends: Friends;
  position: Position;
  push: Push;
  sync: Sync;
}
