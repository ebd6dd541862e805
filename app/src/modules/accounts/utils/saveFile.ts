import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands JSON to the share sheet, from where it can be saved or sent. */
export async function saveFile(name: string, json: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.write(json);
  await shareAsync(file.uri, {
    mimeType: 'application/json',
    UTI: 'public.json',
  });
}
