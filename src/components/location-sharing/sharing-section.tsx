import type { ReactNode } from 'react';
import { Section } from '@/components/ui/section';
import { useUser } from '@/hooks/use-user';
import { useWording } from '@/hooks/use-wording';
import { SharingSwitch } from './sharing-switch';

export function LocationSharingSection(): ReactNode {
  const { t } = useWording();
  if (!useUser()) return null;
  return (
    <Section title={t('locationSharing.title')} note={t('locationSharing.note')}>
      <SharingSwitch />
    </Section>
  );
}
