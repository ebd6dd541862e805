import { act, screen, userEvent } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { renderWithServices } from '~/testing';
import { Button } from '../buttons/Button';
import { useSheets } from './Sheets';

function Asker({ onAnswer }: { onAnswer: (yes: boolean) => void }) {
  const { confirm } = useSheets();
  return (
    <Button
      label="Ask"
      onPress={() =>
        confirm({ title: 'Sure?', confirmLabel: 'Yes' }).then(onAnswer)
      }
    />
  );
}

const press = (name: string) =>
  userEvent.press(screen.getByRole('button', { name }));

test("a question is true on its button, and false on Cancel and on Android's Back", async () => {
  const listeners = jest.spyOn(BackHandler, 'addEventListener');
  const onAnswer = jest.fn();
  await renderWithServices(<Asker onAnswer={onAnswer} />);
  for (const name of ['Ask', 'Yes', 'Ask', 'Cancel', 'Ask']) await press(name);
  expect(screen.queryByRole('button', { name: 'Ask' })).toBeNull();

  const goBack = listeners.mock.lastCall![1] as () => boolean;
  await act(async () => expect(goBack()).toBe(true));
  expect(onAnswer.mock.calls).toEqual([[true], [false], [false]]);
  expect(screen.queryByText('Sure?')).toBeNull();
});
