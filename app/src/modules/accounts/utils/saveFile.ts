import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands JSON to the share sheet, from where it can be saved or sent. */
export async function saveFile(name: string, json: string): Promise<void> {
  // Signing out erases this folder.
  const folder = new Directory(Paths.cache, 'exports');
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  file.write(json);
  await shareAsync(file.uri, {
    mimeType: 'application/json',
    UTI: 'public.json',
  });
}
