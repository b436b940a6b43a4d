import type { BookingAnswer } from '@varda/server/imports/booking-prompt';
import type { SendMailOptions } from 'nodemailer';

/** Formats the date `dayOffset` days after the start of the sample trip with a date-fns pattern. */
export type FormatDate = (dayOffset: number, pattern: string, language?: 'de' | 'is') => string;

/** A model-written confirmation. Its sender, reference and prices are fictional. */
export interface SampleMail {
  name: string;
  subject: string;
  render(formatDate: FormatDate): Pick<SendMailOptions, 'text' | 'html' | 'attachments'>;
  /**
   * The model stand-in's answer, for a sample without markup. The dates vary, so `pattern` both
   * identifies the mail and captures them in the groups `startDate` and `endDate`.
   */
  answer?: Partial<BookingAnswer['bookings'][number]> & { pattern: RegExp };
}
