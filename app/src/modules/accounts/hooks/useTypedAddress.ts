import { useDraft, useSession } from '~/services';

/** Carries the address from one sign-in form to the next, without putting it in a URL. */
export function useTypedAddress(): [
  address: string,
  remember: (address: string) => void,
] {
  const { user } = useSession();
  const [typed, remember] = useDraft(['accounts', 'address'], '');
  return [user?.email ?? typed, remember];
}
