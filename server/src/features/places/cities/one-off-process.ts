import { fork } from 'node:child_process';

/** Gives what a script sends from a process of its own. It runs at the first call, or after a failure. */
export function sentOnceBy<Message>(script: string) {
  let sent: Promise<Message> | undefined;
  return () =>
    (sent ??= new Promise<Message>((resolve, reject) => {
      fork(script, { serialization: 'advanced' })
        .once('message', (message) => resolve(message as Message))
        .once('error', reject)
        .once('close', () => reject(new Error(`${script} ended without an answer.`)));
    }).catch((error: unknown) => {
      sent = undefined;
      throw error;
    }));
}
