import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { ApiError } from '~/services';
import { pickPhoto } from '~/services/files/pickPhoto';
import { renderWithServices } from '~/testing';
import { Composer } from './Composer';

jest.mock('~/services/files/pickPhoto');

function Subject({ onSend }: { onSend: () => unknown }) {
  const [text, setText] = useState('');
  return (
    <Composer
      label="Message"
      value={text}
      onChangeText={setText}
      maxCharacters={10}
      onChangePhoto={() => {}}
      onSend={onSend}
    />
  );
}

const field = () => screen.getByLabelText('Message');
const press = async (name: string) =>
  userEvent.press(await screen.findByRole('button', { name }));

test('sends trimmed text and empties, but not blank or overlong text', async () => {
  const onSend = jest.fn();
  await renderWithServices(<Subject onSend={onSend} />);
  for (const text of ['  ', 'eleven long', ' hello ']) {
    fireEvent.changeText(field(), text);
    await press('Send');
  }
  expect(onSend.mock.calls).toEqual([['hello', null]]);
  expect(field()).toHaveDisplayValue('');
});

test('gives the text back, with the reason, when it cannot be stored', async () => {
  await renderWithServices(
    <Subject
      onSend={() => Promise.reject(ApiError.local('storage_full', 'en'))}
    />,
  );
  fireEvent.changeText(field(), 'hello');
  await press('Send');
  expect(await screen.findByText(/could not save/)).toBeOnTheScreen();
  expect(field()).toHaveDisplayValue('hello');
});

test('goes on without a photo when the camera is refused', async () => {
  jest.mocked(pickPhoto).mockResolvedValue({ status: 'refused' });
  const onSend = jest.fn();
  await renderWithServices(<Subject onSend={onSend} />);
  fireEvent.changeText(field(), 'hello');
  await press('Add a photo');
  await press('Take a photo');
  expect(await screen.findByText(/may not use the camera/)).toBeOnTheScreen();
  await press('Send');
  expect(onSend).toHaveBeenCalledWith('hello', null);
});
