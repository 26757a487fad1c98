import * as SecureStore from 'expo-secure-store';

/** The system's secure store. Keys may hold letters, digits, `.`, `-` and `_`. */
export interface Secrets {
  read(key: string): Promise<string | null>;
  write(key: string, secret: string): Promise<void>;
  remove(key: string): Promise<void>;
}

// A pedal may load the next song from a share while the screen is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: Secrets = {
  read: key => SecureStore.getItemAsync(key, OPTIONS),
  write: (key, secret) => SecureStore.setItemAsync(key, secret, OPTIONS),
  remove: key => SecureStore.deleteItemAsync(key, OPTIONS),
};
