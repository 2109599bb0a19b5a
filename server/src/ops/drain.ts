import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

const SWEEP_MS = 50;

/**
 * A stopping server closes each connection once it has no request under way. Node by itself keeps
 * those that fall idle after the stop began, and those that a browser opened ahead and never used.
 */
export function drainOnClose(app: FastifyInstance) {
  const { server } = app;
  const open = new Set<Socket>();
  server.on('connection', (socket) => open.add(socket.on('close', () => open.delete(socket))));

  app.addHook('preClose', (done) => {
    const sweep = setInterval(() => {
      server.closeIdleConnections();
      for (const socket of open) if (socket.bytesRead === 0) socket.destroy();
      if (open.size === 0) clearInterval(sweep);
    }, SWEEP_MS);
    done();
  });
}
