import { setImmediate } from 'node:timers/promises';
import type { Plan, PlanRequest } from '@varda/core/planner/plan';
import { includesDate } from '@varda/core/trips/date-range';
import { withinDailyLimit } from '../ai/daily-limit.service.ts';
import { ModelFailure, preloadModelLibraries } from '../ai/model.ts';
import type { Context } from '../context.ts';
import { Refusal } from '../http/refusal.ts';
import { enforceRateLimit } from '../limits/limits.service.ts';
import { listPlaces } from '../places/places.service.ts';
import { getTripWithItems, type TripWithItems } from '../trips/trips.service.ts';

/** Failed and cancelled attempts are exempt from the daily limit but still cost CPU and model time. */
const ATTEMPT_LIMIT = { name: 'plan_attempts', max: 60, windowSeconds: 3600 };

const runningPlans = new Set<Promise<Plan>>();

async function loadTrip(
  context: Context,
  userId: string,
  { tripId, startDate, endDate }: PlanRequest
): Promise<TripWithItems | null> {
  if (!tripId) return null;
  const { trip, items } = await getTripWithItems(context, userId, tripId);
  if (!includesDate(trip, startDate) || !includesDate(trip, endDate)) {
    throw new Refusal(
      422,
      'outside_trip',
      `startDate ${startDate} and endDate ${endDate} must be within the trip, ${trip.startDate} to ${trip.endDate}.`
    );
  }
  return { trip, items };
}

export async function createPlan(
  context: Context,
  userId: string,
  request: PlanRequest,
  signal: AbortSignal
): Promise<Plan> {
  const { model, log } = context;
  const itinerary = await loadTrip(context, userId, request);
  const vehicle = itinerary?.trip.vehicle ?? request.vehicle;
  // Imported dynamically, because the opening_hours library is slow to load.
  const { generatePlan } = await import('./generate-plan.ts');

  try {
    return await withinDailyLimit(context, userId, 'plan', async () => {
      await enforceRateLimit(context, ATTEMPT_LIMIT, userId);
      const places = await listPlaces(context);
      const plan = generatePlan(
        { ...request, vehicle },
        { model, places, items: itinerary?.items ?? [], signal }
      );
      runningPlans.add(plan);
      return plan.finally(() => runningPlans.delete(plan));
    });
  } catch (error) {
    if (signal.aborted) throw new Refusal(499, 'cancelled', 'The client closed the connection.');
    if (!(error instanceof ModelFailure)) throw error;
    log.warn({ reason: error.message }, 'plan_day model call failed');
    throw new Refusal(503, 'plan_failed', "Couldn't create a plan, try again");
  }
}

/** Pauses the warm-up while plans run, because it would take half of their CPU time. */
async function yieldToRequests(): Promise<void> {
  await setImmediate();
  await Promise.allSettled(runningPlans);
}

export async function preloadPlanner(context: Context): Promise<void> {
  const { warmUpPlanner } = await import('./warm-up.ts');
  await warmUpPlanner(await listPlaces(context), yieldToRequests);
  await preloadModelLibraries();
}
