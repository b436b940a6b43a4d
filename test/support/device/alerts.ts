export function createMemoryAlerts() {
  return { requestPermission: async () => true };
}
