import { QUAKE_RADII_KM } from '@varda/core/account/profile';
import type { User } from '@varda/core/account/user';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Screen } from '@/components/layout/screen';
import { LocationPrompt } from '@/components/position/location-prompt';
import { NotificationPrompt } from '@/components/push/notification-prompt';
import { SignInPrompt } from '@/components/sign-in/sign-in-prompt';
import { ChooseOne } from '@/components/ui/chips';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { useApp } from '@/hooks/use-app';
import { useOptimisticValue } from '@/hooks/use-optimistic-value';
import { useLocationPermission } from '@/hooks/use-position';
import { useUser } from '@/hooks/use-user';
import { useWording } from '@/hooks/use-wording';
import { AlertStatusRow } from './alert-status-row';
import { MagnitudeStepper } from './magnitude-stepper';

function AlertSettings({ user }: { user: User }): ReactNode {
  const { t } = useWording();
  const { granted, background } = useLocationPermission();
  const { updateProfile } = useApp().account;
  const [isEnabled, setIsEnabled] = useOptimisticValue(user.quakeAlerts, (quakeAlerts) =>
    updateProfile({ quakeAlerts })
  );
  const [magnitude, setMagnitude] = useOptimisticValue(user.quakeMinMag, (quakeMinMag) =>
    updateProfile({ quakeMinMag })
  );
  const [radiusKm, setRadiusKm] = useOptimisticValue(
    QUAKE_RADII_KM.find((km) => km === user.quakeRadiusKm) ?? null,
    (quakeRadiusKm) => updateProfile({ quakeRadiusKm })
  );
  const usesRadius = isEnabled && radiusKm !== null;
  const notes = [
    ...(usesRadius && granted && !background ? [t('quakes.alerts.foregroundNote')] : []),
    t('quakes.alerts.delayNote'),
    t('quakes.alerts.swarmNote'),
    ...(Platform.OS === 'android' ? [] : [t('quakes.alerts.iphoneNote')]),
  ];

  return (
    <>
      {isEnabled && <NotificationPrompt />}
      <SwitchRow
        icon={Bell}
        title={t('quakes.alerts.enable')}
        on={isEnabled}
        onChange={setIsEnabled}
      />
      {isEnabled && (
        <>
          <MagnitudeStepper magnitude={magnitude} onChange={setMagnitude} />
          <ChooseOne
            label={t('quakes.alerts.radius')}
            choices={[
              ...QUAKE_RADII_KM.map((km) => ({ value: km, label: `${km} km` })),
              { value: null, label: t('quakes.alerts.allIceland') },
            ]}
            value={radiusKm}
            onChange={setRadiusKm}
          />
        </>
      )}
      <AlertStatusRow />
      {usesRadius && <LocationPrompt reason={t('quakes.alerts.locationReason')} />}
      <Text variant="small" tone="muted">
        {notes.join('\n\n')}
      </Text>
    </>
  );
}

export function QuakeAlertsScreen(): ReactNode {
  const { t } = useWording();
  const user = useUser();
  return (
    <Screen title={t('quakes.alerts.title')}>
      {user ? (
        <AlertSettings user={user} />
      ) : (
        <SignInPrompt
          icon={Bell}
          title={t('quakes.alerts.signIn.title')}
          body={t('quakes.alerts.signIn.body')}
        />
      )}
    </Screen>
  );
}
