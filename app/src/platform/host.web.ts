import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Host } from './host';

const demo = globalThis.proximityDemo;

export const host: Host = {
  baseUrl: location.origin,
  device: 'web',
  storage: demo?.storage ?? AsyncStorage,
  // No script can read an HttpOnly cookie, but all tabs share it, and each demo tab is a member.
  cookie: !demo,
  demo,
};
