import * as SecureStore from 'expo-secure-store';

const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** One that Android's key store can no longer decrypt counts as none, and can be written anew. */
export const readSecret = (key) => SecureStore.getItemAsync(key, OPTIONS).catch(() => null);

export const writeSecret = (key, text) => SecureStore.setItemAsync(key, text, OPTIONS);
