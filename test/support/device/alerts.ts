export function createMemoryAlerts() {
  return {};
}
