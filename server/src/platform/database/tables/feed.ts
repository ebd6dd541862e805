import type { FeedKind, FeedScope } from '@doorstep/contract';
import type { Flag } from '../columns';

export interface FeedTables {
  feedItems: {
    id: string;
    scope: FeedScope;
    /** A community's id, `cityKey` or `neighbourhoodKey`. No two scopes share one. */
    scopeKey: string;
    kind: FeedKind;
    title: string;
    imageUrl: string | null;
    category: string | null;
    eventStart: number | null;
    place: string | null;
    createdAt: number;
    hidden: Flag;

    // For community news alone. Any referent may edit it.
    authorId: string | null;
    clientId: string | null;
    editedAt: number | null;
    updatedBy: string | null;
    imageBy: string | null;

    // For the editor's items alone: the names behind `scopeKey`.
    country: string | null;
    city: string | null;
    neighbourhood: string | null;

    body: string;
  };
}
