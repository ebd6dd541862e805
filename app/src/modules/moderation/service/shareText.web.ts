import { setStringAsync } from 'expo-clipboard';

/** Most desktop browsers have no share sheet, so there the text is copied. */
export async function shareText(message: string): Promise<'shared' | 'copied'> {
  if (!navigator.share) {
    await setStringAsync(message);
    return 'copied';
  }
  await navigator.share({ text: message }).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
  return 'shared';
}
