import { useQuery } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';
import { ApiError } from '~/services';
import { renderWithServices } from '~/testing';
import { Text } from '../typography/Text';
import { List } from './List';

async function show(data: string[] | undefined, error: unknown = null) {
  const refetch = jest.fn(async () => {});
  await renderWithServices(
    <List
      query={{ data, error, refetch, isFetching: false }}
      items={data ?? []}
      keyExtractor={item => item}
      renderItem={item => {
        if (item === 'broken') throw new Error('Bad row');
        return <Text>{item}</Text>;
      }}
      empty={<Text>Nothing here</Text>}
    />,
  );
  return refetch;
}

test('is not called empty before it has loaded', async () => {
  await show(undefined);
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.queryByText('Nothing here')).toBeNull();
});

test('offers Retry when nothing could be loaded', async () => {
  const refetch = await show(undefined, ApiError.local('timeout', 'en'));
  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(refetch).toHaveBeenCalled();
});

test('keeps saved rows, quietly, while offline', async () => {
  await show(['Ladder'], ApiError.local('offline', 'en'));
  expect(screen.getByText('Ladder')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('a row that crashes leaves the others', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await show(['broken', 'Ladder']);
  expect(screen.getByText('This item cannot be shown.')).toBeOnTheScreen();
  expect(screen.getByText('Ladder')).toBeOnTheScreen();
});

test('keeps its error through a background retry, and spins for Retry', async () => {
  const queryFn = jest
    .fn(() => new Promise<string[]>(() => {}))
    .mockRejectedValueOnce(ApiError.local('timeout', 'en'));
  function Failing() {
    const query = useQuery({ queryKey: ['failing'], queryFn });
    return (
      <List
        query={query}
        items={[]}
        keyExtractor={String}
        renderItem={() => null}
        empty={null}
        header={<Text>{query.fetchStatus}</Text>}
      />
    );
  }
  const { services } = await renderWithServices(<Failing />);
  await screen.findByRole('button', { name: 'Retry' });

  await act(async () => void services.queryClient.refetchQueries());
  await screen.findByText('fetching');
  expect(screen.queryByLabelText('Loading')).toBeNull();

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});
