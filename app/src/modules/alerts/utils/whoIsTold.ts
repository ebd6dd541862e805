import type { AlertAudience, Residence } from '@doorstep/contract';

interface Told {
  group: 'all' | 'referent' | 'otherReferent' | 'onlyMember' | 'onlyReferent';
  count: number;
}

/** Who is notified of an alert: its audience, less its author. */
export function whoIsTold(
  audience: AlertAudience,
  { community, membership }: Residence,
): Told {
  if (audience === 'all') {
    const count = community.memberCount - 1;
    return { group: count > 0 ? 'all' : 'onlyMember', count };
  }
  if (membership.role === 'member')
    return { group: 'referent', count: community.referentCount };
  const count = community.referentCount - 1;
  return { group: count > 0 ? 'otherReferent' : 'onlyReferent', count };
}
