export interface AlertProvider {
  /** Resolves with whether notifications are permitted. */
  requestPermission(): Promise<boolean>;
}
