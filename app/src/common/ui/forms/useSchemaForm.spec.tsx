import { routes } from '@doorstep/contract';
import { screen, userEvent, fireEvent } from '@testing-library/react-native';
import { ApiError } from '~/services';
import { renderWithServices } from '~/testing';
import { FormField, FormSubmit } from './FormControls';
import { useSchemaForm } from './useSchemaForm';

const schema = routes.createHelp.body.pick(['title', 'body']);

function Form({ save }: { save: (values: unknown) => unknown }) {
  const form = useSchemaForm(schema, { title: '', body: '' });
  return (
    <>
      <FormField form={form} name="title" label="Title" />
      <FormSubmit form={form} label="Post" onPress={form.submitWith(save)} />
    </>
  );
}

async function post(title: string) {
  fireEvent.changeText(screen.getByLabelText('Title'), title);
  await userEvent.press(screen.getByRole('button', { name: 'Post' }));
}

test('counts characters as the server does, and refuses one more than the limit', async () => {
  const save = jest.fn();
  await renderWithServices(<Form save={save} />);
  const full = `${'a'.repeat(79)}🏳️‍🌈`;

  await post(`${full}b`);
  expect(screen.getByText('81/80')).toBeOnTheScreen();
  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Use at most 80 characters.',
  );

  await post(` ${full} `);
  expect(save.mock.calls).toEqual([[{ title: full, body: null }]]);
});

test("puts a 422's message beside its field and keeps the text", async () => {
  const refusal = ApiError.fromServer({
    code: 'invalid',
    message: 'Check it.',
    fields: { title: 'Not this title.' },
  });
  await renderWithServices(<Form save={() => Promise.reject(refusal)} />);
  await post('Ladder');
  expect(await screen.findByRole('alert')).toHaveTextContent('Not this title.');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Ladder');
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('offers Retry after a time-out', async () => {
  const save = jest.fn().mockRejectedValueOnce(ApiError.local('timeout', 'en'));
  await renderWithServices(<Form save={save} />);
  await post('Ladder');
  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));
  expect(save).toHaveBeenCalledTimes(2);
  expect(screen.queryByText(/too long/)).toBeNull();
});

test('ignores a second press while saving', async () => {
  const save = jest.fn(() => new Promise(() => {}));
  await renderWithServices(<Form save={save} />);
  await post('Ladder');
  await post('Ladder');
  expect(screen.getByRole('button', { name: 'Post' })).toBeBusy();
  expect(save).toHaveBeenCalledTimes(1);
});
