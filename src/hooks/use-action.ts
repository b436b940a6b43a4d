import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { failureText, isUnauthorizedError, type FailureTexts } from '@/lib/failure-text';
import { report } from '@/lib/report';
import { openSignIn } from '@/stores/sign-in-store';
import { showToast } from '@/stores/toast-store';
import { useWording } from './use-wording';

interface Options {
  failures?: FailureTexts;
  /** The first words of the `useRemote` keys to load again after success. */
  refreshes?: string[];
  /** The screen shows `failure` itself, so no toast does. */
  inline?: boolean;
  /** `run` starts `operation` even while a previous call is pending. */
  allowsOverlap?: boolean;
}

export interface Action<Args extends unknown[]> {
  run(...args: Args): void;
  busy: boolean;
  /** The arguments of the last run, while it is pending. */
  pendingArgs: Args | undefined;
  /** Why the last run failed, in the user's language. */
  failure: string | null;
}

/**
 * Wraps a user-triggered `operation`. `run` is ignored while a previous call is pending. A 401 opens
 * Sign in, and any other error is displayed.
 */
export function useAction<Args extends unknown[] = []>(
  operation: (...args: Args) => Promise<unknown>,
  { failures, refreshes = [], inline, allowsOverlap }: Options = {}
): Action<Args> {
  const { t } = useWording();
  const queries = useQueryClient();
  const isRunning = useRef(false);
  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: (args: Args) => operation(...args),
    onSuccess() {
      for (const key of refreshes) void queries.invalidateQueries({ queryKey: [key] });
    },
    onError(operationError) {
      report(operationError);
      if (isUnauthorizedError(operationError)) openSignIn();
      else if (!inline) showToast(t(failureText(operationError, failures)));
    },
    onSettled() {
      isRunning.current = false;
    },
  });

  return {
    run(...args) {
      if (isRunning.current && !allowsOverlap) return;
      isRunning.current = true;
      mutate(args);
    },
    busy: isPending,
    pendingArgs: isPending ? variables : undefined,
    failure: error && t(failureText(error, failures)),
  };
}
