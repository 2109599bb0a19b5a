import type { Language } from '#core/languages.ts';
import { LIMITS } from '#core/limits.ts';
import { MINUTE } from '#core/time.ts';

const minutes = LIMITS.code.lifeMs / MINUTE;

/** Each SMS keeps to the GSM-7 alphabet, and so to one segment. */
export const codeTexts: Record<
  Language,
  (code: string) => { subject: string; mail: string; sms: string }
> = {
  en: (code) => ({
    subject: 'Your Proximity code',
    mail: `Your Proximity code is ${code}\n\nIt works once, for ${minutes} minutes. Never give it to anyone. If you did not ask for it, you can ignore this message.`,
    sms: `${code} is your Proximity code. It works for ${minutes} minutes. Never give it to anyone.`,
  }),
  fr: (code) => ({
    subject: 'Votre code Proximity',
    mail: `Votre code Proximity est ${code}\n\nIl ne sert qu’une fois et reste valable ${minutes} minutes. Ne le donnez à personne. Si vous ne l’avez pas demandé, vous pouvez ignorer ce message.`,
    sms: `${code} est votre code Proximity, valable ${minutes} minutes. Ne le donnez à personne.`,
  }),
};
