import Locate from 'lucide-react-native/icons/locate';
import { useCallback, type ReactNode } from 'react';
import { LocationPrompt } from '@/components/position/location-prompt';
import { StatusRow } from '@/components/ui/status-row';
import { useApp } from '@/hooks/use-app';
import { usePosition } from '@/hooks/use-position';
import { useRouteActiveEffect } from '@/hooks/use-route-activity';
import { useWording } from '@/hooks/use-wording';
import { report } from '@/lib/report';
import { PositionCard } from './position-card';

export function OwnPosition(): ReactNode {
  const { t } = useWording();
  const { position } = useApp();
  const { fix, permission } = usePosition();
  useRouteActiveEffect(useCallback(() => void position.refreshFix().catch(report), [position]));

  if (fix) return <PositionCard label={t('safety.position.own')} fix={fix} />;
  if (!permission.granted) return <LocationPrompt reason={t('safety.position.reason')} />;
  return (
    <StatusRow
      icon={Locate}
      title={t('safety.position.searching')}
      detail={t('safety.position.searchingDetail')}
    />
  );
}
