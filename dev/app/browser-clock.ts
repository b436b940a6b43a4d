import type { Clock } from '@varda/core/clock';
import { apiUrl } from './api-url';

const OFFSET_KEY = 'varda.dev.clock-offset';
const POLL_MS = 1000;

/** Runs as far ahead as the dev server's clock, and stays there while the server is away. */
export function createBrowserClock(): Clock {
  let offsetMs = Number(localStorage.getItem(OFFSET_KEY));

  async function follow(): Promise<void> {
    if (!navigator.onLine) return;
    const reply = await fetch(`${apiUrl}/dev/clock`);
    offsetMs = ((await reply.json()) as { offsetMs: number }).offsetMs;
    localStorage.setItem(OFFSET_KEY, String(offsetMs));
  }
  const poll = (): void =>
    void Promise.allSettled([follow()]).then(() => setTimeout(poll, POLL_MS));
  poll();

  return { now: () => new Date(Date.now() + offsetMs) };
}
