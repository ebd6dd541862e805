import type { ReportOutcome, ReportTarget } from '@doorstep/contract';
import type { Flag } from '../columns';

export interface ModerationTables {
  reports: {
    id: string;
    clientId: string;
    reporterId: string;
    reason: string;
    targetType: ReportTarget;
    targetId: string;
    /** The target's. Both are null for the editor's items. */
    communityId: string | null;
    authorId: string | null;
    /** These three are the target as it was when reported. */
    title: string | null;
    text: string;
    photoUrl: string | null;
    handled: Flag;
    outcome: ReportOutcome | null;
    /** Null while open, and where the editor handled it. */
    handledBy: string | null;
    handledAt: number | null;
    createdAt: number;
  };
}
