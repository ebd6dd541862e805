import { Image } from 'expo-image';

export async function forgetDownloads(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
