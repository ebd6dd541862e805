import { getDocumentAsync } from 'expo-document-picker';
import type { Picked } from './pickPhoto';

export async function pickDocument(): Promise<Picked> {
  const { assets } = await getDocumentAsync({
    type: ['application/pdf', 'image/*'],
    base64: false,
  });
  const asset = assets?.[0];
  if (!asset) return { status: 'cancelled' };
  const {
    uri,
    name,
    size,
    mimeType = 'application/octet-stream',
    file,
  } = asset;
  return { status: 'picked', file: { uri, name, mimeType, size, blob: file } };
}
