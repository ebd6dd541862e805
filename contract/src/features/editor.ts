import type { InferType } from 'yup';

import { limits } from '../limits';
import * as field from '../schema/fields';
import { problem } from '../schema/problems';
import * as out from '../schema/records';
import { defineRoutes } from '../schema/route';
import { communityInput, communityRecord } from './communities';
import { eventStartInput, feedItemRecord, feedKinds, newsInput } from './feed';
import { uploadRecord } from './files';
import { serviceRecord } from './services';

export const editorScopes = ['city', 'neighbourhood'] as const;

const required = problem('required');

/** The editor chooses ids, so that saving or importing again updates. */
export const editorRecordId = field
  .requiredText(200)
  .matches(/^[\w-]{1,64}$/, { message: problem('recordId') });

const city = {
  city: field.requiredText(limits.placeName),
  /** Needed only where two countries have a city of that name. */
  country: field
    .optionalText(100)
    .matches(/^[a-z]{2}$/i, { message: problem('country') }),
};

export const editorItemInput = newsInput.shape({
  ...city,
  scope: field.choice(editorScopes),
  neighbourhood: field.optionalText(limits.placeName).when('scope', {
    is: 'neighbourhood',
    then: name => name.required(required),
  }),
  kind: field.choice(feedKinds),
  category: field.optionalText(limits.placeName).when('kind', {
    is: (kind: unknown) => kind === 'association' || kind === 'shop',
    then: category => category.required(required),
  }),
  eventStart: eventStartInput.when('kind', {
    is: 'event',
    then: start => start.required(required),
  }),
});
export type EditorItemInput = InferType<typeof editorItemInput>;

export const editorServiceInput = field.input({
  ...city,
  category: field.requiredText(limits.placeName),
  name: field.requiredText(limits.title),
  description: field.optionalText(limits.note),
  isPaid: field.flag().required(required),
  isDeal: field.flag(),
  url: field.webAddress(),
});
export type EditorServiceInput = InferType<typeof editorServiceInput>;

const editorItemRecord = feedItemRecord.shape({
  country: out.string,
  city: out.string,
  neighbourhood: out.stringOrNull,
});
export type EditorItem = InferType<typeof editorItemRecord>;

const editorServiceRecord = serviceRecord.shape({
  country: out.string,
  hidden: out.boolean,
});
export type EditorService = InferType<typeof editorServiceRecord>;

const paged = field.input(field.paging);
const visibility = field.input({ hidden: field.flag().required(required) });

export const editorRoutes = defineRoutes({
  listEditorCommunities: {
    method: 'GET',
    path: '/editor/communities',
    auth: 'editor',
    summary: 'Every community',
    query: paged,
    response: out.page(communityRecord),
  },
  createEditorCommunity: {
    method: 'POST',
    path: '/editor/communities',
    auth: 'editor',
    summary: 'Create a community, with its founder code',
    body: communityInput,
    response: communityRecord.shape({ founderCode: out.string }),
  },
  updateEditorCommunity: {
    method: 'PUT',
    path: '/editor/communities/:communityId',
    auth: 'editor',
    summary: "Replace a community's details",
    body: communityInput,
    response: communityRecord,
  },
  createFounderCode: {
    method: 'POST',
    path: '/editor/communities/:communityId/founder-codes',
    auth: 'editor',
    summary: 'Issue a single-use code that makes its redeemer a referent',
    response: out.record({ founderCode: out.string }),
  },
  appointReferent: {
    method: 'POST',
    path: '/editor/communities/:communityId/referents',
    auth: 'editor',
    summary: 'Make an active member a referent',
    body: field.input({ email: field.email() }),
  },
  uploadAsEditor: {
    method: 'POST',
    path: '/editor/uploads',
    auth: 'editor',
    summary: 'Store a photo, to attach to an item',
    transfer: 'upload',
    response: uploadRecord,
  },
  getEditorFile: {
    method: 'GET',
    path: '/editor/files/:fileId',
    auth: 'editor',
    summary: 'A photo that an editor uploaded',
    transfer: 'download',
  },
  listEditorItems: {
    method: 'GET',
    path: '/editor/feed',
    auth: 'editor',
    summary: 'City and neighbourhood items, hidden ones too, by id',
    query: paged,
    response: out.page(editorItemRecord),
  },
  saveEditorItem: {
    method: 'PUT',
    path: '/editor/feed/:id',
    auth: 'editor',
    summary: 'Create or replace an item. Without `imageUrl`, its photo stays',
    body: editorItemInput,
    response: editorItemRecord,
  },
  hideEditorItem: {
    method: 'PATCH',
    path: '/editor/feed/:id',
    auth: 'editor',
    summary: 'Hide an item, or show it again',
    body: visibility,
    response: editorItemRecord,
  },
  deleteEditorItem: {
    method: 'DELETE',
    path: '/editor/feed/:id',
    auth: 'editor',
    summary: 'Delete an item',
  },
  listEditorServices: {
    method: 'GET',
    path: '/editor/services',
    auth: 'editor',
    summary: 'Services and deals, hidden ones too, by id',
    query: paged,
    response: out.page(editorServiceRecord),
  },
  saveEditorService: {
    method: 'PUT',
    path: '/editor/services/:id',
    auth: 'editor',
    summary: 'Create or replace a service or a deal',
    body: editorServiceInput,
    response: editorServiceRecord,
  },
  hideEditorService: {
    method: 'PATCH',
    path: '/editor/services/:id',
    auth: 'editor',
    summary: 'Hide a service, or show it again',
    body: visibility,
    response: editorServiceRecord,
  },
  deleteEditorService: {
    method: 'DELETE',
    path: '/editor/services/:id',
    auth: 'editor',
    summary: 'Delete a service',
  },
});
