interface Closable {
  close(): Promise<void>;
}

function exitWith(error: unknown): never {
  console.error(error instanceof Error && error.message ? error.message : error);
  process.exit(1);
}

/** Runs a program until SIGINT or SIGTERM. If it can't start, prints why and exits. */
export function runUntilSignalled(start: () => Promise<Closable>): void {
  start().then((program) => {
    let closing: Promise<void> | undefined;
    const close = (): void => {
      closing ??= program.close().then(() => process.exit(0), exitWith);
    };
    process.on('SIGINT', close).on('SIGTERM', close);
  }, exitWith);
}
