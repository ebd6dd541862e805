import type { Community } from '@doorstep/contract';
import type { ReactElement } from 'react';
import { CallButton } from './CallButton';

export function NumbersToCall({
  community,
}: {
  community: Community;
}): ReactElement {
  return <CallButton number={community.emergencyNumber} />;
}
