import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { StatusRow } from '@/components/ui/status-row';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useWording } from '@/hooks/use-wording';

const TRAVEL_PLAN_URL = 'https://safetravel.is/travel-plan/';

export function RescueNotice(): ReactNode {
  const { t } = useWording();
  const { handover } = useApp().device;
  const openTravelPlan = useAction(() => handover.openUrl(TRAVEL_PLAN_URL));
  return (
    <StatusRow
      icon={LifeBuoy}
      title={t('trackingForm.rescue.title')}
      detail={t('trackingForm.rescue.detail')}
      action={{ label: t('trackingForm.rescue.action'), onPress: openTravelPlan.run }}
    />
  );
}
