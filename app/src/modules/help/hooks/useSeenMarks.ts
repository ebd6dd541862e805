import type { HelpRequest } from '@doorstep/contract';
import { useEffect } from 'react';
import { useIsBeingRead } from '~/common/useIsBeingRead';
import { useServices } from '~/services';
import { markListSeen, markRequestRead } from '../service/outboxKinds';

// A mark that a full device cannot store is made again at the next visit.
const ignore = (): void => undefined;

/** Marks the list as seen up to its newest request, while someone is looking at it. */
export function useMarkListSeen(newest: HelpRequest | undefined): void {
  const { outbox } = useServices();
  const looking = useIsBeingRead();
  const communityId = newest?.communityId;
  const upTo = newest?.createdAt;
  useEffect(() => {
    if (looking && communityId && upTo)
      outbox.add(markListSeen, { communityId, upTo }).catch(ignore);
  }, [outbox, looking, communityId, upTo]);
}

/** Marks a request as read up to the last reply that is shown. */
export function useMarkRequestRead(
  { id: requestId, communityId }: HelpRequest,
  upTo: string,
): void {
  const { outbox } = useServices();
  const looking = useIsBeingRead();
  useEffect(() => {
    if (looking)
      outbox
        .add(markRequestRead, { communityId, requestId, upTo })
        .catch(ignore);
  }, [outbox, looking, communityId, requestId, upTo]);
}
