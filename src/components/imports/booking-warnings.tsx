import { getDraftRange, type SavedBooking } from '@varda/core/imports/destinations';
import type { ImportedEmail } from '@varda/core/imports/imported-email';
import type { ReactNode } from 'react';
import { StatusRow } from '@/components/ui/status-row';
import { useToday } from '@/hooks/use-today';
import { useWording } from '@/hooks/use-wording';
import { formatDateRange } from '@/i18n/format-date-range';
import { joinLabels } from '@/i18n/trip-labels';

interface Props {
  email: ImportedEmail;
  saved?: SavedBooking;
  /** The last date of the booking in the form. */
  endDate: string;
}

export function BookingWarnings({ email, saved, endDate }: Props): ReactNode {
  const { t, format } = useWording();
  const isPast = endDate < useToday();
  const formatSaved = ({ item }: SavedBooking): string =>
    joinLabels(item.title, formatDateRange(getDraftRange(item), format), item.startTime);

  return (
    <>
      {saved && (
        <StatusRow
          status="warning"
          title={t('imports.warning.change')}
          detail={t('imports.warning.changeDetail', { booking: formatSaved(saved) })}
        />
      )}
      {email.parsed?.isDateAmbiguous && (
        <StatusRow
          status="warning"
          title={t('imports.warning.checkDates')}
          detail={t('imports.warning.ambiguous')}
        />
      )}
      {isPast && <StatusRow title={t('imports.warning.past')} />}
    </>
  );
}
