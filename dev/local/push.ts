import { requestPermissionsAsync, scheduleNotificationAsync } from 'expo-notifications';
import { Platform } from 'react-native';
import type { Delivery, Push, PushSender } from '#server/ports/push.ts';

async function raise({ to, title, body, data }: Push): Promise<Delivery> {
  console.info('Local push:', JSON.stringify({ to, title, body, data }));
  if (Platform.OS !== 'web' && (await requestPermissionsAsync()).granted)
    await scheduleNotificationAsync({ content: { title, body, data }, trigger: null });
  return { status: 'sent' };
}

/** Writes each push to the log, and raises it as a local notification on a phone. */
export const localPushSender: PushSender = { send: (pushes) => Promise.all(pushes.map(raise)) };
