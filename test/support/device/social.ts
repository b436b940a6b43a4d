export function createMemorySocial() {
  return {};
}
