import type { Module } from '../../platform/module';
import { authenticate } from './sessions';

export { loadPeople, loadPerson, toPerson } from './people';
export { authenticate, startSession } from './sessions';
export { accessAccount, createUser, findUserByEmail } from './users';

export const accountsModule: Module = { authenticate };
