import { isOpen } from '@varda/core/tracking/safety-trip';
import Camera from 'lucide-react-native/icons/camera';
import Route from 'lucide-react-native/icons/route';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/screen';
import { SignInPrompt } from '@/components/sign-in/sign-in-prompt';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { StatusRow } from '@/components/ui/status-row';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useOnline } from '@/hooks/use-online';
import { useTracking } from '@/hooks/use-tracking';
import { useUser } from '@/hooks/use-user';
import { useWording } from '@/hooks/use-wording';
import { confirm } from '@/stores/confirm-store';
import { ExportRow } from './export-row';

const DATA_GROUPS = [
  { name: 'profile', icon: UserRound },
  { name: 'plans', icon: Route },
  { name: 'contributions', icon: Camera },
  { name: 'community', icon: Users },
] as const;

function SafetyWarnings(): ReactNode {
  const { t } = useWording();
  const { trip, watchedTrips } = useTracking();
  return (
    <>
      {trip && isOpen(trip) && (
        <StatusRow
          status="warning"
          title={t('userData.ownTrip.title')}
          detail={t('userData.ownTrip.detail')}
        />
      )}
      {watchedTrips.filter(isOpen).map(({ id, travellerName }) => (
        <StatusRow
          key={id}
          status="warning"
          title={t('userData.watchedTrip.title', { name: travellerName })}
          detail={t('userData.watchedTrip.detail')}
        />
      ))}
    </>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const { t } = useWording();
  const { userData } = useApp();
  const user = useUser();
  const isOnline = useOnline();

  const deleteAccount = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('userData.confirm.title'),
      body: t('userData.confirm.body'),
      action: t('userData.confirm.action'),
      danger: true,
    });
    if (isConfirmed) await userData.deleteAccount();
  });

  if (!user) {
    return (
      <Screen title={t('userData.deletion.title')}>
        <SignInPrompt title={t('userData.deletion.signedOut')} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('userData.deletion.title')}
      footer={
        <Button
          variant="danger"
          label={t(isOnline ? 'userData.deletion.action' : 'common.needsConnection')}
          disabled={!isOnline}
          busy={deleteAccount.busy}
          onPress={deleteAccount.run}
        />
      }>
      <SafetyWarnings />
      <Text>{t('userData.deletion.summary', { email: user.email })}</Text>
      <Section title={t('userData.deletion.deleted')} note={t('userData.deletion.kept')}>
        {DATA_GROUPS.map(({ name, icon }) => (
          <Row key={name} icon={icon} title={t(`userData.groups.${name}`)} />
        ))}
      </Section>
      <Section title={t('userData.deletion.keepCopy')} note={t('userData.deletion.photoLinks')}>
        <ExportRow />
      </Section>
    </Screen>
  );
}
