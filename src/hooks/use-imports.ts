import { SECOND_MS } from '@varda/core/clock';
import {
  isPending,
  type ImportDetail,
  type ImportedEmail,
} from '@varda/core/imports/imported-email';
import type { UseQueryResult } from '@tanstack/react-query';
import { goBack } from '@/lib/go-back';
import { useAction, type Action } from './use-action';
import { useApp } from './use-app';
import { useRemote } from './use-remote';

const IMPORTS_KEY = 'imports';
const PENDING_POLL_MS = 2 * SECOND_MS;
const IDLE_POLL_MS = 5 * SECOND_MS;

/** Polls while its screen is visible, so that a forwarded mail appears without a refresh. */
export function useImports(): UseQueryResult<ImportedEmail[]> {
  return useRemote([IMPORTS_KEY], useApp().imports.listImports, {
    refetchInterval: ({ state }) => (state.data?.some(isPending) ? PENDING_POLL_MS : IDLE_POLL_MS),
  });
}

export function useImport(id: string): UseQueryResult<ImportDetail> {
  const { imports } = useApp();
  return useRemote([IMPORTS_KEY, id], (signal) => imports.getImport(id, signal), {
    refetchInterval: ({ state }) => (state.data && isPending(state.data) ? PENDING_POLL_MS : false),
  });
}

/** After `operation` succeeds, closes the screen and reloads the imports. */
export function useImportAction<Args extends unknown[] = []>(
  operation: (...args: Args) => Promise<void>
): Action<Args> {
  return useAction(
    async (...args: Args) => {
      await operation(...args);
      goBack();
    },
    { refreshes: [IMPORTS_KEY] }
  );
}
