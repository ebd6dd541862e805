import * as ImagePicker from 'expo-image-picker';
import type { LocalFile } from '../device/types';
import { preparePhoto } from './preparePhoto';

export type Picked =
  | { status: 'picked'; file: LocalFile }
  | { status: 'cancelled' }
  | { status: 'refused' };

export interface PhotoRequest {
  from: 'library' | 'camera';
  square?: boolean;
}

/** The library opens in the system's own picker, which needs no permission. */
export async function pickPhoto({
  from,
  square = false,
}: PhotoRequest): Promise<Picked> {
  if (from === 'camera') {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return { status: 'refused' };
  }
  const launch =
    from === 'camera'
      ? ImagePicker.launchCameraAsync
      : ImagePicker.launchImageLibraryAsync;
  const { assets } = await launch({
    mediaTypes: ['images'],
    allowsEditing: square,
    aspect: [1, 1],
  });
  const asset = assets?.[0];
  if (!asset) return { status: 'cancelled' };

  const original: LocalFile = {
    uri: asset.uri,
    name: asset.fileName ?? 'photo.jpg',
    mimeType: asset.mimeType ?? 'image/jpeg',
    size: asset.fileSize,
    blob: asset.file,
  };
  // What the device cannot decode, such as HEIC in most browsers, the server judges.
  const file = await preparePhoto(original, square).catch(() => original);
  return { status: 'picked', file };
}
