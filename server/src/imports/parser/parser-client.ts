import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { MINUTE_MS, SECOND_MS } from '@varda/core/clock';
import { applyTimeout } from '@varda/core/timeout';
import { SERVER_DIRECTORY } from '../../package-directory.ts';
import type { DecodeRequest } from './decode-mail.ts';
import type { ParserResponse } from './parser-process.ts';

const START_TIMEOUT_MS = MINUTE_MS;
const DECODE_TIMEOUT_MS = 10 * SECOND_MS;
const IDLE_TIMEOUT_MS = 30 * SECOND_MS;

/** The `errorName` of a request that exceeded the time or memory limit. */
export const LIMIT_EXCEEDED = 'ParserLimitExceeded';

let idleParser: ChildProcess | undefined;
let idleTimer: NodeJS.Timeout | undefined;

/** Rejects if `parser` exits or sends nothing within `timeoutMs`. */
async function receiveMessage(parser: ChildProcess, timeoutMs: number): Promise<unknown> {
  const controller = new AbortController();
  const abortWait = (): void => controller.abort();
  parser.once('exit', abortWait);
  try {
    const [message] = await applyTimeout(
      once(parser, 'message', { signal: controller.signal }),
      timeoutMs
    );
    return message;
  } catch (error) {
    parser.kill('SIGKILL');
    throw error;
  } finally {
    parser.off('exit', abortWait);
  }
}

async function startParser(): Promise<ChildProcess> {
  const parser = fork(join(SERVER_DIRECTORY, 'src/imports/parser/parser-process.ts'), {
    cwd: SERVER_DIRECTORY,
    // The parser handles untrusted input and needs none of the server's secrets.
    env: {} as NodeJS.ProcessEnv,
    execArgv: ['--import', 'tsx'],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  await receiveMessage(parser, START_TIMEOUT_MS);
  parser.unref();
  parser.channel?.unref();
  return parser;
}

function takeIdleParser(): ChildProcess | undefined {
  const parser = idleParser;
  idleParser = undefined;
  clearTimeout(idleTimer);
  return parser?.connected ? parser : undefined;
}

function stopIdleParser(): void {
  takeIdleParser()?.disconnect();
}

function releaseParser(parser: ChildProcess): void {
  stopIdleParser();
  idleParser = parser;
  idleTimer = setTimeout(stopIdleParser, IDLE_TIMEOUT_MS).unref();
}

/**
 * Runs `decodeMail` in a child process, so that no mail can block the event loop or exhaust the
 * server's memory. Rejects only if the process does not start, which is not the mail's fault.
 */
export async function decodeInChildProcess(
  request: DecodeRequest,
  timeoutMs: number = DECODE_TIMEOUT_MS
): Promise<ParserResponse> {
  const parser = takeIdleParser() ?? (await startParser());
  parser.send(request, (error) => error && parser.kill('SIGKILL'));
  try {
    const response = await receiveMessage(parser, timeoutMs);
    releaseParser(parser);
    return response as ParserResponse;
  } catch {
    return { errorName: LIMIT_EXCEEDED };
  }
}
