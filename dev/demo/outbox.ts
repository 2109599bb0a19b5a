import { recordedOutbox, type Sent } from '#dev/outbox.ts';
import { isResident } from '#dev/town/index.ts';

/** The end of a phone number is the same however its country was typed. */
const ending = (phone: string) => phone.replace(/\D/g, '').slice(-7);

/** Keeps what the server sends, and prints visitors' sign-in codes. Residents' mail is left out. */
export function demoOutbox(print: (line: string) => void) {
  const { ports, sent, codeSentTo } = recordedOutbox({
    onCode: (to, code) => void (isResident(to) || print(`Sign-in code for ${to}: ${code}`)),
  });
  return {
    ports,
    sent: (): Sent => ({ ...sent, mail: sent.mail.filter(({ to }) => !isResident(to)) }),
    /** Takes the address as the visitor typed it. */
    codeSentTo(typed: string) {
      if (typed.includes('@')) return codeSentTo(typed.trim().toLowerCase());
      const sms = sent.sms.findLast(({ to }) => ending(to) === ending(typed));
      return sms && codeSentTo(sms.to);
    },
  };
}

export type DemoOutbox = ReturnType<typeof demoOutbox>;
