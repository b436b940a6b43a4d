import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { StatusRow, type StatusRowProps } from '@/components/ui/status-row';
import { useApp } from '@/hooks/use-app';
import { useEmergencyCall } from '@/hooks/use-emergency-call';
import { useWording } from '@/hooks/use-wording';
import { describePhase, getTripPhase } from '@/services/tracking/trip-phase';
import { openSignIn } from '@/stores/sign-in-store';
import { PHASE_STATUS } from './phase-status';

/** The status of the user's own trip, with the way to recover. */
export function PhaseRow({
  now,
  onChooseContact,
}: {
  now: Date;
  onChooseContact?(): void;
}): ReactNode {
  const { t } = useWording();
  const { session, tracking } = useApp();
  const state = useStore(tracking.state);
  const isSessionExpired = useStore(session.state, ({ expired }) => expired);
  const callEmergency = useEmergencyCall();
  const phase = getTripPhase(state, now);
  const trip = phase === 'unsent' ? state.ownTrip : state.trip;
  if (!phase || phase === 'failed' || !trip) return null;

  function getAction(): StatusRowProps['action'] {
    if (isSessionExpired) return { label: t('tracking.signInAgain'), onPress: openSignIn };
    if (phase === 'noContact' && onChooseContact) {
      return { label: t('trackingForm.contact.chooseAnother'), onPress: onChooseContact };
    }
    const isOverdue = phase === 'overdue' || phase === 'alertDue' || phase === 'alerted';
    return isOverdue ? { label: t('tracking.needHelp'), onPress: callEmergency } : undefined;
  }

  const { title, body } = describePhase(phase, trip, t);
  return (
    <StatusRow status={PHASE_STATUS[phase]} title={title} detail={body} action={getAction()} />
  );
}
