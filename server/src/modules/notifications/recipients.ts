import type { Language } from '@doorstep/contract';
import type { Flag } from '../../platform/database/columns';
import type { Db } from '../../platform/database/database';
import type { Toggle } from '../../platform/database/tables/notifications';

export type Audience = 'members' | 'referents' | string[];

export interface Recipient {
  userId: string;
  language: Language;
  email: string | null;
  emailConfirmed: Flag;
}

/** Active members alone, and with a toggle only those who have it on. */
export function findRecipients(
  db: Db,
  communityId: string,
  audience: Audience,
  toggle: Toggle | null,
): Promise<Recipient[]> {
  let query = db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['userId', 'language', 'email', 'emailConfirmed'])
    .where('communityId', '=', communityId)
    .where('status', '=', 'active');
  if (audience === 'referents') query = query.where('role', '=', 'referent');
  if (Array.isArray(audience)) query = query.where('userId', 'in', audience);
  if (toggle) query = query.where(toggle, '=', 1);
  return query.execute();
}

/** An unconfirmed address may be a stranger's, so it gets no mail. */
export function isReachableByMail(
  recipient: Recipient,
): recipient is Recipient & { email: string } {
  return recipient.emailConfirmed === 1 && recipient.email !== null;
}
