// NOTIFY carries under 8,000 bytes, less than one message may need. A batch of
// events is cut into packets, which one transaction delivers together, in order.
import type { BusEvent } from './bus';

export interface Batch {
  events: BusEvent[];
  /** Asks each server to sign this receipt, once it has heard all before it. */
  asks?: string[];
  signs?: string[];
  /** The sender is stopping, and has nothing more to tell. */
  last?: boolean;
}

const PIECE_LENGTH = 7800;

export function toPackets(sender: string, batch: Batch): string[] {
  const text = Buffer.from(JSON.stringify(batch)).toString('base64');
  const count = Math.ceil(text.length / PIECE_LENGTH);
  // The number also keeps PostgreSQL from merging two equal packets.
  return Array.from({ length: count }, (_, at) => {
    const piece = text.slice(at * PIECE_LENGTH, (at + 1) * PIECE_LENGTH);
    return `${sender} ${count - at - 1} ${piece}`;
  });
}

export function senderOf(packet: string): string {
  return packet.slice(0, packet.indexOf(' '));
}

/** Returns a function that gives a batch once it has had all of its packets. */
export function packetReader(): (packet: string) => Batch | null {
  let pieces: string[] = [];
  return packet => {
    const [, toCome, piece = ''] = packet.split(' ');
    pieces.push(piece);
    if (toCome !== '0') return null;
    const text = Buffer.from(pieces.join(''), 'base64').toString();
    pieces = [];
    return JSON.parse(text) as Batch;
  };
}
