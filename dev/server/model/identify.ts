export function identify(_input: unknown): unknown {
  return null;
}
