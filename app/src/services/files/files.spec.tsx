import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { FAKE_TOKEN, renderWithServices } from '~/testing';
import { pickDocument, pickPhoto, useFileSource } from '..';
import { photoFrame } from './photoFrame';

jest.mock('expo-image-picker');
jest.mock('expo-document-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
beforeEach(() => jest.clearAllMocks());

const picker = jest.mocked(ImagePicker);
const heic = {
  uri: 'file:///IMG_1.HEIC',
  fileName: 'IMG_1.HEIC',
  mimeType: 'image/heic',
  width: 0,
  height: 0,
};

test.each([
  [{ width: 4032, height: 3024 }, false, { width: 2048, height: 1536 }, 0],
  [{ width: 4032, height: 3024 }, true, { width: 2048, height: 2048 }, 504],
  [{ width: 300, height: 200 }, false, { width: 300, height: 200 }, 0],
  [{ width: 9000, height: 1 }, false, { width: 2048, height: 1 }, 0],
])('frames %j (square: %s) as %j', (photo, square, size, originX) => {
  expect(photoFrame(photo, square)).toMatchObject({ size, crop: { originX } });
});

test('a refused camera is never opened', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({
    granted: false,
  } as never);
  expect(await pickPhoto({ from: 'camera' })).toEqual({ status: 'refused' });
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

test('a photo from the library asks for no permission, and is shrunk to a JPEG', async () => {
  const image = {
    width: 4032,
    height: 3024,
    release() {},
    saveAsync: async () => ({ uri: 'file:///small.jpg' }),
  };
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => image,
    release() {},
  };
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValueOnce(context as never);
  picker.launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [heic],
  });

  expect(await pickPhoto({ from: 'library' })).toEqual({
    status: 'picked',
    file: {
      uri: 'file:///small.jpg',
      name: 'IMG_1.jpg',
      mimeType: 'image/jpeg',
    },
  });
  expect(context.resize).toHaveBeenCalledWith({ width: 2048, height: 1536 });
  expect(picker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('a photo that the device cannot decode goes as it is', async () => {
  const renderAsync = () => Promise.reject(new Error());
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValueOnce({ renderAsync } as never);
  picker.launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [heic],
  });
  expect(await pickPhoto({ from: 'library' })).toMatchObject({
    file: { uri: heic.uri },
  });
});

test('a document keeps its name and size', async () => {
  const file = {
    uri: 'file:///1.pdf',
    name: 'Règlement.pdf',
    mimeType: 'application/pdf',
    size: 9,
  };
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ ...file, lastModified: 0 }],
  });
  expect(await pickDocument()).toEqual({ status: 'picked', file });
});

test('the token goes with our own files, and no other address is loaded', async () => {
  let sources;
  function Probe() {
    sources = [
      useFileSource('/api/v1/files/1', { thumbnail: true }),
      useFileSource('https://elsewhere.example/api/v1/files/1'),
      useFileSource('file:///queued.jpg'),
    ];
    return null;
  }
  await renderWithServices(<Probe />);
  expect(sources).toEqual([
    expect.objectContaining({
      uri: 'https://doorstep.test/api/v1/files/1?size=thumbnail',
      headers: expect.objectContaining({
        Authorization: `Bearer ${FAKE_TOKEN}`,
      }),
    }),
    null,
    { uri: 'file:///queued.jpg' },
  ]);
});
