import { getLocales } from 'expo-localization';
import { useEffect, useState } from 'react';
import { LIMITS } from '#core/limits.ts';
import { readJson } from '#core/stored-json.ts';
import { services } from '@/data/services';
import { currentLanguage } from '@/i18n/i18n';

export interface Address {
  by: 'email' | 'phone';
  text: string;
}

export interface SentCode {
  to: Address;
  challenge: string;
  /** By the device's clock. */
  sentAt: number;
}

// Stored, because going to the mailbox can make a phone reload the page or close the app.
const KEY = 'sent-code';

export async function sendCode(to: Address): Promise<SentCode> {
  const region = getLocales()[0].regionCode ?? '';
  const { challenge } = await services.auth.requestCode({
    [to.by]: to.text,
    // A region can also be a number, such as 419 for Latin America.
    region: region.length === 2 ? region : undefined,
    language: currentLanguage(),
  });
  const sent = { to, challenge, sentAt: Date.now() };
  await services.storage.setItem(KEY, JSON.stringify(sent));
  return sent;
}

export const forgetSentCode = () => services.storage.removeItem(KEY);

/** The code that the visitor is waiting for, if any. */
export function useSentCode() {
  const [sent, setSent] = useState<SentCode>();
  useEffect(() => {
    void readJson<SentCode>(services.storage, KEY).then((earlier) => {
      if (!earlier) return;
      if (Date.now() - earlier.sentAt < LIMITS.code.lifeMs) setSent(earlier);
      else void forgetSentCode();
    });
  }, []);
  return [sent, setSent] as const;
}
