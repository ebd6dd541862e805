import type { SignedIn } from '@doorstep/contract';
import { useGoHome } from '~/common/useGoHome';
import { useServices, useSession } from '~/services';

export function useStartSession(): (signedIn: SignedIn) => Promise<void> {
  const { session } = useServices();
  const { user } = useSession();
  const goHome = useGoHome();
  return async signedIn => {
    await session.signIn(signedIn);
    // For anyone else, the navigator starts afresh by itself.
    if (user?.id === signedIn.user.id) goHome();
  };
}
