import { useNavigation } from '@react-navigation/native';
import { useSession } from '~/services';

/** Closes every screen and shows Feed, or Join or Welcome to someone who has not come that far. */
export function useGoHome(): () => void {
  const navigation = useNavigation();
  const { user, active } = useSession();
  const name = active ? 'Tabs' : user ? 'Join' : 'Welcome';
  return () => navigation.reset({ routes: [{ name }] });
}
