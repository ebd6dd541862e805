import type { InfoSection } from '@doorstep/contract';
import type { Flag } from '../columns';

export interface InfoTables {
  /** A deleted entry keeps its row, emptied, so that a resend cannot bring it back. */
  infoEntries: {
    id: string;
    communityId: string;
    createdBy: string;
    clientId: string;
    section: InfoSection;
    title: string;
    body: string | null;
    fileUrl: string | null;
    fileName: string | null;
    phone: string | null;
    weekday: number | null;
    sortKey: string;
    updatedBy: string;
    updatedAt: number;
    deleted: Flag;
  };
}
