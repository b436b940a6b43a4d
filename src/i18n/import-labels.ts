import { toWallDate } from '@varda/core/imports/booking-draft';
import type { Booking, ImportedEmail } from '@varda/core/imports/imported-email';
import { formatDateRange } from './format-date-range';
import type { TextKey } from './translate';
import type { Wording } from './wording';

export function formatImportTitle({ parsed, subject }: ImportedEmail, { t }: Wording): string {
  return parsed?.title || subject || t('imports.noSubject');
}

export function formatBookingDates(booking: Booking | null, { format }: Wording): string | null {
  if (!booking?.start) return null;
  const startDate = toWallDate(booking.start);
  return formatDateRange({ startDate, endDate: toWallDate(booking.end ?? booking.start) }, format);
}

export function getStatusTextKey({ status, flag, parsed }: ImportedEmail): TextKey {
  if (status === 'ignored') return 'imports.status.ignored';
  if (status !== 'confirmed' || flag === 'superseded') return `imports.status.${flag ?? status}`;
  return parsed?.isCancelled ? 'imports.status.removed' : 'imports.status.confirmed';
}
