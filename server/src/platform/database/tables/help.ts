import type { HelpRequest, HelpType } from '@doorstep/contract';
import type { Flag } from '../columns';

export interface HelpTables {
  helpRequests: {
    id: string;
    clientId: string;
    communityId: string;
    authorId: string;
    type: HelpType;
    title: string;
    body: string | null;
    photoUrl: string | null;
    status: HelpRequest['status'];
    replyCount: number;
    helpfulReplyId: string | null;
    /** Unique within the community, so it also serves as a cursor. */
    createdAt: number;
    editedAt: number | null;
    resolvedAt: number | null;
    changedAt: number;
    /** When to ask the author whether it is still needed; null once past. */
    remindAt: number | null;
    /** Its rows of `helpWords`, each after a space. */
    words: string;
  };
  helpReplies: {
    id: string;
    clientId: string;
    requestId: string;
    authorId: string;
    body: string;
    /** The row stays, without its text, so that a resend is recognised. */
    deleted: Flag;
    /** Unique within the request. */
    createdAt: number;
    editedAt: number | null;
    /** The request's author, until they have read it. */
    unreadBy: string | null;
    /** When to mail them; null once read or mailed. */
    mailAt: number | null;
  };
  /** The search index. `askedAt` is the request's `createdAt`. */
  helpWords: { communityId: string; word: string; askedAt: number };
  /** A row for each request that a person has opened or muted. */
  helpMarks: { requestId: string; userId: string; muted: Flag };
  /** How far down the list a member has been told, as `createdAt` values. */
  helpVisits: {
    communityId: string;
    userId: string;
    seenUpTo: number;
    mailedUpTo: number;
    mailedAt: number;
  };
}
