import { limits } from '../limits';
import * as field from '../schema/fields';
import { problem } from '../schema/problems';
import * as out from '../schema/records';
import { defineRoutes } from '../schema/route';

/** What an app asks for at each reconnect, and so may ask for in one call. */
export const catchUpRoutes = [
  'getAuthOptions',
  'getMe',
  'listCommunities',
  'listRemovals',
  'listConversations',
  'listBlocks',
  'listAlerts',
  'countActiveAlerts',
  'listFeed',
  'listInfo',
  'listHelp',
  'getHelpActivity',
] as const;

export const readRoutes = defineRoutes({
  readTogether: {
    method: 'POST',
    path: '/reads',
    auth: 'session',
    summary: `The answers of several GET calls, in order. Each path starts at /api, may have a query, and is that of ${catchUpRoutes.join(', ')}`,
    body: field.input({
      paths: field
        .listOf(field.requiredText(2000), limits.readsTogether)
        .required(problem('required')),
    }),
    response: out.record({
      answers: out.list(
        out.record({ status: out.integer, body: out.anyObject<object>() }),
      ),
    }),
  },
});
