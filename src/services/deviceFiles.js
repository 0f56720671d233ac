import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Writes `content` (a string or a Uint8Array) to a cache file and opens the share sheet. */
export async function shareFile({ fileName, content, mimeType }) {
  const file = new File(Paths.cache, fileName);
  await file.write(content);
  await shareAsync(file.uri, { mimeType });
}
