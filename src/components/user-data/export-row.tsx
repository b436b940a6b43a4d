import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactNode } from 'react';
import { Row } from '@/components/ui/row';
import { Spinner } from '@/components/ui/spinner';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useWording } from '@/hooks/use-wording';

export function ExportRow(): ReactNode {
  const { t } = useWording();
  const exportData = useAction(useApp().userData.exportData, {
    failures: { too_many_requests: 'userData.export.tooMany' },
  });
  return (
    <Row
      icon={FileDown}
      title={t('userData.export.title')}
      detail={t('userData.export.detail')}
      chevron={false}
      trailing={exportData.busy && <Spinner />}
      onPress={exportData.run}
    />
  );
}
