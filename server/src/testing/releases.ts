// Each release leaves a folder in server/releases, which every later one must
// open: its SQLite file, its files, a backup, and what its API answered.
import { createHash } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import type { RouteName } from '@doorstep/contract';
import type { TestClient } from './client';

export const RELEASES = fileURLToPath(
  new URL('../../releases', import.meta.url),
);

export interface Reading {
  route: RouteName;
  params: Record<string, string>;
  answer: unknown;
}

export interface Recording {
  time: number;
  login: { email: string; password: string };
  readers: { token: string; readings: Reading[] }[];
}

/** What a route answers: its JSON, or the hash of a file. */
export async function answerOf(
  client: TestClient,
  route: RouteName,
  params: Record<string, string>,
): Promise<unknown> {
  const response = await client.send(route, { params });
  if (!response.ok) throw new Error(`${route} answered ${response.status}`);
  if (route !== 'getFile') return response.json();
  const bytes = new Uint8Array(await response.arrayBuffer());
  return { sha256: createHash('sha256').update(bytes).digest('hex') };
}
