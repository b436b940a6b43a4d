import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/screen';
import { useWording } from '@/hooks/use-wording';

export function SafetyScreen(): ReactNode {
  const { t } = useWording();
  return <Screen tab title={t('common.tabs.safety')} />;
}
