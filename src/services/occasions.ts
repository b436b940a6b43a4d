import type { Foundation } from './foundation';

/**
 * Calls back whenever it is worth asking the server again: now, when the network returns, when the
 * app comes on screen, and after a sign-in. Never while offline. Returns the way to stop.
 */
export function onEachOccasion(
  { conditions, session }: Pick<Foundation, 'conditions' | 'session'>,
  callback: () => void
): () => void {
  const ifOnline = (): void => {
    if (conditions.getState().online) callback();
  };
  const stops = [
    conditions.subscribe((now, before) => {
      if ((now.online && !before.online) || (now.foreground && !before.foreground)) ifOnline();
    }),
    session.state.subscribe((now, before) => {
      if (now.user && !now.expired && (now.user.id !== before.user?.id || before.expired))
        ifOnline();
    }),
  ];
  ifOnline();
  return () => stops.forEach((stop) => stop());
}
