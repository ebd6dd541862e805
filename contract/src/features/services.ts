import type { InferType } from 'yup';

import { limits } from '../limits';
import * as field from '../schema/fields';
import * as out from '../schema/records';
import { defineRoutes } from '../schema/route';

const serviceFields = {
  id: out.string,
  city: out.string,
  category: out.string,
  name: out.string,
  description: out.string,
  isPaid: out.boolean,
  isDeal: out.boolean,
  url: out.string,
};

export const serviceRecord = out.record(serviceFields);
export type Service = InferType<typeof serviceRecord>;

const listedServiceRecord = out.record({
  ...serviceFields,
  /** Whether it shares a subject with `q`. */
  matches: out.boolean,
});
export type ListedService = InferType<typeof listedServiceRecord>;

export const serviceRoutes = defineRoutes({
  listServices: {
    method: 'GET',
    path: '/communities/:communityId/services',
    auth: 'session',
    summary: "The services of the community's city; those matching `q` first",
    query: field.input({
      ...field.paging,
      q: field.optionalText(limits.search),
      only: field.choice(['deals']).optional(),
    }),
    response: out.page(listedServiceRecord),
  },
});
