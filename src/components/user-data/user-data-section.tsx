import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { useUser } from '@/hooks/use-user';
import { useWording } from '@/hooks/use-wording';
import { ExportRow } from './export-row';

export function UserDataSection(): ReactNode {
  const { t } = useWording();
  if (!useUser()) return null;
  return (
    <Section title={t('userData.title')}>
      <ExportRow />
      <Row
        icon={Trash}
        tone="danger"
        title={t('userData.deletion.title')}
        onPress={() => router.push('/delete-account')}
      />
    </Section>
  );
}
