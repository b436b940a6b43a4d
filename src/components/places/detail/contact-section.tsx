import type { Place } from '@varda/core/places/place';
import Globe from 'lucide-react-native/icons/globe';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useWording } from '@/hooks/use-wording';

function formatHost(url: string): string {
  return url.replace(/^https?:\/\/(www\.)?/, '').split(/[/?#]/)[0];
}

export function ContactSection({ place: { phone, website } }: { place: Place }): ReactNode {
  const { t } = useWording();
  const openUrl = useAction(useApp().device.handover.openUrl);
  if (!phone && !website) return null;

  return (
    <Section title={t('places.contact.title')}>
      {phone ? (
        <Row
          external
          icon={Phone}
          title={phone}
          detail={t('places.contact.phone')}
          onPress={() => openUrl.run(`tel:${phone.replace(/[^+\d]/g, '')}`)}
        />
      ) : null}
      {website ? (
        <Row
          external
          icon={Globe}
          title={formatHost(website)}
          detail={t('places.contact.website')}
          onPress={() => openUrl.run(website)}
        />
      ) : null}
    </Section>
  );
}
