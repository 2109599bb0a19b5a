import { Expo } from 'expo-server-sdk';
import type { PushSender } from '#server/ports/push.ts';
import { expoPushSender } from './expo-push.ts';
import { webPushSender, type WebPushOptions } from './web-push.ts';

/** Reaches phones through Expo's service and browsers by Web Push. */
export function createPushSender(
  options: WebPushOptions & { expoAccessToken?: string },
): PushSender {
  const phones = expoPushSender({
    accessToken: options.expoAccessToken,
    timeoutMs: options.timeoutMs,
  });
  const browsers = webPushSender(options);
  return {
    webPushKey: browsers.publicKey,
    invalidTickets: (tickets) => phones.invalidTickets(tickets),
    async send(pushes) {
      const forPhones = pushes.filter(({ to }) => Expo.isExpoPushToken(to));
      const sent = await phones.send(forPhones);
      const deliveries = new Map(forPhones.map((push, index) => [push, sent[index]]));
      return Promise.all(pushes.map(async (push) => deliveries.get(push) ?? browsers.send(push)));
    },
  };
}
