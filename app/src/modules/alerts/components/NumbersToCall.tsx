import type { Community } from '@doorstep/contract';
import type { ReactElement } from 'react';
import { Inline } from '~/common/ui';
import { useInfoEntries } from '~/modules/info';
import { CallButton } from './CallButton';

/** The emergency number, then the building's contacts that this device has saved. */
export function NumbersToCall({
  community,
}: {
  community: Community;
}): ReactElement {
  const entries = useInfoEntries(community.id).data ?? [];
  const contacts = (['contacts', 'suppliers'] as const).flatMap(section =>
    entries.filter(entry => entry.section === section),
  );
  return (
    <Inline>
      <CallButton number={community.emergencyNumber} />
      {contacts.map(
        ({ id, title, phone }) =>
          phone && <CallButton key={id} name={title} number={phone} />,
      )}
    </Inline>
  );
}
