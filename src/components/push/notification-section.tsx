import Activity from 'lucide-react-native/icons/activity';
import Siren from 'lucide-react-native/icons/siren';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useUser } from '@/hooks/use-user';
import { useWording } from '@/hooks/use-wording';
import { NotificationPrompt } from './notification-prompt';

export function NotificationSection(): ReactNode {
  const { t } = useWording();
  const user = useUser();
  const updateProfile = useAction(useApp().account.updateProfile);
  if (!user) return null;

  return (
    <Section title={t('push.title')} note={t('push.iphoneNote')}>
      <NotificationPrompt />
      <Row icon={Siren} title={t('push.channels.alarm')} detail={t('push.alwaysOn')} />
      <SwitchRow
        icon={Activity}
        title={t('push.channels.quake')}
        detail={t('push.quakeDetail')}
        on={user.quakeAlerts}
        onChange={(quakeAlerts) => updateProfile.run({ quakeAlerts })}
      />
      <SwitchRow
        icon={Users}
        title={t('push.channels.community')}
        detail={t('push.communityDetail')}
        on={user.communityAlerts}
        onChange={(communityAlerts) => updateProfile.run({ communityAlerts })}
      />
    </Section>
  );
}
