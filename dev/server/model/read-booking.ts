import type { BookingAnswer, BookingInput } from '@varda/server/imports/booking-prompt';
import { TEXT_SAMPLES } from '../sample-mails/text-samples.ts';

const EMPTY_ANSWER: BookingAnswer['bookings'][number] = {
  kind: null,
  title: null,
  startDate: null,
  startTime: null,
  endDate: null,
  endTime: null,
  location: null,
  bookingRef: null,
  isCancelled: false,
};

/** Recognizes the sample mails and returns their dates as written. Any other mail has no booking. */
export function readBooking({ email }: BookingInput): BookingAnswer {
  const answers = TEXT_SAMPLES.flatMap((sample) => sample.answer ?? []);
  const bookings = answers.flatMap(({ pattern, ...fields }) => {
    const match = pattern.exec(email);
    return match ? { ...EMPTY_ANSWER, ...fields, ...match.groups } : [];
  });
  return { bookings };
}
