import { useState, type ReactNode } from 'react';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { useUser } from '@/hooks/use-user';
import { useWording } from '@/hooks/use-wording';
import { SyncSheet } from './sync-sheet';
import { useSyncStanding } from './use-sync-standing';

export function SyncSection(): ReactNode {
  const { t } = useWording();
  const { status, icon, title, detail } = useSyncStanding();
  const [isSheetOpen, setSheetOpen] = useState(false);
  if (!useUser()) return null;

  return (
    <Section title={t('sync.title')}>
      <Row
        icon={icon}
        title={title}
        detail={detail}
        tone={status === 'warning' ? 'warning' : undefined}
        onPress={() => setSheetOpen(true)}
      />
      <SyncSheet open={isSheetOpen} onClose={() => setSheetOpen(false)} />
    </Section>
  );
}
