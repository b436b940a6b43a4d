import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { failureText, type FailureTexts } from '@/lib/failure-text';
import { report } from '@/lib/report';
import { showToast } from '@/stores/toast-store';
import { useWording } from './use-wording';

interface Options {
  failures?: FailureTexts;
  /** The first words of the `useRemote` keys to load again after success. */
  refreshes?: string[];
  /** The screen shows `failure` itself, so no toast does. */
  inline?: boolean;
}

export interface Action<Args extends unknown[]> {
  run(...args: Args): void;
  busy: boolean;
  /** Why the last run failed, in the user's language. */
  failure: string | null;
}

/** Something that the user sets off: a second tap waits for the first, and a failure is shown. */
export function useAction<Args extends unknown[] = []>(
  work: (...args: Args) => Promise<unknown>,
  { failures, refreshes = [], inline }: Options = {}
): Action<Args> {
  const { t } = useWording();
  const queries = useQueryClient();
  const running = useRef(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (args: Args) => work(...args),
    onSuccess() {
      for (const key of refreshes) void queries.invalidateQueries({ queryKey: [key] });
    },
    onError(thrown) {
      report(thrown);
      if (!inline) showToast(t(failureText(thrown, failures)));
    },
    onSettled() {
      running.current = false;
    },
  });

  return {
    run(...args) {
      if (running.current) return;
      running.current = true;
      mutate(args);
    },
    busy: isPending,
    failure: error && t(failureText(error, failures)),
  };
}
