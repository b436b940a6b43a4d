import { inLanguage } from '@varda/core/language';
import { isKind, KINDS } from '@varda/core/sync/kinds';
import { usePlace } from '@/hooks/use-places';
import { useWording } from '@/hooks/use-wording';
import type { Summary } from '@/services/sync/progress';

export interface ChangeLabels {
  title: string;
  detail?: string;
}

/** Names a queued or rejected change: its subject as the title, and its type as the detail. */
export function useChangeLabels(summary: Summary): ChangeLabels {
  const { t, language } = useWording();
  const place = usePlace(summary.subject);

  if ('label' in summary) {
    const label = t(summary.label);
    return summary.subject ? { title: summary.subject, detail: label } : { title: label };
  }

  const { kind, subject, removed } = summary;
  if (!isKind(kind)) return { title: subject, detail: t('sync.change') };
  const detail = t(removed ? `sync.removed.${kind}` : `sync.put.${kind}`);
  if (!KINDS[kind].ofPlace) return { title: subject, detail };
  return { title: place ? inLanguage(place.name, language) : t('sync.unknownPlace'), detail };
}
