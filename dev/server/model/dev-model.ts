import type { Model, Question } from '@varda/server/ai/model';
import { identifySubject } from './identify.ts';
import { planDay } from './plan-day.ts';
import { readBooking } from './read-booking.ts';

const ANSWERS: Record<Question<unknown>['task'], (input: never) => unknown> = {
  plan_day: planDay,
  read_booking: readBooking,
  identify: identifySubject,
};

export const devModel: Model = {
  ask: async ({ task, input, answer }) => answer.parse(ANSWERS[task](input as never)),
};
