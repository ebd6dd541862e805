import type { Flag } from '../columns';

export interface FileTables {
  files: {
    id: string;
    /** Null for the editor's uploads. */
    ownerId: string | null;
    name: string;
    mimeType: string;
    bytes: number;
    /** Null for a PDF, which has no thumbnail. */
    thumbnailBytes: number | null;
    /** What the daily limit counts. */
    uploadedBytes: number;
    everAttached: Flag;
    /** When it will be swept. Null while a record holds it. */
    sweepAt: number | null;
    createdAt: number;
  };
  /** A record holds at most one file. */
  attachments: { recordType: string; recordId: string; fileId: string };
}
