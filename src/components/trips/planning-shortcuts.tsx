import { router, type Href } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { Row } from '@/components/ui/row';
import { useWording } from '@/hooks/use-wording';

interface Props {
  /** The trip that the planner adds to. Without it, the planner creates a trip. */
  tripId?: string;
  onNavigate?(): void;
}

export function PlanningShortcuts({ tripId, onNavigate }: Props): ReactNode {
  const { t } = useWording();

  function openScreen(href: Href): void {
    onNavigate?.();
    router.push(href);
  }

  return (
    <>
      <Row
        icon={Sparkles}
        title={t('trips.list.withAi')}
        detail={t('trips.list.withAiDetail')}
        onPress={() => openScreen(tripId ? `/planner?tripId=${tripId}` : '/planner')}
      />
      <Row
        icon={Mail}
        title={t('trips.list.import')}
        detail={t('trips.list.importDetail')}
        onPress={() => openScreen('/imports')}
      />
    </>
  );
}
