import { create } from 'zustand';
import type { Translate } from '@/i18n/translate';

interface Question {
  title: string;
  body?: string;
  action: string;
  cancel?: string;
  danger?: boolean;
}

export const useOpenQuestion = create<(Question & { answer(yes: boolean): void }) | null>(
  () => null
);

/** Shows a dialog, and resolves with whether the user chose its action. */
export function confirm(question: Question): Promise<boolean> {
  useOpenQuestion.getState()?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      useOpenQuestion.setState(null, true);
      resolve(yes);
    };
    useOpenQuestion.setState({ ...question, answer }, true);
  });
}

export function confirmDiscard(t: Translate): Promise<boolean> {
  return confirm({
    title: t('common.discard.title'),
    action: t('common.discard.action'),
    cancel: t('common.discard.keep'),
    danger: true,
  });
}
