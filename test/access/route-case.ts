import type { Client, Traveller } from '../support/client.ts';
import type { TestServer } from '../support/server.ts';

/** A route is called in this order, so a destructive call by the owner comes last. */
export const ROLES = ['guest', 'stranger', 'pending', 'friend', 'owner'] as const;
export type Role = (typeof ROLES)[number];

/** New users for each route. `pending` has sent `owner` a friend request. */
export interface Fixture extends Record<Exclude<Role, 'guest'>, Traveller> {
  server: Client & Pick<TestServer, 'environment' | 'sql'>;
  friendshipId: string;
  pendingRequestId: string;
}

interface PreparedRequest {
  /** Defaults to the route's URL pattern. */
  path?: string;
  body?: unknown;
  /** Text that must occur in the responses to `visibleTo`, and in no other response. */
  privateText?: string;
}

type Statuses = [guest: number, stranger: number, pending: number, friend: number, owner: number];

export interface RouteCase {
  expected: Statuses;
  /** Creates the owner's data, and returns the request that every role sends. */
  prepare?(fixture: Fixture): PreparedRequest | Promise<PreparedRequest>;
  /** Defaults to the owner only. */
  visibleTo?: Role[];
}

/** Keyed by method and URL pattern, such as `GET /trips/:id`. */
export type RouteCases = Record<string, RouteCase>;

export const allowEveryone = (status = 200): Statuses => [status, status, status, status, status];
export const allowSignedIn = (status = 200): Statuses => [401, status, status, status, status];
export const allowOwner = (status = 200): Statuses => [401, 404, 404, 404, status];
