import type { Residence } from '@doorstep/contract';

/** Whether leaving would leave neighbours behind with no referent. */
export function isLastReferent({ community, membership }: Residence): boolean {
  return (
    membership.role === 'referent' &&
    community.referentCount === 1 &&
    community.memberCount > 1
  );
}
