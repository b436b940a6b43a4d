export function planDay(_input: unknown): unknown {
  return null;
}
