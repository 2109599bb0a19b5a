import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { codeIn } from '#dev/outbox.ts';
import { freePort } from './free-port.ts';

/** A real SMTP listener on loopback, which keeps what it is sent. */
export async function startMailServer(options?: SMTPServerOptions) {
  const port = await freePort();
  const received: { to: string[]; encrypted: boolean; head: string; body: string }[] = [];
  let server: SMTPServer;

  async function start() {
    server = new SMTPServer({
      authOptional: true,
      disableReverseLookup: true,
      closeTimeout: 1,
      logger: false,
      onData: (stream, { envelope, secure }, done) =>
        void text(stream).then((source) => {
          const [head = '', ...rest] = source.split('\r\n\r\n');
          const to = envelope.rcptTo.map(({ address }) => address);
          received.push({ to, encrypted: secure, head, body: rest.join('\n\n') });
          done();
        }, done),
      ...options,
    });
    // A client that is killed resets its connection.
    server.on('error', () => undefined);
    await once(server.listen(port, '127.0.0.1'), 'listening');
  }
  const stop = () => new Promise<void>((resolve) => server.close(resolve));

  await start();
  return {
    url: `smtp://127.0.0.1:${port}`,
    received,
    codeSentTo: (address: string) =>
      codeIn(received.findLast(({ to }) => to.includes(address))?.body ?? ''),
    start,
    stop,
    [Symbol.asyncDispose]: stop,
  };
}
