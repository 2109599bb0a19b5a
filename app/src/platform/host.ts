import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomBytes } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import type { KeyValueStore } from '#core/clients.ts';
import type { DemoTab } from '@/data/demo-tab';

/** What differs between a phone, a browser and a demo tab in reaching the server. */
export interface Host {
  baseUrl: string | undefined;
  device: 'ios' | 'android' | 'web';
  storage: KeyValueStore;
  tokenStore?: KeyValueStore;
  cookie?: boolean;
  randomBytes?: (count: number) => Uint8Array;
  demo?: DemoTab;
}

// The default makes a read throw on a locked iPhone, where background pings need the token.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const tokenStore: KeyValueStore = {
  getItem: (key) => SecureStore.getItemAsync(key, options),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
  removeItem: (key) => SecureStore.deleteItemAsync(key, options),
};

export const host: Host = {
  baseUrl: process.env.EXPO_PUBLIC_SERVER_URL,
  device: Platform.OS === 'ios' ? 'ios' : 'android',
  storage: AsyncStorage,
  tokenStore,
  randomBytes: getRandomBytes,
};
