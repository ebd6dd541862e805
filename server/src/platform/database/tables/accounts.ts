import type { Language, LinkPurpose } from '@doorstep/contract';
import type { Flag } from '../columns';

export interface AccountTables {
  /** A deleted account keeps its row, emptied, so that its text has an author. */
  users: {
    id: string;
    /** In lower case. Null once deleted. */
    email: string | null;
    emailConfirmed: Flag;
    passwordHash: string | null;
    displayName: string;
    photoUrl: string | null;
    language: Language;
    createdAt: number;
    deletedAt: number | null;
  };
  sessions: {
    /** The hash of its token. */
    id: string;
    userId: string;
    pushToken: string | null;
    createdAt: number;
    expiresAt: number;
  };
  mailedLinks: {
    /** The hash of its token. */
    id: string;
    email: string;
    purpose: LinkPurpose | 'confirm' | 'recovery';
    codeHash: string | null;
    guesses: number;
    expiresAt: number;
  };
  /** Each clientId that a record has taken, or that its author has withdrawn. */
  claims: { userId: string; clientId: string; withdrawn: Flag };
  /** What a limit counts, such as the wrong passwords for one address. */
  attempts: { key: string; times: string; expiresAt: number };
}
