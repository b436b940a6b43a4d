import { report } from '@/lib/report';
import { createSerialQueue } from '@/lib/serial-queue';
import { emptyBodySchema } from '@/services/api/empty-body';
import type { Foundation } from '@/services/foundation';
import { onEachOccasion } from '@/services/occasions';

const PENDING_TOKENS_KEY = 'tokens-to-revoke';

/** Keeps the tokens of ended sessions in secure storage until the server has revoked them. */
export interface RevocationQueue {
  /** Resolves once `token` is stored. It does not wait for the network. */
  addToken(token: string): Promise<void>;
  run(): () => void;
}

export function createRevocationQueue(foundation: Foundation): RevocationQueue {
  const { api, conditions } = foundation;
  const { secrets } = foundation.device;
  const enqueue = createSerialQueue();

  async function readTokens(): Promise<string[]> {
    return JSON.parse((await secrets.read(PENDING_TOKENS_KEY)) ?? '[]') as string[];
  }

  function updateTokens(transform: (tokens: string[]) => string[]): Promise<void> {
    return enqueue(async () => {
      const tokens = transform(await readTokens());
      if (tokens.length > 0) await secrets.write(PENDING_TOKENS_KEY, JSON.stringify(tokens));
      else await secrets.remove(PENDING_TOKENS_KEY);
    });
  }

  async function revokeTokens(): Promise<void> {
    for (const token of await readTokens()) {
      await api.call('POST', '/auth/sign-out', { token, reply: emptyBodySchema });
      await updateTokens((tokens) => tokens.filter((pendingToken) => pendingToken !== token));
    }
  }

  return {
    async addToken(token) {
      await updateTokens((tokens) => [...tokens, token]);
      if (conditions.getState().online) revokeTokens().catch(report);
    },
    run: () => onEachOccasion(foundation, () => void revokeTokens().catch(report)),
  };
}
