import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useQuery } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderWithServices } from '~/testing';
import { useCatchUpInFront } from './useCatchUpInFront';

const Tab = createBottomTabNavigator();

test('a reconnect fetches the list in front, and one behind when it is shown', async () => {
  let version = 'old';
  const fetched: string[] = [];
  function Subject({ route: { name } }) {
    const { data } = useQuery({
      ...useCatchUpInFront(),
      queryKey: [name],
      queryFn: async () => {
        fetched.push(name);
        return version;
      },
    });
    return <Text>{`${name} is ${data}`}</Text>;
  }
  const { socket, services } = await renderWithServices(
    <Tab.Navigator screenOptions={{ headerShown: false }}>
      <Tab.Screen name="First" component={Subject} />
      <Tab.Screen name="Second" component={Subject} />
    </Tab.Navigator>,
  );
  fireEvent.press(screen.getByText('Second'));
  await screen.findByText('Second is old');
  await waitFor(() => expect(services.queryClient.isFetching()).toBe(0));

  version = 'new';
  fetched.length = 0;
  act(() => socket.drop());
  await screen.findByText('Second is new');
  expect(fetched).toEqual(['Second']);

  fireEvent.press(screen.getByText('First'));
  expect(await screen.findByText('First is new')).toBeOnTheScreen();
});
