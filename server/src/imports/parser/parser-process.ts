import { Worker } from 'node:worker_threads';
import { decodeMail, type DecodedMessage, type DecodeRequest } from './decode-mail.ts';

// The entry point of the child process that `parser-client.ts` starts.

/** Carries only the name of an error, because its message can quote the mail. */
export type ParserResponse = { messages: DecodedMessage[] } | { errorName: string };

new Worker(new URL('./parser-watchdog.js', import.meta.url), { execArgv: [] }).unref();

// A signal to the whole process group must not fail the current mail. This process exits when the
// server closes the IPC channel.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
process.on('disconnect', () => process.exit());

process.on('message', async (request: DecodeRequest) => {
  const response: ParserResponse = await decodeMail(request).then(
    (messages) => ({ messages }),
    (error: Error) => ({ errorName: error.name })
  );
  process.send?.(response);
});
if (process.connected) process.send?.('ready');
