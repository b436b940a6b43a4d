import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/screen';
import { LocationSharingSection } from '@/components/location-sharing/sharing-section';
import { NotificationSection } from '@/components/push/notification-section';
import { SyncSection } from '@/components/sync/sync-section';
import { Deferred } from '@/components/ui/deferred';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { UserDataSection } from '@/components/user-data/user-data-section';
import { useWording } from '@/hooks/use-wording';
import { AccountSection } from './account-section';
import { DisplaySection } from './display-section';
import { SignOutButton } from './sign-out-button';

export function SettingsScreen(): ReactNode {
  const { t } = useWording();
  return (
    <Screen title={t('common.settings')}>
      <AccountSection />
      <DisplaySection />
      <NotificationSection />
      <LocationSharingSection />
      <Deferred>
        <SyncSection />
        <Section title={t('settings.app')}>
          <Row
            icon={Download}
            title={t('packs.title')}
            onPress={() => router.push('/offline-maps')}
          />
          <Row
            icon={Info}
            title={t('about.title')}
            detail={t('about.summary')}
            onPress={() => router.push('/about')}
          />
        </Section>
        <UserDataSection />
        <SignOutButton />
      </Deferred>
    </Screen>
  );
}
