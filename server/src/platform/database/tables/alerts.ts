import type {
  AlertAudience,
  AlertCategory,
  AlertStatus,
} from '@doorstep/contract';
import type { Flag } from '../columns';

export interface AlertTables {
  alerts: {
    id: string;
    clientId: string;
    communityId: string;
    authorId: string;
    category: AlertCategory;
    description: string;
    photoUrl: string | null;
    audience: AlertAudience;
    status: AlertStatus;
    /** Follows `status`, so that one index range holds all the ongoing alerts. */
    resolved: Flag;
    note: string | null;
    /** When it was written, if it arrived late. */
    raisedAt: number | null;
    createdAt: number;
    updatedAt: number;
  };
}
