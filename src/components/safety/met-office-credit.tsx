import type { ReactNode } from 'react';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/use-wording';

/** The attribution and download time that the Met Office's licence terms ask for. */
export function MetOfficeCredit({ fetchedAt }: { fetchedAt: string | null }): ReactNode {
  const { t, format } = useWording();
  if (!fetchedAt) return null;
  return (
    <Text variant="caption" tone="muted" className="py-1.5">
      {t('warnings.credit', { time: format.moment(fetchedAt) })}
    </Text>
  );
}
