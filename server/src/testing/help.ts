import { randomUUID } from 'node:crypto';
import type {
  HelpDetail,
  HelpReply,
  RouteBody,
  RouteQuery,
} from '@doorstep/contract';
import type { TestCommunity, TestPerson } from './makers';

type RequestFields = Partial<RouteBody<'createHelp'>>;

export function requestBody(
  title: string,
  fields: RequestFields = {},
): RouteBody<'createHelp'> {
  return { clientId: randomUUID(), type: 'recommendation', title, ...fields };
}

export function ask(
  author: TestPerson,
  { params }: TestCommunity,
  title: string,
  fields: RequestFields = {},
): Promise<HelpDetail> {
  return author.call('createHelp', {
    params,
    body: requestBody(title, fields),
  });
}

/** The input of a route under /help/:requestId. */
export function at({ id }: { id: string }): { params: { requestId: string } } {
  return { params: { requestId: id } };
}

export function replyInput(
  request: { id: string },
  body: string,
): ReturnType<typeof at> & { body: RouteBody<'createReply'> } {
  return { ...at(request), body: { clientId: randomUUID(), body } };
}

export function reply(
  author: TestPerson,
  request: { id: string },
  body: string,
): Promise<HelpReply> {
  return author.call('createReply', replyInput(request, body));
}

export async function listedTitles(
  reader: TestPerson,
  { params }: TestCommunity,
  query: RouteQuery<'listHelp'> = {},
): Promise<string[]> {
  const { items } = await reader.call('listHelp', { params, query });
  return items.map(request => request.title);
}
