import type { InferType } from 'yup';

import { limits } from '../limits';
import * as field from '../schema/fields';
import * as out from '../schema/records';
import { defineRoutes } from '../schema/route';
import { personRecord } from './accounts';
import { roles } from './communities';

const directoryEntryRecord = out.record({
  userId: out.string,
  displayName: out.string,
  photoUrl: out.stringOrNull,
  unitLabel: out.stringOrNull,
  role: out.oneOf(roles),
  skills: out.list(out.string),
});
export type DirectoryEntry = InferType<typeof directoryEntryRecord>;

const profileRecord = directoryEntryRecord.shape({
  /** A message of yours would be refused with `person_unavailable`. */
  unavailable: out.boolean,
});

export const directoryRoutes = defineRoutes({
  listDirectory: {
    method: 'GET',
    path: '/communities/:communityId/directory',
    auth: 'session',
    summary: 'Visible members by name, searched by name, unit or skill',
    query: field.input({
      ...field.paging,
      q: field.optionalText(limits.search),
      role: field.choice(roles).optional(),
    }),
    response: out.page(directoryEntryRecord),
  },
  getDirectoryEntry: {
    method: 'GET',
    path: '/communities/:communityId/directory/:userId',
    auth: 'session',
    summary: "A visible member's profile",
    response: profileRecord,
  },
  listBlocks: {
    method: 'GET',
    path: '/me/blocks',
    auth: 'session',
    summary: 'The people you blocked, on one page',
    response: out.page(personRecord),
  },
  block: {
    method: 'PUT',
    path: '/me/blocks/:userId',
    auth: 'session',
    summary: 'Block someone, in every community',
  },
  unblock: {
    method: 'DELETE',
    path: '/me/blocks/:userId',
    auth: 'session',
    summary: 'Unblock someone',
  },
});
