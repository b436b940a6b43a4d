import type { ReactNode } from 'react';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { useUser } from '@/hooks/use-user';
import { useWording } from '@/hooks/use-wording';
import { useSyncStanding } from './use-sync-standing';

export function SyncSection(): ReactNode {
  const { t } = useWording();
  const { icon, title, detail } = useSyncStanding();
  if (!useUser()) return null;
  return (
    <Section title={t('sync.title')}>
      <Row icon={icon} title={title} detail={detail} />
    </Section>
  );
}
