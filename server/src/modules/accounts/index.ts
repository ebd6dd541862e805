import { HOUR } from '../../platform/clock';
import type { Context } from '../../platform/context';
import type { Module } from '../../platform/module';
import { routes } from './routes';
import { authenticate } from './sessions';

export { updateProfile } from './account';
export { type AttemptLimit, openAttempts } from './attempts';
export { createRecoveryLink, RECOVERY_LIFE_HOURS } from './links';
export { hashNewPassword } from './passwords';
export { loadPeople, loadPerson, toPerson } from './people';
export { claimClientId } from './receipts';
export { authenticate, startSession } from './sessions';
export {
  accessAccount,
  createUser,
  findUserByEmail,
  type UserRow,
} from './users';

async function sweepExpired({ db, clock }: Context): Promise<void> {
  for (const table of ['sessions', 'mailedLinks', 'attempts'] as const) {
    await db.deleteFrom(table).where('expiresAt', '<', clock.now()).execute();
  }
}

export const accountsModule: Module = {
  routes,
  authenticate,
  jobs: [{ name: 'accounts.sweep', everyMs: HOUR, run: sweepExpired }],
};
