import { createHash } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import type { Route, RouteRequest } from '@varda/core/roads/route';
import { wallDateOf } from '@varda/core/wall-time';
import type { Context } from '../context.ts';
import type { Router } from './router.ts';

// The road table and the graph libraries are imported dynamically to keep server start-up short.

interface RoadsDocument {
  json: string;
  etag: string;
}

let router: Promise<Router> | undefined;
let roadsDocument: Promise<RoadsDocument> | undefined;

async function buildRouter(): Promise<Router> {
  const { loadRoadSections } = await import('@varda/content/roads');
  const { createRouter } = await import('./router.ts');
  const sections = loadRoadSections();
  await setImmediate();
  return createRouter(sections);
}

async function buildRoadsDocument(): Promise<RoadsDocument> {
  const { loadRoadLines } = await import('@varda/content/roads');
  const json = JSON.stringify(loadRoadLines());
  return { json, etag: `"${createHash('sha256').update(json).digest('base64url')}"` };
}

export function loadRouter(): Promise<Router> {
  router ??= buildRouter();
  return router;
}

export function loadRoadsDocument(): Promise<RoadsDocument> {
  roadsDocument ??= buildRoadsDocument();
  return roadsDocument;
}

/** `request.date` defaults to today in Iceland. Throws a 422 `Refusal` if no route exists. */
export async function findRoute({ clock }: Context, request: RouteRequest): Promise<Route> {
  const date = request.date ?? wallDateOf(clock.now());
  return (await loadRouter()).findRoute({ ...request, date });
}
