import { router } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import BellRing from 'lucide-react-native/icons/bell-ring';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Icon, type Glyph } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useWording } from '@/hooks/use-wording';
import { Landscape } from './landscape';
import { OnboardingStep } from './onboarding-step';

interface Props {
  stepNumber: number;
  permission: 'location' | 'notifications';
  icon: Glyph;
  requestPermission(): Promise<unknown>;
  /** Called whether the permission is granted, denied or skipped. */
  onComplete(): Promise<void> | void;
  children: ReactNode;
}

function PermissionStep({
  stepNumber,
  permission,
  icon,
  requestPermission,
  onComplete,
  children,
}: Props): ReactNode {
  const { t } = useWording();
  const skip = useAction(async () => onComplete());
  const request = useAction(async () => {
    await requestPermission();
    await onComplete();
  });

  return (
    <OnboardingStep
      stepNumber={stepNumber}
      illustration={
        <Landscape>
          <View className="mb-2 size-20 items-center justify-center rounded-lg bg-primary">
            <Icon glyph={icon} tone="on-color" size={40} />
          </View>
        </Landscape>
      }
      title={t(`onboarding.${permission}.title`)}
      body={t(`onboarding.${permission}.body`)}
      footer={
        <>
          <Button
            label={t(`onboarding.${permission}.action`)}
            busy={request.busy}
            onPress={request.run}
          />
          <Button variant="plain" label={t('onboarding.later')} onPress={skip.run} />
        </>
      }>
      {children}
    </OnboardingStep>
  );
}

export function LocationPermissionScreen(): ReactNode {
  const { position } = useApp();
  const { t } = useWording();
  return (
    <PermissionStep
      stepNumber={2}
      permission="location"
      icon={MapPin}
      requestPermission={position.requestPermission}
      onComplete={() => router.navigate('/onboarding/notifications')}>
      <Row
        icon={Phone}
        title={t('onboarding.location.emergency')}
        detail={t('onboarding.location.emergencyDetail')}
      />
      <Row
        icon={EyeOff}
        title={t('onboarding.location.private')}
        detail={t('onboarding.location.privateDetail')}
      />
    </PermissionStep>
  );
}

export function NotificationPermissionScreen(): ReactNode {
  const { preferences, push } = useApp();
  const { t } = useWording();
  return (
    <PermissionStep
      stepNumber={3}
      permission="notifications"
      icon={BellRing}
      requestPermission={push.requestPermission}
      onComplete={() => preferences.change({ onboarded: true })}>
      <Row
        icon={Activity}
        title={t('onboarding.notifications.quakes')}
        detail={t('onboarding.notifications.quakesDetail')}
      />
      <Row
        icon={Timer}
        title={t('onboarding.notifications.tracking')}
        detail={t('onboarding.notifications.trackingDetail')}
      />
    </PermissionStep>
  );
}
