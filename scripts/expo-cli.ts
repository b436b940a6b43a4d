import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { join } from 'node:path';

export const ROOT: string = join(import.meta.dirname, '..');

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Starts Expo's command line in a folder of the repository, with no calls to Expo's servers. */
export function startExpo(
  folder: string,
  args: string[],
  env: Record<string, string> = {}
): ChildProcess {
  return spawn(process.execPath, [CLI, ...args], {
    cwd: join(ROOT, folder),
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
}

export async function runExpo(...command: Parameters<typeof startExpo>): Promise<void> {
  const [code] = await once(startExpo(...command), 'exit');
  if (code !== 0) throw new Error(`expo ${command[1].join(' ')} failed`);
}
