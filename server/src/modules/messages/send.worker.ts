// The other end of send-thread.ts, with connections of its own to the database.
import { workerData } from 'node:worker_threads';
import { modules } from '../../module-list';
import { createTransact, openDatabase } from '../../platform/database/database';
import { createLog } from '../../platform/log';
import type { Settings } from '../../platform/settings';
import { answerCalls } from '../../platform/thread';
import { storeMessages } from './send';
import type { Job } from './send-thread';

const settings = workerData as Settings;
const db = openDatabase(settings);
const transaction = createTransact(db, createLog(settings.logLevel));

answerCalls(
  ({ sends, now }: Job) =>
    transaction(tx =>
      storeMessages({ modules, clock: { now: () => now } }, tx, sends),
    ),
  () => db.destroy(),
);
