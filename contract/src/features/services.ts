import type { InferType } from 'yup';

import { limits } from '../limits';
import * as field from '../schema/fields';
import * as out from '../schema/records';
import { defineRoutes } from '../schema/route';

export const serviceRecord = out.record({
  id: out.string,
  city: out.string,
  category: out.string,
  name: out.string,
  description: out.string,
  isPaid: out.boolean,
  isDeal: out.boolean,
  url: out.string,
});
export type Service = InferType<typeof serviceRecord>;

export const serviceRoutes = defineRoutes({
  listServices: {
    method: 'GET',
    path: '/communities/:communityId/services',
    auth: 'session',
    summary: "The services of the community's city; those matching `q` first",
    query: field.input({
      ...field.paging,
      q: field.optionalText(limits.search),
    }),
    response: out.page(serviceRecord),
  },
});
