import { HOUR_MS } from '@varda/core/clock';
import { EMPTY_BOOKING } from '@varda/core/imports/imported-email';
import { SAMPLE_USER } from './sample-user';

/** The id of every sample record. */
export const SAMPLE_ID = '5c1d8a52-0e7b-4f0a-8a55-3d1b9c7e4f10';

const FRIEND = { id: '0b0f6c1e-7c53-4a49-9d0c-5f3f6f1d2a02', displayName: 'Björn' };
const HOUR_AGO = new Date(Date.now() - HOUR_MS).toISOString();
const GULLFOSS = { lat: 64.327, lng: -20.121 };
const FEED = { version: '1', fetchedAt: new Date().toISOString() };
const OWN_RECORD = { id: SAMPLE_ID, userId: SAMPLE_USER.id, createdAt: HOUR_AGO };
const FRIEND_POST = { ...FRIEND, ...OWN_RECORD, userId: FRIEND.id, placeId: 'gullfoss' };

const quake = {
  ...GULLFOSS,
  id: SAMPLE_ID,
  time: HOUR_AGO,
  depthKm: 5,
  magnitude: 4.2,
  isReviewed: true,
  locationText: 'Near Geysir',
};

const warning = {
  id: SAMPLE_ID,
  color: 'orange',
  headline: { en: 'Severe gale' },
  description: { en: 'Gusts above 40 m/s.' },
  areaName: { en: 'South Iceland' },
  polygons: [
    [
      [-21, 63.5],
      [-19, 63.5],
      [-20, 64.5],
    ],
  ],
  onset: HOUR_AGO,
  expires: null,
};

export const OWN_SAFETY_TRIP = {
  ...OWN_RECORD,
  travellerName: SAMPLE_USER.displayName,
  contactUserId: FRIEND.id,
  contactName: FRIEND.displayName,
  noticeOpenedAt: null,
  destLat: 63.99,
  destLng: -19.06,
  destName: 'Landmannalaugar',
  expectedArrival: HOUR_AGO,
  alertAt: HOUR_AGO,
  status: 'alerted',
  lastLat: GULLFOSS.lat,
  lastLng: GULLFOSS.lng,
  lastAccuracyM: 12,
  lastFixAt: HOUR_AGO,
  departedAt: HOUR_AGO,
  arrivedAutomatically: false,
  tappedAt: HOUR_AGO,
  endedAt: null,
};

const watchedSafetyTrip = {
  ...OWN_SAFETY_TRIP,
  userId: FRIEND.id,
  travellerName: FRIEND.displayName,
  contactUserId: SAMPLE_USER.id,
  contactName: SAMPLE_USER.displayName,
};

const importedEmail = {
  ...OWN_RECORD,
  receivedAt: HOUR_AGO,
  subject: 'Your booking',
  sender: 'hotel@example.test',
  status: 'parsed',
  parsed: {
    ...EMPTY_BOOKING,
    kind: 'hotel',
    title: 'Hótel Höfn',
    start: '2027-07-02',
    end: '2027-07-03',
  },
  error: null,
  flag: null,
  itemId: null,
  text: 'We look forward to your stay.',
};

const identification = {
  ...OWN_RECORD,
  mediaUrl: 'https://api.varda.test/image.jpg',
  name: 'Arctic thyme',
  scientificName: 'Thymus praecox',
  type: 'plant',
  confidence: 'high',
  explanation: 'A low herb of dry ground.',
  language: 'en',
  isSaved: true,
};

const photo = {
  ...FRIEND_POST,
  mediaId: SAMPLE_ID,
  url: 'https://api.varda.test/photo.jpg',
  thumbnailUrl: 'https://api.varda.test/thumbnail.jpg',
  status: 'visible',
};

const feedItem = {
  shareId: SAMPLE_ID,
  author: FRIEND,
  placeId: 'gullfoss',
  stars: null,
  text: 'Go before the buses',
  postedAt: HOUR_AGO,
  isUnread: true,
};

/** Response bodies of GET requests by path. The app validates each against its schema. */
export const SAMPLE_RESPONSES: Record<string, unknown> = {
  '/quakes': { ...FEED, quakes: [quake] },
  '/warnings': { ...FEED, isComplete: true, warnings: [warning] },
  '/safety-trips': { ownTrip: null, watchedTrips: [watchedSafetyTrip], contacts: [FRIEND] },
  '/imports': { imports: [importedEmail] },
  [`/imports/${SAMPLE_ID}`]: importedEmail,
  '/identifications': { identifications: [identification], next: null },
  '/places/gullfoss/photos': { photos: [photo], next: null },
  '/places/gullfoss/ratings': {
    summary: { ratingAvg: 5, ratingCount: 1, starCounts: [0, 0, 0, 0, 1], recommendCount: 1 },
    ratings: [
      {
        ...FRIEND_POST,
        stars: 5,
        comment: 'Bring a raincoat',
        recommend: true,
        updatedAt: HOUR_AGO,
      },
    ],
    next: null,
  },
  '/feed': { items: [feedItem], next: null },
  '/friends': {
    friends: [{ ...FRIEND, friendshipId: SAMPLE_ID, createdAt: HOUR_AGO }],
    incomingRequests: [],
    outgoingRequests: [],
    blockedUsers: [],
    inviteCode: 'K7M2Q9X4',
  },
  '/users/search': { inviter: FRIEND, users: [] },
};
