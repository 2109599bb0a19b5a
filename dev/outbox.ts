import { LIMITS } from '#core/limits.ts';
import type { Ports } from '#server/context.ts';
import type { Mail } from '#server/ports/mail.ts';
import type { Push } from '#server/ports/push.ts';
import type { Sms } from '#server/ports/sms.ts';

export interface Sent {
  mail: Mail[];
  sms: Sms[];
  push: Pick<Push, 'to' | 'title' | 'body' | 'data'>[];
}

interface Listeners {
  onCode?: (to: string, code: string) => void;
  onPush?: (push: Sent['push'][number]) => void;
}

const CODE = new RegExp(`\\b\\d{${LIMITS.code.digits}}\\b`);

export const codeIn = (text: string) => CODE.exec(text)?.[0];

/** Mail, SMS and push senders that keep what they are given, oldest first. */
export function recordedOutbox({ onCode, onPush }: Listeners = {}) {
  const sent: Sent = { mail: [], sms: [], push: [] };
  const codes = new Map<string, string>();

  const recorder = <Item extends Mail | Sms>(list: Item[]) => ({
    send(item: Item) {
      list.push(item);
      const code = codeIn(item.text);
      if (code) {
        codes.set(item.to, code);
        onCode?.(item.to, code);
      }
      return Promise.resolve('sent' as const);
    },
  });

  const ports: Pick<Ports, 'mail' | 'sms' | 'push'> = {
    mail: recorder(sent.mail),
    sms: recorder(sent.sms),
    push: {
      send(pushes) {
        for (const { to, title, body, data } of pushes) {
          sent.push.push({ to, title, body, data });
          onPush?.({ to, title, body, data });
        }
        return Promise.resolve(pushes.map(() => ({ status: 'sent' })));
      },
    },
  };
  return { sent, ports, codeSentTo: (address: string) => codes.get(address) };
}
