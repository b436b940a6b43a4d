import { isOpen } from '@varda/core/tracking/safety-trip';
import { Redirect, router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useTracking } from '@/hooks/use-tracking';
import { useWording } from '@/hooks/use-wording';
import { EmptyTrackingScreen } from '../empty-tracking-screen';
import { RescueNotice } from '../rescue-notice';
import { StartForm } from './start-form';

export function StartTrackingScreen(): ReactNode {
  const { t } = useWording();
  const state = useTracking();
  if (state.trip && isOpen(state.trip)) return <Redirect href="/tracking" />;
  if (state.contacts.length > 0) return <StartForm state={state} />;

  return (
    <EmptyTrackingScreen>
      <EmptyState
        icon={UserPlus}
        title={t('trackingForm.contact.noFriends')}
        body={t('trackingForm.contact.explanation')}>
        <Button
          label={t('trackingForm.contact.findFriends')}
          onPress={() => router.push('/find-friends')}
        />
      </EmptyState>
      <RescueNotice />
    </EmptyTrackingScreen>
  );
}
