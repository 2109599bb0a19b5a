import websocket, { type WebSocket } from '@fastify/websocket';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { clientFrame } from '#core/chat/contract.ts';
import { SOCKET_PATH } from '#core/chat/socket.ts';
import { LIMITS } from '#core/limits.ts';
import { SECOND } from '#core/time.ts';
import type { Context } from '#server/context.ts';
import { tokenOf } from '#server/http/credentials.ts';
import { createHub, type Hub } from './hub.ts';
import { Peer } from './peer.ts';

const MOST_FRAMES_WAITING = 256;
/** How long a closing socket, and so a stopping server, waits for the other end's goodbye. */
const GOODBYE_MS = SECOND;

function parseFrame(bytes: Buffer) {
  try {
    return clientFrame.parse(JSON.parse(bytes.toString()));
  } catch {
    return undefined;
  }
}

/** Another site's page gets nothing for the cookie that the browser sent along. */
function ownToken(ctx: Context, request: FastifyRequest) {
  try {
    return tokenOf(ctx, request);
  } catch {
    return undefined;
  }
}

function attend(hub: Hub, peers: Set<Peer>, socket: WebSocket, token: string | undefined) {
  const peer = new Peer(socket, token);
  let waiting = 0;
  // A timer each spreads the heartbeats out; one for all would hold up messages as it ran.
  const heartbeat = setInterval(() => peer.beat(), LIMITS.socket.heartbeatMs);
  peers.add(peer);

  socket.on('pong', () => (peer.answered = true));
  socket.on('message', (bytes: Buffer) => {
    // Android's `ping()` arrives as an empty message.
    if (bytes.length === 0) return;
    const frame = parseFrame(bytes);
    if (!frame) return peer.close('invalid');
    if (++waiting > MOST_FRAMES_WAITING) return peer.close('too_many_frames');
    void hub.receive(peer, frame).then(() => waiting--);
  });
  socket.on('close', () => {
    clearInterval(heartbeat);
    peers.delete(peer);
    hub.forget(peer);
  });
}

export async function mountSockets(app: FastifyInstance, ctx: Context) {
  const hub = createHub(ctx);
  const peers = new Set<Peer>();
  const stopHearing = ctx.events.listen(hub.hear);
  const options = { maxPayload: LIMITS.socket.frameBytes, closeTimeout: GOODBYE_MS };

  await app.register(websocket, {
    options: { ...options, clientTracking: false },
    // The library has already closed the socket, with the code that names the fault.
    errorHandler: () => undefined,
    preClose(done) {
      stopHearing();
      for (const peer of peers) peer.close('stopping');
      done();
    },
  });
  app.get(SOCKET_PATH, { websocket: true }, (socket, request) =>
    attend(hub, peers, socket, ownToken(ctx, request)),
  );
}
