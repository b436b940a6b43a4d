import { compareWarnings, isWarningExpired, type WarningList } from '@varda/core/hazards/warning';
import pLimit from 'p-limit';
import type { Context } from '../context.ts';
import type { Sweep } from '../jobs/sweeps.ts';
import type { CapMessageReference } from '../met-office/met-office.ts';
import { parseCapMessage, parseCapReferences, type CapMessage } from '../met-office/parse-cap.ts';
import { findLastPoll, recordPoll } from '../met-office/polls.repo.ts';
import { deleteCapMessages, findCapMessages, insertCapMessages } from './warnings.repo.ts';

const MAX_CONCURRENT_REQUESTS = 6;

/** Logs a failure and returns null, so that one message cannot hold back the others. */
async function loadCapMessage(
  { log, metOffice }: Context,
  reference: CapMessageReference
): Promise<CapMessage | null> {
  try {
    return parseCapMessage(await metOffice.fetchCapMessage(reference));
  } catch (err) {
    log.warn({ err, identifier: reference.identifier }, 'failed to load a CAP message');
    return null;
  }
}

async function pollWarnings(context: Context, now: Date): Promise<void> {
  const references = parseCapReferences(await context.metOffice.fetchActiveCapReferences());
  const limitConcurrency = pLimit(MAX_CONCURRENT_REQUESTS);
  const results = await Promise.all(
    references.map((reference) => limitConcurrency(loadCapMessage, context, reference))
  );
  const messages = results.filter((message) => message !== null);
  const isComplete = messages.length === references.length;

  await context.db.transaction(async (transaction) => {
    // An unread message may be the update of a stored one, so an incomplete poll deletes nothing.
    if (isComplete) await deleteCapMessages(transaction);
    await insertCapMessages(transaction, messages);
    await recordPoll(transaction, { feed: 'warnings', fetchedAt: now, isComplete });
  });
}

export const warningPollSweep: Sweep = {
  name: 'poll_warnings',
  everyMinutes: 5,
  run: pollWarnings,
};

export async function listWarnings({ db, clock }: Context): Promise<Omit<WarningList, 'version'>> {
  // Read first, so that a concurrent poll cannot make the messages look newer than they are.
  const poll = await findLastPoll(db, 'warnings');
  const messages = await findCapMessages(db);
  const replacedIdentifiers = new Set(messages.flatMap((message) => message.replacedIdentifiers));
  const now = clock.now();
  return {
    fetchedAt: poll?.fetchedAt.toISOString() ?? null,
    isComplete: poll?.isComplete ?? false,
    warnings: messages
      .filter(({ identifier }) => !replacedIdentifiers.has(identifier))
      .flatMap((message) => message.warnings)
      .filter((warning) => !isWarningExpired(warning, now))
      .sort(compareWarnings),
  };
}
