import { SOCKET_PATH, type ChannelEvent, type ServerFrame } from '#core/chat/socket.ts';
import type { Transport } from '#core/clients.ts';
import type { Credential, Credentials } from './credentials.ts';
import type { Http } from './http.ts';
import type { ClientOptions } from './options.ts';
import { keepSocket } from './socket.ts';
import { emitter } from './watched.ts';

/** Shares one socket between all subscriptions, open only while it has a use. */
export function createChannels(http: Http, credentials: Credentials, options: ClientOptions) {
  const url = options.baseUrl.replace(/^http/, 'ws') + SOCKET_PATH;
  const channels = new Map<string, ReturnType<typeof emitter<[ChannelEvent]>>>();
  let socket: ReturnType<typeof keepSocket> | undefined;
  let active = true;

  const open = ({ token }: Credential) =>
    keepSocket(() => new (options.WebSocket ?? WebSocket)(url), {
      onOpen() {
        socket?.send({ type: 'hello', token });
        for (const channel of channels.keys()) socket?.send({ type: 'subscribe', channel });
      },
      onFrame(frame: ServerFrame) {
        http.online.set(true);
        if (frame.type !== 'heartbeat') channels.get(frame.channel)?.emit(frame);
      },
      // A call finds out whether the network or the sign-in is gone, and acts on either.
      onDrop: () => void http.call('GET /me').catch(() => undefined),
    });

  function settle() {
    const credential = credentials.held();
    if (active && channels.size > 0 && credential) {
      socket ??= open(credential);
    } else {
      socket?.close();
      socket = undefined;
    }
  }
  const settleWithToken = () => void credentials.current().then(settle, settle);

  credentials.onChange(settle);
  http.online.subscribe(() => http.online.get() && socket?.hurry());

  const subscribe: Transport['subscribe'] = (channel, listener) => {
    const listeners = channels.get(channel) ?? emitter<[ChannelEvent]>();
    channels.set(channel, listeners);
    const unsubscribe = listeners.subscribe(listener);
    socket?.send({ type: 'subscribe', channel });
    settleWithToken();
    return () => {
      unsubscribe();
      if (channels.get(channel)?.count() !== 0) return;
      channels.delete(channel);
      socket?.send({ type: 'unsubscribe', channel });
      settle();
    };
  };

  function setActive(value: boolean) {
    active = value;
    settle();
    socket?.hurry();
    if (active) settleWithToken();
  }

  return { subscribe, setActive };
}
