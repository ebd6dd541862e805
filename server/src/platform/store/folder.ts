import { copyFile, mkdir, open, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { codeOf } from '../host-error';
import type { FileStore } from './store';

export async function flushToDisk(path: string): Promise<void> {
  const handle = await open(path, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

async function move(from: string, to: string): Promise<void> {
  try {
    await rename(from, to);
  } catch (error) {
    // A shared folder is on another device than the server's own.
    if (codeOf(error) !== 'EXDEV') throw error;
    const partial = `${to}.partial`;
    try {
      await copyFile(from, partial);
      await rename(partial, to);
    } finally {
      await rm(partial, { force: true });
    }
    await rm(from);
  }
}

export function folderStore(root: string): FileStore {
  // A key starts with a UUID, whose end is random: files spread over 256 folders.
  const pathOf = (key: string): string => join(root, key.slice(34, 36), key);
  return {
    async put(key, path) {
      const target = pathOf(key);
      const created = await mkdir(dirname(target), { recursive: true });
      await move(path, target);
      await flushToDisk(target);
      await flushToDisk(dirname(target));
      if (created) await flushToDisk(root);
    },
    async open(key) {
      try {
        return (await open(pathOf(key), 'r')).createReadStream();
      } catch (error) {
        if (codeOf(error) === 'ENOENT') return null;
        throw error;
      }
    },
    remove: key => rm(pathOf(key), { force: true }),
  };
}
