import type { SavedBooking } from '@varda/core/imports/destinations';
import { isDecided, type ImportDetail } from '@varda/core/imports/imported-email';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/row';
import { StatusRow, type StatusRowProps } from '@/components/ui/status-row';
import { ITEM_ICONS } from '@/constants/item-icons';
import { useApp } from '@/hooks/use-app';
import type { ImportReview } from '@/hooks/use-import-review';
import { useImportAction } from '@/hooks/use-imports';
import { useWording } from '@/hooks/use-wording';
import { joinLabels } from '@/i18n/trip-labels';
import { showToast } from '@/stores/toast-store';
import { ImportMenu } from './import-menu';
import { MailText } from './mail-text';

interface Props {
  email: ImportDetail;
  review: ImportReview;
  /** Opens the booking form. */
  onEdit(): void;
}

function openSavedBooking({ trip, item }: SavedBooking): void {
  router.push(`/trip/${trip.id}?date=${item.date}`);
}

function NoticeStatus({ email, review: { state, saved } }: Omit<Props, 'onEdit'>): ReactNode {
  const { t } = useWording();

  function describeState(): StatusRowProps {
    if (state === 'pending') {
      return { title: t('imports.pending.title'), detail: t('imports.pending.body') };
    }
    if (state === 'superseded') {
      return { title: t('imports.superseded.title'), detail: t('imports.superseded.body') };
    }
    if (state === 'cancelled') {
      const detail = t(saved ? 'imports.cancelled.inTrip' : 'imports.cancelled.notInTrip');
      return { status: saved ? 'warning' : 'info', title: t('imports.cancelled.title'), detail };
    }
    if (state === 'saved') {
      const title = t(
        email.status === 'confirmed' ? 'imports.saved.title' : 'imports.saved.duplicate'
      );
      return { status: 'ready', title, detail: t('imports.saved.body') };
    }
    const title = t(`imports.error.${email.error ?? 'unreadable'}`);
    return { status: 'warning', title, detail: t('imports.error.hint') };
  }

  return <StatusRow {...describeState()} />;
}

function NoticeAction({ email, review: { state, saved }, onEdit }: Props): ReactNode {
  const { t } = useWording();
  const { imports } = useApp();
  const ignoreImport = useImportAction(() => imports.ignoreImport(email));
  const removeBooking = useImportAction(async ({ item }: SavedBooking) => {
    await imports.confirmCancellation(email, item.id);
    showToast(t('trips.item.deleted', { title: item.title }));
  });

  if (state === 'failed') return <Button label={t('imports.action.enter')} onPress={onEdit} />;
  if (state === 'pending') {
    return <Button variant="outline" label={t('imports.action.enter')} onPress={onEdit} />;
  }
  if (state === 'saved' && saved && isDecided(email)) {
    return <Button label={t('imports.action.show')} onPress={() => openSavedBooking(saved)} />;
  }
  const isRemovable = state === 'cancelled' && saved !== undefined;
  return (
    <>
      {isRemovable && (
        <Button
          variant="danger"
          label={t('imports.action.remove')}
          busy={removeBooking.busy}
          onPress={() => removeBooking.run(saved)}
        />
      )}
      {!isRemovable && !isDecided(email) && (
        <Button
          label={t('imports.action.ignore')}
          busy={ignoreImport.busy}
          onPress={ignoreImport.run}
        />
      )}
      <Button variant="plain" label={t('imports.action.useAnyway')} onPress={onEdit} />
    </>
  );
}

/** Shows a mail that is not ready to confirm, with the reason and the next step. */
export function ImportNotice({ email, review, onEdit }: Props): ReactNode {
  const { t, format } = useWording();
  const { saved } = review;
  return (
    <Screen
      title={t('imports.email')}
      actions={<ImportMenu email={email} />}
      footer={<NoticeAction email={email} review={review} onEdit={onEdit} />}>
      <NoticeStatus email={email} review={review} />
      {saved && (
        <Row
          icon={ITEM_ICONS[saved.item.kind]}
          title={saved.item.title}
          detail={joinLabels(saved.trip.title, format.day(saved.item.date))}
          onPress={() => openSavedBooking(saved)}
        />
      )}
      <MailText email={email} />
    </Screen>
  );
}
