import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { TextFile } from './textFile';

const sharedFolder = () => new Directory(Paths.cache, 'shared');

/** A shared file holds routes, so it goes when its owner leaves the phone. */
export function removeSharedFiles(): void {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}

/** Opens the share sheet, which also saves. The file stays until the next one, as Android apps read it late. */
export async function shareFile({ name, mediaType, text }: TextFile): Promise<void> {
  removeSharedFiles();
  const folder = sharedFolder();
  folder.create();
  const file = new File(folder, name);
  file.write(text);
  await shareAsync(file.uri, { mimeType: mediaType });
}
