import * as out from '../schema/records';
import { defineRoutes } from '../schema/route';

export const statusRoutes = defineRoutes({
  getHealth: {
    method: 'GET',
    path: '/health',
    auth: 'none',
    summary: 'Whether the server and its database answer',
    response: out.record({ status: out.oneOf(['ok']) }),
  },
  getOpenApi: {
    method: 'GET',
    path: '/openapi.json',
    auth: 'none',
    summary: 'This API, as an OpenAPI document',
    response: out.anyObject<Record<string, unknown>>(),
  },
});
