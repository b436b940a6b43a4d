export function createMemoryLocation() {
  return {};
}
