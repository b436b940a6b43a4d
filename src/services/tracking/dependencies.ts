import type { Account } from '@/services/account/account.service';
import type { Foundation } from '@/services/foundation';
import type { Position } from '@/services/position/position.service';
import type { PushService } from '@/services/push/push.service';
import type { Sync } from '@/services/sync/sync.service';

export interface TrackingDependencies extends Foundation {
  account: Account;
  position: Position;
  push: PushService;
  sync: Sync;
}
