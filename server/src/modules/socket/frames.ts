import { languages } from '@doorstep/contract';
import type { Context } from '../../platform/context';
import { parseCallersJson } from '../../platform/json';
import { toRefusal } from '../../platform/refusal';
import { authenticate } from '../accounts';
import { queueSend } from '../messages';
import type { Connection } from './connection';
import { hubOf } from './hub';

type Frame = Record<string, unknown>;

/** With this many unanswered, the socket is not read until they are. */
const MOST_IN_FLIGHT = 256;

function parseFrame(text: string): Frame | null {
  try {
    const frame = parseCallersJson(text);
    return typeof frame === 'object' ? (frame as Frame | null) : null;
  } catch {
    return null;
  }
}

async function greet(
  ctx: Context,
  connection: Connection,
  token: string,
): Promise<void> {
  const hub = hubOf(ctx);
  const early: string[] = (connection.early = []);
  connection.socket.pause();
  let session, endings;
  do {
    endings = hub.endings;
    session = await authenticate(ctx, token);
  } while (session && endings !== hub.endings);
  if (!session) return connection.close('unauthenticated');
  if (!connection.isOpen) return;

  hub.admit(connection, session);
  connection.early = null;
  connection.send({ type: 'ready' });
  connection.socket.resume();
  for (const text of early) receiveFrame(ctx, connection, text);
}

function receiveHello(
  ctx: Context,
  connection: Connection,
  { type, token, language }: Frame,
): void {
  if (type !== 'hello') return connection.close('misbehaving');
  if (typeof token !== 'string') return connection.close('unauthenticated');
  connection.language = languages.find(known => known === language) ?? 'en';
  greet(ctx, connection, token).catch(error => {
    toRefusal(error, ctx.log);
    connection.close('restart');
  });
}

/** Counts a frame as in flight until `answering`, which never rejects, resolves. */
function track(connection: Connection, answering: Promise<void>): void {
  if (++connection.inFlight === MOST_IN_FLIGHT) connection.socket.pause();
  connection.answered = answering;
  void answering.then(() => {
    if (--connection.inFlight > 0) return;
    connection.answered = null;
    if (connection.socket.isPaused) connection.socket.resume();
  });
}

function receivePing(connection: Connection): void {
  const pong = (): void => connection.send({ type: 'pong' });
  if (connection.answered) track(connection, connection.answered.then(pong));
  else pong();
}

export function receiveFrame(
  ctx: Context,
  connection: Connection,
  text: string,
): void {
  if (!connection.isOpen) return;
  if (connection.early) return void connection.early.push(text);
  const frame = parseFrame(text);
  if (!frame) return connection.close('misbehaving');
  if (!connection.session) return receiveHello(ctx, connection, frame);
  if (frame.type === 'ping') return receivePing(connection);
  if (frame.type !== 'send') return connection.close('misbehaving');
  const { userId } = connection.session;
  track(connection, queueSend(ctx, userId, connection, frame));
}
