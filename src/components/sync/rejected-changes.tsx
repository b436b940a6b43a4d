import { REFUSAL_REASONS } from '@varda/core/sync/protocol';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button, IconButton } from '@/components/ui/button';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useWording } from '@/hooks/use-wording';
import type { Rejection } from '@/services/sync/progress';
import { useChangeLabels } from './use-change-labels';

function RejectedRow({ rejection }: { rejection: Rejection }): ReactNode {
  const { sync } = useApp();
  const { t } = useWording();
  const { title, detail } = useChangeLabels(rejection.summary);
  const dismissal = useAction(() => sync.dismiss([rejection]));
  const reason = REFUSAL_REASONS.find((code) => code === rejection.reason) ?? 'other';

  return (
    <Row
      title={title}
      detail={[detail, t(`sync.reason.${reason}`)].filter(Boolean).join(' · ')}
      trailing={
        <IconButton icon={X} label={t('sync.dismiss', { name: title })} onPress={dismissal.run} />
      }
    />
  );
}

export function RejectedChanges(): ReactNode {
  const { sync } = useApp();
  const { t } = useWording();
  const rejections = useStore(sync.state, ({ rejected }) => rejected);
  const dismissal = useAction(() => sync.dismiss(rejections));
  if (rejections.length === 0) return null;

  return (
    <Section title={t('sync.rejectedTitle')}>
      {rejections.map((rejection) => (
        <RejectedRow key={rejection.position} rejection={rejection} />
      ))}
      {rejections.length > 1 && (
        <Button
          variant="outline"
          label={t('sync.dismissAll')}
          onPress={dismissal.run}
          className="mt-3"
        />
      )}
    </Section>
  );
}
