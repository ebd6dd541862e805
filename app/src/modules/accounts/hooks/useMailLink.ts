import type { LinkPurpose } from '@doorstep/contract';
import { useNavigationState } from '@react-navigation/native';
import { invitationCodeIn } from '~/common/invitationCodeIn';
import type { ScreenParams } from '~/common/routes';
import { useServices } from '~/services';

/** A mail may open another browser, so its link carries the invitation that waits on Welcome. */
export function useMailLink(
  purpose: LinkPurpose,
): (email: string) => Promise<unknown> {
  const { api } = useServices();
  const invitation = useNavigationState(({ routes: [first] }) =>
    invitationCodeIn((first?.params as ScreenParams['Welcome'])?.next ?? ''),
  );
  return email =>
    api.call('requestLink', { body: { email, purpose, invitation } });
}
