import type { HelpDetail } from '@doorstep/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ScreenProps } from '~/common/routes';
import {
  aPerson,
  aReply,
  aRequest,
  aResidence,
  Refusal,
  renderWithServices,
} from '~/testing';
import { helpSync } from '../service/helpSync';
import { RequestScreen } from './RequestScreen';

const mine = { authorId: 'me', author: aPerson({ id: 'me' }) };
const noActivity = () => ({ unseenRequests: 0, unreadReplies: [] });
const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name }));

async function show(
  request: HelpDetail,
  role: 'member' | 'referent' = 'member',
) {
  const props = {
    route: { params: { requestId: request.id } },
  } as ScreenProps<'HelpRequest'>;
  const rendered = await renderWithServices(<RequestScreen {...props} />, {
    modules: [helpSync],
    memberships: [aResidence({ membership: { role } })],
    routes: {
      getHelp: () => request,
      listReplies: () => ({ items: [aReply()], nextCursor: null }),
      markHelpRead: noActivity,
    },
  });
  await screen.findByText('I have one');
  return rendered;
}

it.each([
  ['its author', aRequest(mine), 'member', ['Edit', 'Delete']],
  ['a member', aRequest(), 'member', ['Report']],
  ['a referent', aRequest(), 'referent', ['Report', 'Delete']],
] as const)(
  'offers %s only what they may do',
  async (_who, request, role, expected) => {
    await show(request, role);
    await press('Request options');
    await screen.findByText('Mute this request');
    expect(
      ['Edit', 'Report', 'Delete'].filter(label => screen.queryByText(label)),
    ).toEqual(expected);
  },
);

it('offers no message to a former resident', async () => {
  await show(aRequest({ author: aPerson({ deleted: true }) }));
  expect(screen.getByText('Former resident')).toBeTruthy();
  expect(screen.queryByText('Message privately')).toBeNull();
});

it('keeps what was being typed when the request is resolved', async () => {
  const { api, socket } = await show(aRequest());
  fireEvent.changeText(screen.getByLabelText('Write a reply'), 'Half a reply');
  const request = aRequest({ status: 'resolved' });
  api.answer({ getHelp: () => request });
  await act(async () => socket.emit({ type: 'help', request }));

  await screen.findByText(
    'This request is resolved, so it takes no more replies.',
  );
  expect(screen.getByText('Half a reply')).toBeTruthy();
});

it('takes back a change that the server refuses, and says why', async () => {
  const { api } = await show(aRequest(mine));
  api.answer({
    resolveHelp() {
      throw new Refusal('author_only');
    },
  });
  await press('Mark as resolved');
  await press('Resolve without picking one');

  await screen.findByText('Only the author can do this.');
  await waitFor(() =>
    expect(screen.getByText('Mark as resolved')).toBeTruthy(),
  );
});
