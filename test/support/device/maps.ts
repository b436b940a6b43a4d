export function createMemoryMaps() {
  return {};
}
