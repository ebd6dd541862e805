import { editorRecordId, field, parseInput } from '@doorstep/contract';
import type { RouteHandlers } from '../../platform/http/handlers';
import { accepted, invalidField, Refusal } from '../../platform/refusal';
import { findUserByEmail } from '../accounts';
import {
  changeRole,
  createCommunity,
  findAccess,
  findCommunity,
  issueFounderCode,
  listAllCommunities,
  updateCommunity,
} from '../communities';
import { downloadFile, storeUpload } from '../files';
import { deleteItem, hideItem, listItems, saveItem } from './items';
import {
  deleteService,
  hideService,
  listServices,
  saveService,
} from './services';

const withId = field.input({ id: editorRecordId });

function chosenId(params: { id: string }): string {
  return accepted(parseInput(withId, params)).id;
}

export const routes: RouteHandlers = {
  listEditorCommunities: ({ db }, { query }) => listAllCommunities(db, query),
  async createEditorCommunity(ctx, { body }) {
    const { community, founderCode } = await createCommunity(ctx, body);
    return { ...community, founderCode };
  },
  updateEditorCommunity: (ctx, { params, body }) =>
    updateCommunity(ctx, params.communityId, body),
  createFounderCode: (ctx, { params: { communityId } }) =>
    ctx.transaction(async tx => {
      if (!(await findCommunity(tx, communityId)))
        throw new Refusal('not_found');
      return { founderCode: await issueFounderCode(ctx, tx, communityId) };
    }),
  async appointReferent(ctx, { params: { communityId }, body }) {
    if (!(await findCommunity(ctx.db, communityId)))
      throw new Refusal('not_found');
    const user = await findUserByEmail(ctx.db, body.email);
    if (!user || !(await findAccess(ctx.db, user.id, communityId))) {
      throw invalidField('email', 'unknownMember');
    }
    await ctx.transaction(tx =>
      changeRole(ctx, tx, user.id, communityId, 'referent'),
    );
  },

  uploadAsEditor: (ctx, { file }) => storeUpload(ctx, null, file),
  async getEditorFile(ctx, { params }) {
    const file = await ctx.db
      .selectFrom('files')
      .selectAll()
      .where('id', '=', params.fileId)
      .where('ownerId', 'is', null)
      .executeTakeFirst();
    if (!file) throw new Refusal('not_found');
    return downloadFile(ctx, file, undefined);
  },

  listEditorItems: ({ db }, { query }) => listItems(db, query),
  saveEditorItem: (ctx, { params, body }) =>
    saveItem(ctx, chosenId(params), body),
  hideEditorItem: (ctx, { params, body }) =>
    hideItem(ctx, params.id, body.hidden),
  deleteEditorItem: (ctx, { params }) => deleteItem(ctx, params.id),

  listEditorServices: ({ db }, { query }) => listServices(db, query),
  saveEditorService: (ctx, { params, body }) =>
    saveService(ctx, chosenId(params), body),
  hideEditorService: (ctx, { params, body }) =>
    hideService(ctx, params.id, body.hidden),
  deleteEditorService: (ctx, { params }) => deleteService(ctx, params.id),
};
