import type { InferType } from 'yup';

import { limits } from '../limits';
import * as field from '../schema/fields';
import { problem } from '../schema/problems';
import * as out from '../schema/records';
import { defineRoutes } from '../schema/route';
import { phoneInput } from './communities';

export const infoSections = [
  'codes',
  'documents',
  'rules',
  'bins',
  'suppliers',
  'welcome',
  'contacts',
] as const;
export type InfoSection = (typeof infoSections)[number];

const infoEntryRecord = out.record({
  id: out.string,
  clientId: out.string,
  communityId: out.string,
  section: out.oneOf(infoSections),
  title: out.string,
  body: out.stringOrNull,
  fileUrl: out.stringOrNull,
  fileName: out.stringOrNull,
  phone: out.stringOrNull,
  /** 1 is Monday. */
  weekday: out.integer.nullable(),
  updatedBy: out.string,
  updatedAt: out.time,
});
export type InfoEntry = InferType<typeof infoEntryRecord>;

export const infoEntryInput = field.input({
  section: field.choice(infoSections),
  title: field.requiredText(limits.title),
  body: field.optionalText(limits.body).when('section', {
    is: 'codes',
    then: body => body.required(problem('required')),
  }),
  fileUrl: field.uploadedFile(),
  phone: phoneInput,
  weekday: field.wholeNumber(1, 7).nullable(),
});
export type InfoEntryInput = InferType<typeof infoEntryInput>;

/** Sorts by section, then by weekday, then oldest first: ids grow with time. */
export function infoSortKey(
  entry: Pick<InfoEntry, 'id' | 'section' | 'weekday'>,
): string {
  return `${infoSections.indexOf(entry.section)}${entry.weekday ?? 8}${entry.id}`;
}

export const infoRoutes = defineRoutes({
  listInfo: {
    method: 'GET',
    path: '/communities/:communityId/info',
    auth: 'session',
    summary: "The building's information",
    query: field.input(field.paging),
    response: out.page(infoEntryRecord),
  },
  createInfo: {
    method: 'POST',
    path: '/communities/:communityId/info',
    auth: 'session',
    summary: 'Add an entry (referents)',
    body: infoEntryInput.shape({ clientId: field.clientId() }),
    response: infoEntryRecord,
  },
  updateInfo: {
    method: 'PUT',
    path: '/info/:entryId',
    auth: 'session',
    summary: 'Replace an entry (referents)',
    body: infoEntryInput,
    response: infoEntryRecord,
  },
  deleteInfo: {
    method: 'DELETE',
    path: '/info/:entryId',
    auth: 'session',
    summary: 'Delete an entry, and its file (referents)',
  },
});
