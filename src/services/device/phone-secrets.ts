import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { SecretStore } from './device';

// By default the keychain is closed while the phone is locked, which is when background tasks run.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const phoneSecrets: SecretStore = {
  read: (key) => getItemAsync(key, OPTIONS),
  write: (key, secret) => setItemAsync(key, secret, OPTIONS),
  remove: (key) => deleteItemAsync(key, OPTIONS),
};
