import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import type { ScreenProps } from '~/common/routes';
import { i18n } from '~/i18n';
import { aRequest, renderWithServices } from '~/testing';
import { helpSync } from '../service/helpSync';
import { AskScreen } from './AskScreen';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: false })),
  launchImageLibraryAsync: async () => ({
    assets: [{ uri: 'file:///leak.jpg', fileName: 'leak.jpg' }],
  }),
}));
jest.mock('~/services/files/preparePhoto', () => ({
  preparePhoto: async photo => photo,
}));

const press = async (name: string) =>
  fireEvent.press(await screen.findByRole('button', { name }));

it('asks for the camera only on attaching, and posts without a photo when refused', async () => {
  const props = {
    route: {},
    navigation: { popTo: jest.fn() },
  } as unknown as ScreenProps<'HelpNew'>;
  const { api } = await renderWithServices(<AskScreen {...props} />, {
    modules: [helpSync],
    routes: {
      createHelp: () => aRequest(),
      listSimilarHelp: () => ({ items: [], nextCursor: null }),
    },
  });
  fireEvent.changeText(screen.getByLabelText('Title'), 'This leak');
  expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();

  await press('Add a photo');
  await press('Take a photo');
  await screen.findByText(
    'Doorstep may not use the camera. You can go on without a photo.',
  );
  await press('Post');

  await waitFor(() => expect(api.callsTo('createHelp')).toHaveLength(1));
  expect(api.callsTo('createHelp')[0]?.body).toEqual({
    clientId: expect.any(String),
    type: 'recommendation',
    title: 'This leak',
    body: null,
  });
  expect(props.navigation.popTo).toHaveBeenCalledWith('Tabs', {
    screen: 'Help',
  });
});

it('keeps the photo with the draft over a restart, and posts both', async () => {
  const props = {
    route: {},
    navigation: { popTo: jest.fn() },
  } as unknown as ScreenProps<'HelpNew'>;
  const options = {
    modules: [helpSync],
    routes: {
      createHelp: () => aRequest(),
      listSimilarHelp: () => ({ items: [], nextCursor: null }),
    },
  };
  const { services } = await renderWithServices(
    <AskScreen {...props} />,
    options,
  );
  const { storage } = services;
  fireEvent.changeText(screen.getByLabelText('Title'), 'This leak');
  await press('Add a photo');
  await press(i18n.t('photo.library'));
  await screen.findByRole('button', { name: i18n.t('photo.remove') });
  screen.unmount();

  const { api } = await renderWithServices(<AskScreen {...props} />, {
    ...options,
    device: { openStorage: async () => storage },
  });
  await press('Post');
  await waitFor(() => expect(api.callsTo('createHelp')).toHaveLength(1));
  expect(api.callsTo('createHelp')[0]?.body).toMatchObject({
    title: 'This leak',
    photoUrl: expect.any(String),
  });
  expect(await storage.kept.entries('draft')).toEqual([]);
});
