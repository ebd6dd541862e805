import { once } from 'node:events';
import type { Duplex } from 'node:stream';
import { socketPath } from '@doorstep/contract';
import type { FastifyInstance } from 'fastify';
import { type WebSocket, WebSocketServer } from 'ws';
import { SECOND } from '../../platform/clock';
import type { Context } from '../../platform/context';
import type { Module } from '../../platform/module';
import { Connection } from './connection';
import { receiveFrame } from './frames';
import { hubOf, SWEEP_MS } from './hub';

/** The longest message fits even with every character escaped. */
const MOST_FRAME_BYTES = 256 << 10;
/** Between two sweeps, beyond the messages that a minute allows. */
const SPARE_FRAMES = 2000;
const GOODBYE_MS = SECOND;

function ignore(): void {}

function accept(ctx: Context, socket: WebSocket, stream: Duplex): void {
  const hub = hubOf(ctx);
  const connection = new Connection(socket, stream);
  const heard = (): void => {
    // Until the hello, no other sign of life buys time.
    if (connection.session && connection.isOpen) connection.silentSweeps = 0;
    const most = ctx.settings.messagesPerMinute + SPARE_FRAMES;
    const frames = ++connection.framesSinceSweep;
    if (frames > 2 * most) socket.terminate();
    else if (frames > most) connection.close('misbehaving');
  };
  hub.all.add(connection);
  socket.on('message', data => {
    heard();
    receiveFrame(ctx, connection, String(data));
  });
  socket.on('ping', heard);
  socket.on('pong', heard);
  // ws closes the socket itself, with a code that says why.
  socket.on('error', ignore);
  socket.on('close', () => hub.forget(connection));
}

/** Answers the frames in hand, then tells every app to reconnect. */
async function dismissAll(ctx: Context): Promise<void> {
  await Promise.all(
    [...hubOf(ctx).all].map(async connection => {
      const { socket } = connection;
      const closed = once(socket, 'close').catch(ignore);
      await connection.answered;
      connection.close('restart');
      const late = setTimeout(() => socket.terminate(), GOODBYE_MS);
      await Promise.all([closed, connection.answered]);
      clearTimeout(late);
    }),
  );
}

function mount(ctx: Context, app: FastifyInstance): void {
  const hub = hubOf(ctx);
  const server = new WebSocketServer({
    noServer: true,
    path: socketPath,
    clientTracking: false,
    maxPayload: MOST_FRAME_BYTES,
  });
  app.server.on('upgrade', (request, stream, head) =>
    server.handleUpgrade(request, stream, head, socket =>
      accept(ctx, socket, stream),
    ),
  );
  const sweeper = setInterval(() => hub.sweep(), SWEEP_MS).unref();
  app.addHook('preClose', async () => {
    clearInterval(sweeper);
    server.close();
    await dismissAll(ctx);
  });
}

export const socketModule: Module = { mount };
