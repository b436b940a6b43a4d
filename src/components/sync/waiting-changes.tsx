import { KIND_NAMES } from '@varda/core/sync/kinds';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Loaded } from '@/components/ui/loaded';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { useApp } from '@/hooks/use-app';
import { useStored } from '@/hooks/use-stored';
import { useWording } from '@/hooks/use-wording';
import type { Summary } from '@/services/sync/progress';
import { useChangeLabels } from './use-change-labels';

const MAX_ROWS = 30;

function WaitingRow({ summary }: { summary: Summary }): ReactNode {
  return <Row {...useChangeLabels(summary)} />;
}

export function WaitingChanges(): ReactNode {
  const { sync } = useApp();
  const { t } = useWording();
  const count = useStore(sync.state, ({ waiting }) => waiting);
  const query = useStored(['sync-waiting', count], KIND_NAMES, () => sync.listWaiting(MAX_ROWS));
  if (count === 0) return null;

  const note = count > MAX_ROWS ? t('sync.andMore', { number: count - MAX_ROWS }) : undefined;
  return (
    <Section title={t('sync.waitingTitle')} note={note}>
      <Loaded from={query}>
        {(summaries) =>
          summaries.map((summary, index) => <WaitingRow key={index} summary={summary} />)
        }
      </Loaded>
    </Section>
  );
}
