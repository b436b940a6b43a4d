import { account } from './account/account.routes.ts';
import { articles } from './articles/articles.routes.ts';
import { auth } from './auth/auth.routes.ts';
import type { Feature } from './feature.ts';
import { feed } from './feed/feed.routes.ts';
import { friends } from './friends/friends.routes.ts';
import { identify } from './identify/identify.routes.ts';
import { imports } from './imports/imports.routes.ts';
import { links } from './links/links.routes.ts';
import { media } from './media/media.routes.ts';
import { photos } from './photos/photos.routes.ts';
import { places } from './places/places.routes.ts';
import { planner } from './planner/planner.routes.ts';
import { position } from './position/position.routes.ts';
import { push } from './push/push.routes.ts';
import { quakes } from './quakes/quakes.routes.ts';
import { ratings } from './ratings/ratings.routes.ts';
import { reports } from './reports/reports.routes.ts';
import { roads } from './roads/roads.routes.ts';
import { sync } from './sync/sync.routes.ts';
import { tracking } from './tracking/tracking.routes.ts';
import { trips } from './trips/trips.routes.ts';
import { userData } from './user-data/user-data.routes.ts';
import { warnings } from './warnings/warnings.routes.ts';

/** Push comes last, so that one round of sweeps also delivers what the others queued. */
export const FEATURES: Feature[] = [
  account,
  auth,
  places,
  articles,
  sync,
  trips,
  roads,
  friends,
  position,
  ratings,
  media,
  photos,
  reports,
  feed,
  links,
  userData,
  quakes,
  warnings,
  tracking,
  planner,
  imports,
  identify,
  push,
];
