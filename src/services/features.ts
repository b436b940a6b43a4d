import { createAccount, type Account } from './account/account.service';
import { createFeed, type Feed } from './feed/feed.service';
import type { Foundation } from './foundation';
import { createFriends, type Friends } from './friends/friends.service';
import { createImports, type Imports } from './imports/imports.service';
import { createJournal, type Journal } from './journal/journal.service';
import { createPacks, type Packs } from './maps/packs.service';
import { createPhotos, type Photos } from './photos/photos.service';
import { createPlaces, type Places } from './places/places.service';
import { createPlanner, type Planner } from './planner/planner.service';
import { createPosition, type Position } from './position/position.service';
import { createPush, type Push } from './push/push.service';
import { createRatings, type Ratings } from './ratings/ratings.service';
import { createArticles, type Articles } from './safety/articles.service';
import { createQuakes, type Quakes } from './safety/quakes.service';
import { createWarnings, type Warnings } from './safety/warnings.service';
import { createSync, type Sync } from './sync/sync.service';
import { createTracking, type Tracking } from './tracking/tracking.service';
import { createTrips, type Trips } from './trips/trips.service';
import { createUserData, type UserData } from './user-data/user-data.service';

export interface Features {
  sync: Sync;
  account: Account;
  position: Position;
  places: Places;
  packs: Packs;
  push: Push;
  trips: Trips;
  friends: Friends;
  feed: Feed;
  userData: UserData;
  ratings: Ratings;
  photos: Photos;
  quakes: Quakes;
  warnings: Warnings;
  articles: Articles;
  tracking: Tracking;
  planner: Planner;
  imports: Imports;
  journal: Journal;
}

/** Builds the services, each from the foundation and the ones before it. */
export function createFeatures(foundation: Foundation): Features {
  const sync = createSync(foundation);
  const withSync = { ...foundation, sync };
  const account = createAccount(withSync);
  const position = createPosition({ ...withSync, account });
  const places = createPlaces(withSync);

  const withPlaces = { ...withSync, account, position, places };
  const packs = createPacks(withPlaces);
  const push = createPush(withPlaces);
  const photos = createPhotos(withPlaces);

  const withPush = { ...withPlaces, packs, push, photos };
  const trips = createTrips(withPush);
  const friends = createFriends(withPush);

  const sharedServices = { sync, account, position, places, packs, push, photos, trips, friends };
  const dependencies = { ...foundation, ...sharedServices };
  return {
    ...sharedServices,
    feed: createFeed(dependencies),
    userData: createUserData(dependencies),
    ratings: createRatings(dependencies),
    quakes: createQuakes(dependencies),
    warnings: createWarnings(dependencies),
    articles: createArticles(dependencies),
    tracking: createTracking(dependencies),
    planner: createPlanner(dependencies),
    imports: createImports(dependencies),
    journal: createJournal(dependencies),
  };
}
