export function useAlertNavigation(): void {}
