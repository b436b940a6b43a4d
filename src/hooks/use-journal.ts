import type { UseQueryResult } from '@tanstack/react-query';
import type { Identification } from '@varda/core/identify/identification';
import { JOURNAL_IMAGES_TOPIC, JOURNAL_TOPIC } from '@/services/journal/journal.service';
import { useApp } from './use-app';
import { useStored } from './use-stored';

export function useIdentifications(): UseQueryResult<Identification[]> {
  return useStored(['identifications'], [JOURNAL_TOPIC], useApp().journal.listIdentifications);
}

export function useIdentification(id: string): UseQueryResult<Identification | null> {
  const { journal } = useApp();
  return useStored(['identification', id], [JOURNAL_TOPIC], () => journal.findIdentification(id));
}

/** Null until the image of the capture or identification `id` is on this device. */
export function useJournalImageUri(id: string): string | null {
  const { journalStore } = useApp().device.photos;
  return (
    useStored(['journal-image', id], [JOURNAL_IMAGES_TOPIC], () => journalStore.findUri(id)).data ??
    null
  );
}
